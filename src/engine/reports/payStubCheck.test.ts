import { checkPayStubs } from './payStubCheck';
import { createJanuaryShifts, createPayStub } from '../../../test/support/factories';
import { calculatePeriods } from '../../../test/support/payCalculation';

/** Gross $950.00, of which $50.00 is the overtime premium, and net $806.55. */
const OVERTIME_WEEK = createJanuaryShifts([11, 12, 13, 14, 15], { durationMinutes: 540 });

/** The default shift gives 8 hours, gross $160.00 and net $147.76. */
function checkStub(stub, shifts = [{}], job = {}) {
  return checkPayStubs(calculatePeriods({ shifts, job })[0], [createPayStub(stub)]);
}

test.each([
  ['a difference of $1.00', { net: '146.76' }, 'match'],
  ['a difference of $1.01', { net: '146.75' }, 'grossUnknown'],
  ['a lower gross without hours', { net: '130', gross: '140' }, 'hoursUnknown'],
  ['equal hours without gross', { net: '130', paidMinutes: 480 }, 'grossUnknown'],
  ['fewer hours with an equal gross', { net: '130', gross: '160', paidMinutes: 420 }, 'deductions'],
])('%s (%p) has the cause %s', (_description, stub, expectedCause) => {
  expect(checkStub(stub).finding.cause).toBe(expectedCause);
});

test.each([
  ['the whole premium missing, without hours', { net: '766', gross: '900' }, 'hoursUnknown'],
  [
    'the whole premium and five minutes missing',
    { net: '765', gross: '898.33', paidMinutes: 2695 },
    'overtimeAtRegularRate',
  ],
  [
    'half of the premium missing',
    { net: '786', gross: '925', paidMinutes: 2700 },
    'overtimeOrRate',
  ],
])('in an overtime week, %s (%p) has the cause %s', (_description, stub, expectedCause) => {
  expect(checkStub(stub, OVERTIME_WEEK).finding.cause).toBe(expectedCause);
});

test.each([
  ['one hour and $60 of gross missing', { net: '92', gross: '100', paidMinutes: 420 }],
  ['seven hours and $5 of net missing', { net: '142.76', paidMinutes: 60 }],
  ['more hours with a lower gross', { net: '130', gross: '140', paidMinutes: 540 }],
])('hours do not fully explain %s', (_description, stub) => {
  expect(checkStub(stub).finding).toMatchObject({ cause: 'hours', explainsAll: false });
});

test.each([
  ['129.29', false],
  ['40', true],
  ['155', true],
])('with $20 of gross missing, a net of %s gives hasDifferentDeductions %p', (net, expected) => {
  expect(checkStub({ net, gross: '140', paidMinutes: 420 }).hasDifferentDeductions).toBe(expected);
});

test('missing hours are found even when both nets are zero', () => {
  const check = checkStub({ net: '0', gross: '312', paidMinutes: 360 }, [{ cashTips: '300' }], {
    hourlyRate: '2',
  });
  expect(check.finding).toMatchObject({ cause: 'hours', minuteDifference: -120 });
});

test('no rate is inferred when gross includes tips', () => {
  expect(
    checkStub({ net: '130', gross: '140', paidMinutes: 480 }, [{ paycheckTips: '30' }]).finding
      .cause
  ).toBe('otherEarnings');
});

test('several stubs of one period are compared as their total', () => {
  const stubs = [createPayStub({ net: '100' }), createPayStub({ net: '47.76' })];
  expect(checkPayStubs(calculatePeriods({ shifts: [{}] })[0], stubs).finding.cause).toBe('match');
});

test('missing hours do not explain a gross below the regular rate for the rest', () => {
  const { finding } = checkStub({ net: '450', gross: '510', paidMinutes: 1800 }, OVERTIME_WEEK);
  expect(finding).toMatchObject({ cause: 'hours', explainsAll: false });
});
