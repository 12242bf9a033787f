import * as fc from 'fast-check';

import taxTable from '../../src/engine/tax/tables/2027.json';

function createAmountArbitrary(minCents, maxCents) {
  return fc.integer({ min: minCents, max: maxCents }).map((cents) => String(cents / 100));
}

function createOptionalAmountArbitrary(maxCents) {
  return fc.oneof(fc.constant('0'), createAmountArbitrary(1, maxCents));
}

function createRecordArbitrary(fields, requiredKeys = Object.keys(fields)) {
  return fc.record(fields, { requiredKeys, noNullPrototype: true });
}

/** Covers 2026-12-10 through 2027-02-07, which includes a change of tax year. */
export const dateArbitrary = fc
  .integer({ min: 0, max: 59 })
  .map((dayOffset) => new Date(Date.UTC(2026, 11, 10 + dayOffset)).toISOString().slice(0, 10));

function createVersionedArbitrary(termFields) {
  const versionArbitrary = createRecordArbitrary({ ...termFields, endDate: dateArbitrary });
  const previousVersions = fc
    .uniqueArray(versionArbitrary, { maxLength: 3, selector: (version) => version.endDate })
    .map((versions) => versions.sort((left, right) => left.endDate.localeCompare(right.endDate)));
  return createRecordArbitrary({ ...termFields, previousVersions });
}

const weekdayArbitrary = fc.integer({ min: 0, max: 6 });

export const jobArbitrary = createVersionedArbitrary({
  hourlyRate: createAmountArbitrary(1, 100_000),
  payFrequency: fc.constantFrom('weekly', 'biweekly', 'semimonthly', 'monthly'),
  anchorDate: dateArbitrary,
  paydayOffsetDays: fc.integer({ min: 0, max: 14 }),
  otRule: fc.constantFrom('none', 'weekly40', 'daily8', 'both', 'california'),
  otMultiplier: createAmountArbitrary(100, 300),
  preTaxPerPeriod: createOptionalAmountArbitrary(50_000),
  workweekStart: fc.option(weekdayArbitrary),
  tippedMinimumWage: fc.option(createAmountArbitrary(725, 2_000)),
  healthPerPeriod: createOptionalAmountArbitrary(50_000),
  retirementPercent: createOptionalAmountArbitrary(10_000),
  afterTaxPerPeriod: createOptionalAmountArbitrary(50_000),
  afterTaxPercent: createOptionalAmountArbitrary(10_000),
  w4MultipleJobs: fc.boolean(),
  w4DependentCredit: createOptionalAmountArbitrary(1_000_000),
  w4OtherIncome: createOptionalAmountArbitrary(5_000_000),
  w4Deductions: createOptionalAmountArbitrary(5_000_000),
  w4ExtraPerPeriod: fc.option(createOptionalAmountArbitrary(20_000)),
  w4Exempt: fc.boolean(),
}).map((terms) => ({
  id: 'job-1',
  name: 'Example job',
  color: '#0F766E',
  archived: false,
  createdAt: 0,
  updatedAt: 0,
  ...terms,
}));

const taxProfileArbitrary = createVersionedArbitrary({
  filingStatus: fc.constantFrom('single', 'marriedFilingJointly', 'headOfHousehold'),
  stateCode: fc.option(fc.constantFrom(...Object.keys(taxTable.states))),
  stateRateOverride: fc.option(createOptionalAmountArbitrary(2_000), { freq: 2 }),
  extraFederalPerPeriod: createOptionalAmountArbitrary(20_000),
  allowances: fc.integer({ min: 0, max: 10 }),
  spouseWorks: fc.boolean(),
  county: fc.constantFrom(null, 'Howard'),
  localTaxRate: fc.option(createOptionalAmountArbitrary(500), { freq: 2 }),
});

const requiredShiftFields = {
  date: dateArbitrary,
  durationMinutes: fc.integer({ min: 61, max: 1440 }),
  breakMinutes: fc.integer({ min: 0, max: 60 }),
  status: fc.constantFrom('worked', 'worked', 'planned'),
  note: fc.string({ unit: 'grapheme', maxLength: 10 }),
  startMinute: fc.option(fc.integer({ min: 0, max: 1439 })),
};

const shiftFieldsArbitrary = createRecordArbitrary(
  {
    ...requiredShiftFields,
    payType: fc.constantFrom(undefined, undefined, undefined, 'premium', 'paidLeave'),
    premiumMultiplier: createAmountArbitrary(151, 300),
    hourlyRateOverride: createAmountArbitrary(1, 10_000),
    differentialPerHour: createAmountArbitrary(1, 1_000),
    bonus: createAmountArbitrary(1, 50_000),
    paycheckTips: createAmountArbitrary(1, 30_000),
    cashTips: createAmountArbitrary(1, 30_000),
  },
  Object.keys(requiredShiftFields)
);

const shiftsArbitrary = fc
  .array(shiftFieldsArbitrary, { maxLength: 60, size: 'max' })
  .map((shifts) =>
    shifts.map((shift, index) => ({
      ...shift,
      id: `shift-${index}`,
      jobId: 'job-1',
      endMinute:
        shift.startMinute === null ? null : (shift.startMinute + shift.durationMinutes) % 1440,
      createdAt: index,
      updatedAt: index,
    }))
  );

export const payInputArbitrary = createRecordArbitrary({
  job: jobArbitrary,
  shifts: shiftsArbitrary,
  taxProfile: taxProfileArbitrary,
  weekStart: weekdayArbitrary,
  includesPlanned: fc.boolean(),
});
