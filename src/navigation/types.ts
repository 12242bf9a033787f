import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IsoDate } from '../engine/dates';
import type { Shift } from '../engine/records';

export type TabParamList = {
  Home: undefined;
  Jobs: undefined;
  History: undefined;
  Settings: undefined;
};

export interface ShiftEditorParams {
  /** The values with which the form opens. Only in `edit` mode is the shift stored. */
  initialShift: Shift;
  mode: 'create' | 'edit' | 'clockOut';
  warning?: string;
}

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `correctionDate` is the effective date to suggest when correcting one past paycheck. */
  JobEditor: { jobId: string; correctionDate?: IsoDate } | undefined;
  ShiftEditor: ShiftEditorParams;
  /** Opens the period that contains `date`. */
  PeriodDetail: { jobId: string; date: IsoDate; includesPlanned: boolean };
  Calendar: undefined;
  PlannedReview: undefined;
  YearSummary: { jobId: string | null };
  TaxProfile: { correctionDate: IsoDate } | undefined;
  TaxTables: undefined;
  AppLock: undefined;
  Backup: undefined;
  Timesheet: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
