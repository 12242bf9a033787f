import { applyTaxProfileEdit, changeState, createTaxProfileForm } from './taxProfileForm';
import { createTaxProfile } from '../../test/support/factories';

const TODAY = '2027-01-13';

test('choosing another state clears the rates of the previous one', () => {
  const taxProfile = createTaxProfile({
    stateCode: 'OH',
    stateRateOverride: '3',
    localTaxRate: '2.5',
  });
  const values = createTaxProfileForm(TODAY).createValues(taxProfile);
  expect(changeState(values, 'TX', TODAY)).toMatchObject({
    stateRateOverride: '',
    localTaxRate: '',
  });
});

describe('a correction after a move', () => {
  const taxProfile = createTaxProfile({
    stateCode: 'AZ',
    previousVersions: [{ stateCode: 'TX', endDate: '2026-12-31' }],
  });

  test('keeps a state override out of the previous state', () => {
    expect(applyTaxProfileEdit(taxProfile, { stateRateOverride: '3.5' }, null)).toMatchObject({
      stateRateOverride: '3.5',
      previousVersions: [{ stateRateOverride: null }],
    });
  });

  test('applies a filing status to the previous state too', () => {
    expect(
      applyTaxProfileEdit(taxProfile, { filingStatus: 'headOfHousehold' }, null).previousVersions
    ).toMatchObject([{ filingStatus: 'headOfHousehold' }]);
  });
});
