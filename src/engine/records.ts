import type { IsoDate } from './dates';
import type { DecimalString } from './money';
import type { Versioned } from './versions';

export const PAY_FREQUENCIES = ['weekly', 'biweekly', 'semimonthly', 'monthly'] as const;
export const OVERTIME_RULES = ['weekly40', 'daily8', 'both', 'california', 'none'] as const;
export const SHIFT_STATUSES = ['worked', 'planned'] as const;
export const PAY_TYPES = ['regular', 'premium', 'paidLeave'] as const;
export const FILING_STATUSES = ['single', 'marriedFilingJointly', 'headOfHousehold'] as const;

export type PayFrequency = (typeof PAY_FREQUENCIES)[number];
export type OvertimeRule = (typeof OVERTIME_RULES)[number];
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];
export type PayType = (typeof PAY_TYPES)[number];
export type FilingStatus = (typeof FILING_STATUSES)[number];

/** The job fields that affect pay. A dated change versions all of them. */
export interface JobTerms {
  hourlyRate: DecimalString;
  payFrequency: PayFrequency;
  anchorDate: IsoDate;
  paydayOffsetDays: number;
  otRule: OvertimeRule;
  otMultiplier: DecimalString;
  preTaxPerPeriod: DecimalString;
  /** Weekday index (0 is Sunday); null follows `settings.weekStart`. */
  workweekStart: number | null;
  /** Null for a job without tips. */
  tippedMinimumWage: DecimalString | null;
  healthPerPeriod: DecimalString;
  retirementPercent: DecimalString;
  afterTaxPerPeriod: DecimalString;
  afterTaxPercent: DecimalString;
  w4MultipleJobs: boolean;
  w4DependentCredit: DecimalString;
  w4OtherIncome: DecimalString;
  w4Deductions: DecimalString;
  /** Null follows `taxProfile.extraFederalPerPeriod`. */
  w4ExtraPerPeriod: DecimalString | null;
  w4Exempt: boolean;
}

export interface Job extends Versioned<JobTerms> {
  id: string;
  name: string;
  color: string;
  archived: boolean;
  createdAt: number;
  updatedAt: number;
}

export interface ShiftPay {
  payType: PayType;
  premiumMultiplier: DecimalString;
  hourlyRateOverride: DecimalString | null;
  differentialPerHour: DecimalString;
  bonus: DecimalString;
  paycheckTips: DecimalString;
  /** Reported tips that the worker has already received. */
  cashTips: DecimalString;
}

/** An absent pay field has its default value. Read pay fields through `getShiftPay`. */
export interface Shift extends Partial<ShiftPay> {
  id: string;
  jobId: string;
  date: IsoDate;
  /** Minutes after midnight. Both times are null for a shift entered as a duration. */
  startMinute: number | null;
  endMinute: number | null;
  /** The elapsed span before the break is subtracted, fixed when the shift is saved. */
  durationMinutes: number;
  breakMinutes: number;
  status: ShiftStatus;
  note: string;
  /** Shared by the shifts that one repeat created. */
  seriesId?: string;
  createdAt: number;
  updatedAt: number;
}

export interface TaxTerms {
  filingStatus: FilingStatus;
  stateCode: string | null;
  /** Percent. `"0"` is an override; null is none. */
  stateRateOverride: DecimalString | null;
  extraFederalPerPeriod: DecimalString;
  /** State allowances. The federal Form W-4 has none. */
  allowances: number;
  spouseWorks: boolean;
  county: string | null;
  /** Percent. When set, it replaces the county rate. */
  localTaxRate: DecimalString | null;
}

export type TaxProfile = Versioned<TaxTerms>;

export interface PayStub {
  id: string;
  jobId: string;
  /** The estimated payday when the stub was entered. */
  payday: IsoDate;
  /** A date inside the stub's pay period. Unlike `payday`, it stays valid when the schedule changes. */
  periodDate: IsoDate;
  net: DecimalString;
  gross: DecimalString | null;
  paidMinutes: number | null;
}

/** The shift that is running on the time clock. */
export interface ActiveShift {
  /** Becomes the shift's ID, so an interrupted clock-out cannot log it twice. */
  id: string;
  jobId: string;
  /** `date` and `startMinute` are local values, fixed at clock-in. */
  date: IsoDate;
  startMinute: number;
  startedAt: number;
  /** Null unless a break is running. */
  breakStartedAt: number | null;
  completedBreakMs: number;
}
