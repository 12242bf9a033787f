import type { JobTerms, ShiftPay, TaxProfile, TaxTerms } from './records';

// Storage omits a field of the next three objects while it has its default value, so changing one
// of these values changes the meaning of stored records.

export const OPTIONAL_JOB_DEFAULTS = {
  workweekStart: null,
  tippedMinimumWage: null,
  healthPerPeriod: '0',
  retirementPercent: '0',
  afterTaxPerPeriod: '0',
  afterTaxPercent: '0',
  w4MultipleJobs: false,
  w4DependentCredit: '0',
  w4OtherIncome: '0',
  w4Deductions: '0',
  w4ExtraPerPeriod: null,
  w4Exempt: false,
} satisfies Partial<JobTerms>;

export const OPTIONAL_TAX_DEFAULTS = {
  allowances: 0,
  spouseWorks: false,
  county: null,
  localTaxRate: null,
} satisfies Partial<TaxTerms>;

export const DEFAULT_SHIFT_PAY: ShiftPay = {
  payType: 'regular',
  premiumMultiplier: '1.5',
  hourlyRateOverride: null,
  differentialPerHour: '0',
  bonus: '0',
  paycheckTips: '0',
  cashTips: '0',
};

export const DEFAULT_TAX_PROFILE: TaxProfile = {
  filingStatus: 'single',
  stateCode: null,
  stateRateOverride: null,
  extraFederalPerPeriod: '0',
  ...OPTIONAL_TAX_DEFAULTS,
  previousVersions: [],
};
