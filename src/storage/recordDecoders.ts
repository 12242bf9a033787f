import { SECRET_TYPES, type Settings } from './appData';
import {
  allowNull,
  createDecimalGuard,
  createEnumGuard,
  createIntegerGuard,
  decodeFields,
  isBoolean,
  isNonEmptyString,
  isNonNegativeInteger,
  isObject,
  type FieldGuards,
} from './guards';
import {
  MAX_ALLOWANCES,
  MAX_JOB_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  NUMBER_LIMITS,
} from '../constants/limits';
import { isIsoDate, MINUTES_PER_DAY } from '../engine/dates';
import { OPTIONAL_JOB_DEFAULTS, OPTIONAL_TAX_DEFAULTS } from '../engine/defaults';
import { MAX_PAYDAY_OFFSET_DAYS } from '../engine/paySchedule';
import {
  FILING_STATUSES,
  OVERTIME_RULES,
  PAY_FREQUENCIES,
  PAY_TYPES,
  SHIFT_STATUSES,
  type ActiveShift,
  type Job,
  type JobTerms,
  type PayStub,
  type Shift,
  type TaxProfile,
  type TaxTerms,
} from '../engine/records';
import { hasValidPaidMinutes } from '../engine/shifts';
import { STATE_CODES } from '../engine/tax/taxTables';
import type { PreviousVersion, Versioned } from '../engine/versions';

const isAmount = createDecimalGuard(NUMBER_LIMITS.amount);
const isDifferential = createDecimalGuard(NUMBER_LIMITS.differential);
const isHourlyRate = createDecimalGuard(NUMBER_LIMITS.hourlyRate);
const isPercent = createDecimalGuard(NUMBER_LIMITS.percent);
const isPremiumMultiplier = createDecimalGuard(NUMBER_LIMITS.premiumMultiplier);
const isMinuteOfDay = createIntegerGuard(0, MINUTES_PER_DAY - 1);
const isWeekday = createIntegerGuard(0, 6);
const isPayType = createEnumGuard(PAY_TYPES);
const isShiftStatus = createEnumGuard(SHIFT_STATUSES);

type UnversionedJobFields = Omit<Job, keyof Versioned<JobTerms>>;

const UNVERSIONED_JOB_GUARDS: FieldGuards<UnversionedJobFields> = {
  id: isNonEmptyString,
  name: (value) => isNonEmptyString(value) && value.length <= MAX_JOB_NAME_LENGTH,
  color: isNonEmptyString,
  archived: isBoolean,
  createdAt: isNonNegativeInteger,
  updatedAt: isNonNegativeInteger,
};

const JOB_TERM_GUARDS: FieldGuards<JobTerms> = {
  hourlyRate: isHourlyRate,
  payFrequency: createEnumGuard(PAY_FREQUENCIES),
  anchorDate: isIsoDate,
  paydayOffsetDays: createIntegerGuard(0, MAX_PAYDAY_OFFSET_DAYS),
  otRule: createEnumGuard(OVERTIME_RULES),
  otMultiplier: createDecimalGuard(NUMBER_LIMITS.overtimeMultiplier),
  preTaxPerPeriod: isAmount,
  workweekStart: allowNull(isWeekday),
  tippedMinimumWage: allowNull(isHourlyRate),
  healthPerPeriod: isAmount,
  retirementPercent: isPercent,
  afterTaxPerPeriod: isAmount,
  afterTaxPercent: isPercent,
  w4MultipleJobs: isBoolean,
  w4DependentCredit: isAmount,
  w4OtherIncome: isAmount,
  w4Deductions: isAmount,
  w4ExtraPerPeriod: allowNull(isAmount),
  w4Exempt: isBoolean,
};

const TAX_TERM_GUARDS: FieldGuards<TaxTerms> = {
  filingStatus: createEnumGuard(FILING_STATUSES),
  stateCode: allowNull(createEnumGuard(STATE_CODES)),
  stateRateOverride: allowNull(isPercent),
  extraFederalPerPeriod: isAmount,
  allowances: createIntegerGuard(0, MAX_ALLOWANCES),
  spouseWorks: isBoolean,
  county: allowNull(isNonEmptyString),
  localTaxRate: allowNull(isPercent),
};

const PAY_STUB_GUARDS: FieldGuards<PayStub> = {
  id: isNonEmptyString,
  jobId: isNonEmptyString,
  payday: isIsoDate,
  periodDate: isIsoDate,
  net: isAmount,
  gross: allowNull(isAmount),
  paidMinutes: allowNull(isNonNegativeInteger),
};

