import type { EarningsType } from '../engine/earningsLines';
import type { FilingStatus, OvertimeRule, PayFrequency, ShiftStatus } from '../engine/records';
import type { SecretType } from '../storage/appData';
import type { StorageKey } from '../storage/keys';

export const APP_NAME = 'Shiftworth';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const PAY_FREQUENCY_LABELS: Record<PayFrequency, string> = {
  weekly: 'Weekly',
  biweekly: 'Bi-weekly',
  semimonthly: 'Semi-monthly',
  monthly: 'Monthly',
};

export const OVERTIME_RULE_LABELS: Record<OvertimeRule, string> = {
  weekly40: 'Over 40 h a week',
  daily8: 'Over 8 h a day',
  both: 'Daily and weekly',
  california: 'California',
  none: 'No overtime',
};

export const SHIFT_STATUS_LABELS: Record<ShiftStatus, string> = {
  worked: 'Worked',
  planned: 'Planned',
};

export const EARNINGS_TYPE_LABELS: Record<EarningsType, string> = {
  regular: 'Regular',
  overtime: 'Overtime',
  doubleTime: 'Double time',
  premium: 'Holiday premium',
  paidLeave: 'Paid leave',
};

export const FILING_STATUS_LABELS: Record<FilingStatus, string> = {
  single: 'Single or married filing separately',
  marriedFilingJointly: 'Married filing jointly',
  headOfHousehold: 'Head of household',
};

export const FILING_STATUS_SHORT_LABELS: Record<FilingStatus, string> = {
  single: 'Single',
  marriedFilingJointly: 'Married',
  headOfHousehold: 'Head of household',
};

/** For use inside a sentence. */
export const SECRET_NAMES: Record<SecretType, string> = { pin: 'PIN', password: 'password' };

export const SECRET_TYPE_LABELS: Record<SecretType, string> = { pin: 'PIN', password: 'Password' };

/** For use inside a sentence. */
export const STORAGE_KEY_NAMES: Record<StorageKey, string> = {
  jobs: 'jobs',
  shifts: 'shifts',
  payStubs: 'pay stubs',
  taxProfile: 'tax details',
  settings: 'settings',
  pendingRestore: 'restored records',
};

export const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

export const TAX_TABLE_CREDIT =
  'Adapted from US payroll tax tables by PayStub Desk (https://paystubdesk.com), licensed under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/).';
