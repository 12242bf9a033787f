import type { IsoDate } from '../engine/dates';
import { DEFAULT_TAX_PROFILE } from '../engine/defaults';
import type { ActiveShift, Job, PayStub, Shift, TaxProfile } from '../engine/records';

export const SECRET_TYPES = ['pin', 'password'] as const;

export type SecretType = (typeof SECRET_TYPES)[number];
export type LockType = 'none' | SecretType;

export interface Settings {
  /** Repeats the secure record's type, so that losing that record alone does not remove the lock. */
  lockType: LockType;
  /** Weekday index; 0 is Sunday. */
  weekStart: number;
  onboarded: boolean;
  activeShift: ActiveShift | null;
  lastBackupDate: IsoDate | null;
}

/** Each property is one storage key. */
export interface AppData {
  jobs: readonly Job[];
  /** Always in `compareShifts` order. */
  shifts: readonly Shift[];
  payStubs: readonly PayStub[];
  taxProfile: TaxProfile;
  settings: Settings;
}

export const EMPTY_APP_DATA: AppData = {
  jobs: [],
  shifts: [],
  payStubs: [],
  taxProfile: DEFAULT_TAX_PROFILE,
  settings: {
    lockType: 'none',
    weekStart: 0,
    onboarded: false,
    activeShift: null,
    lastBackupDate: null,
  },
};