const ACTIVE_SHIFT_GUARDS: FieldGuards<ActiveShift> = {
  id: isNonEmptyString,
  jobId: isNonEmptyString,
  date: isIsoDate,
  startMinute: isMinuteOfDay,
  startedAt: isNonNegativeInteger,
  breakStartedAt: allowNull(isNonNegativeInteger),
  completedBreakMs: isNonNegativeInteger,
};

export const SETTINGS_GUARDS: FieldGuards<Settings> = {
  lockType: createEnumGuard(['none', ...SECRET_TYPES]),
  weekStart: isWeekday,
  onboarded: isBoolean,
  activeShift: allowNull((value) => decodeFields(value, ACTIVE_SHIFT_GUARDS) !== null),
  lastBackupDate: allowNull(isIsoDate),
};

function decodeVersionedTerms<Terms>(
  value: unknown,
  guards: FieldGuards<Terms>,
  defaults: Partial<Terms>
): Versioned<Terms> | null {
  const latestTerms = decodeFields(value, guards, defaults);
  if (!latestTerms || !isObject(value)) return null;
  const storedVersions = value.previousVersions ?? [];
  if (!Array.isArray(storedVersions)) return null;

  const previousVersions: PreviousVersion<Terms>[] = [];
  for (const storedVersion of storedVersions) {
    const terms = decodeFields(storedVersion, guards, defaults);
    if (!terms) return null;
    const endDate: unknown = storedVersion.endDate;
    if (!isIsoDate(endDate) || endDate <= (previousVersions.at(-1)?.endDate ?? '')) return null;
    previousVersions.push({ ...terms, endDate });
  }
  return { ...latestTerms, previousVersions };
}

export function decodeJob(value: unknown): Job | null {
  const unversionedFields = decodeFields<UnversionedJobFields>(value, UNVERSIONED_JOB_GUARDS);
  const terms = decodeVersionedTerms<JobTerms>(value, JOB_TERM_GUARDS, OPTIONAL_JOB_DEFAULTS);
  return unversionedFields && terms && { ...unversionedFields, ...terms };
}

export function decodeTaxProfile(value: unknown): TaxProfile | null {
  return decodeVersionedTerms<TaxTerms>(value, TAX_TERM_GUARDS, OPTIONAL_TAX_DEFAULTS);
}

export function decodePayStub(value: unknown): PayStub | null {
  return decodeFields<PayStub>(value, PAY_STUB_GUARDS);
}

function hasValidPayFields(shift: Record<string, unknown>): boolean {
  const { payType, premiumMultiplier, hourlyRateOverride = null, differentialPerHour } = shift;
  const { bonus, paycheckTips, cashTips } = shift;
  return (
    (payType === undefined || isPayType(payType)) &&
    (premiumMultiplier === undefined || isPremiumMultiplier(premiumMultiplier)) &&
    (hourlyRateOverride === null || isHourlyRate(hourlyRateOverride)) &&
    (differentialPerHour === undefined || isDifferential(differentialPerHour)) &&
    (bonus === undefined || isAmount(bonus)) &&
    (paycheckTips === undefined || isAmount(paycheckTips)) &&
    (cashTips === undefined || isAmount(cashTips))
  );
}

function isShift(value: unknown): value is Shift {
  if (!isObject(value)) return false;
  const { startMinute, endMinute, durationMinutes, breakMinutes, note, seriesId } = value;
  return (
    isNonEmptyString(value.id) &&
    isNonEmptyString(value.jobId) &&
    isIsoDate(value.date) &&
    (startMinute === null
      ? endMinute === null
      : isMinuteOfDay(startMinute) && isMinuteOfDay(endMinute)) &&
    isNonNegativeInteger(durationMinutes) &&
    isNonNegativeInteger(breakMinutes) &&
    hasValidPaidMinutes({ durationMinutes, breakMinutes }) &&
    isShiftStatus(value.status) &&
    typeof note === 'string' &&
    note.length <= MAX_NOTE_LENGTH &&
    (seriesId === undefined || isNonEmptyString(seriesId)) &&
    isNonNegativeInteger(value.createdAt) &&
    isNonNegativeInteger(value.updatedAt) &&
    hasValidPayFields(value)
  );
}

/** Validates in place, without `decodeFields`, because it runs for every shift at launch. */
export function decodeShift(value: unknown): Shift | null {
  return isShift(value) ? value : null;
}
