import { getFederalDeductionLimits } from './federalDeductions';
import { createTaxProfile } from '../../../test/support/factories';

test('a joint filer has the higher overtime cap and phase-out', () => {
  const taxProfile = createTaxProfile({ filingStatus: 'marriedFilingJointly' });
  expect(getFederalDeductionLimits(taxProfile, 2027)).toEqual({
    overtimeCap: '25000',
    tipsCap: '25000',
    phaseOutIncome: '300000',
  });
});

test.each([2024, 2029])('%i has no federal deduction for overtime or tips', (year) => {
  expect(getFederalDeductionLimits(createTaxProfile(), year)).toBeNull();
});
