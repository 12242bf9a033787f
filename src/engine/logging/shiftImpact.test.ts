import { calculateShiftImpact } from './shiftImpact';
import { createJanuaryShifts, createJob, createShift } from '../../../test/support/factories';
import { createCalculator } from '../../../test/support/payCalculation';

test('an edited shift is not counted twice', () => {
  const shifts = createJanuaryShifts([11, 12, 13, 14], { durationMinutes: 600 });
  const impact = calculateShiftImpact(createCalculator({ shifts }), {
    ...shifts[0],
    durationMinutes: 540,
  });
  expect(impact.gross.toFixed(2)).toBe('180.00');
});

test('overtime that the shift causes in the next period is included', () => {
  const shifts = createJanuaryShifts([12, 13, 14, 16], { durationMinutes: 600 });
  const calculator = createCalculator({ job: createJob({ payFrequency: 'semimonthly' }), shifts });
  expect(
    calculateShiftImpact(calculator, createShift({ durationMinutes: 180 })).overtimeMinutes
  ).toBe(180);
});

test.each([
  ['worked', 0],
  ['planned', 480],
])('after 40 planned hours, a %s shift brings %i overtime minutes', (status, expected) => {
  const shifts = createJanuaryShifts([12, 13, 14, 15], { durationMinutes: 600, status: 'planned' });
  expect(
    calculateShiftImpact(createCalculator({ shifts }), createShift({ status })).overtimeMinutes
  ).toBe(expected);
});
