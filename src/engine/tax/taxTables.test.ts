import { readdirSync } from 'node:fs';
import path from 'node:path';

import { getTaxTable } from './taxTables';

const YEARS = readdirSync(path.join(__dirname, 'tables')).map((fileName) => parseInt(fileName));

const KNOWN_KEYS = {
  edition: [
    'effectiveFrom',
    'source',
    'schedules',
    'workingSpouseUsesSingle',
    'taxesRetirementDeferrals',
    'taxesHealthPremiums',
    'roundToDollar',
    'countyRates',
  ],
  schedule: [
    'brackets',
    'standardDeduction',
    'defaultAllowances',
    'exemptionPerAllowance',
    'creditPerAllowance',
    'lowIncomeLimit',
    'lowIncomeLimitRequiresAllowance',
    'allowanceWageLimit',
    'deductionPhaseOut',
    'deductionSteps',
    'percentDeduction',
    'ficaDeductionCap',
    'deductsFederalTax',
    'federalTaxCapSteps',
    'firstAllowances',
    'exemptionPerAllowanceSteps',
    'addedTaxSteps',
    'creditRateSteps',
    'credit',
  ],
  payrollTax: ['name', 'rate', 'wageBase', 'annualCap', 'weeklyCap'],
};

describe.each(YEARS)('the %i table', (year) => {
  const table = getTaxTable(year);
  const states = Object.values(table.states);
  const editions = states.flatMap((state) => state.editions);
  const schedules = editions.flatMap((edition) => Object.values(edition.schedules));

  test('is registered under its year', () => {
    expect(table.year).toBe(year);
  });

  test('has 50 states and DC', () => {
    expect(states).toHaveLength(51);
  });

  test('has a known status for every state', () => {
    for (const { status } of states)
      expect(['published', 'carriedForward', 'derived']).toContain(status);
  });

  test.each([
    ['edition', editions],
    ['schedule', schedules],
    ['payrollTax', states.flatMap((state) => state.payrollTaxes)],
  ])('has no %s key that the engine would ignore', (kind, entries) => {
    expect(entries.flatMap(Object.keys).filter((key) => !KNOWN_KEYS[kind].includes(key))).toEqual(
      []
    );
  });

  test('lists brackets by ascending floor', () => {
    for (const { brackets } of [...schedules, ...Object.values(table.federal.schedules)]) {
      const floors = brackets.map((bracket) => Number(bracket.floor));
      expect(floors).toEqual([...floors].sort((left, right) => left - right));
    }
  });
});
