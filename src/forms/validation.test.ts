import { findNumberError } from './fields';
import { DEDUCTIONS_FORM, OVERTIME_FORM, TIPS_FORM, W4_FORM } from './jobTermForms';
import { PAY_STUB_FORM } from './payStubForm';
import { createShiftForm } from './shiftForm';
import { SHIFT_PAY_FORM } from './shiftPayForm';
import { changeState, createTaxProfileForm } from './taxProfileForm';
import { createShift, createTaxProfile } from '../../test/support/factories';

const SHIFT_FORM = createShiftForm(createShift());
const TAX_PROFILE_FORM = createTaxProfileForm('2027-01-13');

describe.each([
  ['overtime', OVERTIME_FORM, {}, ['otMultiplier']],
  ['tips', TIPS_FORM, { isTipped: true }, ['minimumWage']],
  [
    'deductions',
    DEDUCTIONS_FORM,
    {},
    [
      'preTaxPerPeriod',
      'healthPerPeriod',
      'retirementPercent',
      'afterTaxPerPeriod',
      'afterTaxPercent',
    ],
  ],
  ['W-4', W4_FORM, {}, ['w4DependentCredit', 'w4OtherIncome', 'w4Deductions', 'w4ExtraPerPeriod']],
  [
    'shift pay',
    SHIFT_PAY_FORM,
    { payType: 'premium' },
    ['premiumMultiplier', 'hourlyRateOverride', 'differentialPerHour', 'bonus'],
  ],
  ['shift', SHIFT_FORM, {}, ['paycheckTips', 'cashTips', 'breakMinutes']],
  [
    'tax profile',
    TAX_PROFILE_FORM,
    {},
    ['stateRateOverride', 'localTaxRate', 'extraFederalPerPeriod'],
  ],
  ['pay stub', PAY_STUB_FORM, {}, ['net', 'gross', 'hours']],
])('the %s form', (_name, form, otherValues, fields) => {
  test.each(
    fields.flatMap((field) => [
      [field, 'abc'],
      [field, '-1'],
    ])
  )('%s rejects %p', (field, text) => {
    const values = { ...SHIFT_FORM.createValues(createShift()), ...otherValues, [field]: text };
    expect(() => form.schema.validateSyncAt(field, values)).toThrow(/^Enter /);
  });
});

test.each([
  ['30', 'A shift can be at most 24 hours.'],
  ['0', 'Enter more than 0 hours.'],
  ['-1', 'Enter more than 0 hours.'],
  ['abc', 'Enter hours, like 7.5 or 7:30.'],
  ['7:75', 'The minutes must be under 60.'],
])('the duration %p gets the message "%s"', (duration, expectedMessage) => {
  const values = { ...SHIFT_FORM.createValues(createShift()), duration };
  expect(() => SHIFT_FORM.schema.validateSyncAt('duration', values)).toThrow(expectedMessage);
});

test('an amount with too many decimals is refused, not rounded', () => {
  expect(findNumberError('1.005', { min: 0, max: 10, decimalPlaces: 2, unit: 'dollars' })).toBe(
    'Use at most 2 decimals.'
  );
});

test('a move clears the rates of the previous state', () => {
  const values = TAX_PROFILE_FORM.createValues(
    createTaxProfile({ stateCode: 'OH', stateRateOverride: '3', localTaxRate: '2.5' })
  );
  expect(changeState(values, 'TX', '2027-01-13')).toMatchObject({
    stateRateOverride: '',
    localTaxRate: '',
  });
});
