import { DEDUCTIONS_FORM, OVERTIME_FORM, TIPS_FORM, W4_FORM } from './jobTermForms';
import { PAY_STUB_FORM } from './payStubForm';
import { SHIFT_PAY_FORM } from './shiftPayForm';
import { SHIFT_TIPS_FORM } from './shiftTipsForm';
import { createTaxProfileForm } from './taxProfileForm';
import { createJob, createPayStub, createTaxProfile } from '../../test/support/factories';
import { DEFAULT_SHIFT_PAY } from '../engine/defaults';

const TIPPED_JOB = createJob({ tippedMinimumWage: '7.25' });

describe.each([
  ['overtime', OVERTIME_FORM, TIPPED_JOB, ['otMultiplier']],
  ['tips', TIPS_FORM, TIPPED_JOB, ['minimumWage']],
  [
    'deductions',
    DEDUCTIONS_FORM,
    TIPPED_JOB,
    [
      'preTaxPerPeriod',
      'healthPerPeriod',
      'retirementPercent',
      'afterTaxPerPeriod',
      'afterTaxPercent',
    ],
  ],
  [
    'W-4',
    W4_FORM,
    TIPPED_JOB,
    ['w4DependentCredit', 'w4OtherIncome', 'w4Deductions', 'w4ExtraPerPeriod'],
  ],
  [
    'shift pay',
    SHIFT_PAY_FORM,
    { ...DEFAULT_SHIFT_PAY, payType: 'premium' },
    ['premiumMultiplier', 'hourlyRateOverride', 'differentialPerHour', 'bonus'],
  ],
  ['shift tips', SHIFT_TIPS_FORM, DEFAULT_SHIFT_PAY, ['paycheckTips', 'cashTips']],
  [
    'tax profile',
    createTaxProfileForm('2027-01-13'),
    createTaxProfile(),
    ['stateRateOverride', 'localTaxRate', 'extraFederalPerPeriod'],
  ],
  ['pay stub', PAY_STUB_FORM, createPayStub({ net: '0' }), ['net', 'gross']],
])('the %s form', (_name, form, model, fields) => {
  describe.each(fields)('%s', (field) => {
    function validateText(text) {
      return form.schema.validateSyncAt(field, { ...form.createValues(model), [field]: text });
    }

    test('accepts a decimal comma', () => {
      expect(() => validateText(' 2,5 ')).not.toThrow();
    });

    test.each([
      ['abc', /^Enter an? \w+, like /],
      ['-1', /^Enter \S+ to /],
      ['2.00001', /^Use at most \d decimals/],
    ])('rejects %p with %p', (text, expectedMessage) => {
      expect(() => validateText(text)).toThrow(expectedMessage);
    });
  });
});
