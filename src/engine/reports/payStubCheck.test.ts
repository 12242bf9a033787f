import { checkPayStubs } from './payStubCheck';
import { createPayStub } from '../../../test/support/factories';
import { calculatePeriods } from '../../../test/support/payCalculation';

/** The default shift gives 8 hours, gross $160.00 and net $147.76. */
function findCause(stubs, shift = {}) {
  const [paycheck] = calculatePeriods({ shifts: [shift] });
  return checkPayStubs(paycheck, stubs.map(createPayStub)).finding;
}

test.each([
  ['a difference of $1.00', { net: '146.76' }, 'match'],
  ['a difference of $1.01', { net: '146.75' }, 'grossUnknown'],
  ['a lower gross without hours', { net: '130', gross: '140' }, 'hoursUnknown'],
  ['equal hours without gross', { net: '130', paidMinutes: 480 }, 'grossUnknown'],
  [
    'more hours with a lower gross',
    { net: '130', gross: '140', paidMinutes: 540 },
    'otherEarnings',
  ],
  ['fewer hours with an equal gross', { net: '130', gross: '160', paidMinutes: 420 }, 'deductions'],
])('%s (%p) has the cause %s', (_description, stub, expectedCause) => {
  expect(findCause([stub]).cause).toBe(expectedCause);
});

test('one missing hour does not explain a gap of $60', () => {
  expect(findCause([{ net: '92', gross: '100', paidMinutes: 420 }])).toMatchObject({
    cause: 'hours',
    explainsAll: false,
  });
});

test('no rate is inferred when gross includes tips', () => {
  expect(
    findCause([{ net: '130', gross: '140', paidMinutes: 480 }], { paycheckTips: '30' }).cause
  ).toBe('otherEarnings');
});

test('several stubs of one period are compared as their total', () => {
  expect(findCause([{ net: '100' }, { net: '47.76' }]).cause).toBe('match');
});
