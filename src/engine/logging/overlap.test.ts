import { findOverlappingShift } from './overlap';
import { createShift } from '../../../test/support/factories';

const NIGHT_SHIFT = createShift({ date: '2027-01-11', startMinute: 1320, endMinute: 360 });

test('a shift of another job that starts before an overnight shift ends overlaps it', () => {
  const shift = createShift({
    jobId: 'job-2',
    date: '2027-01-12',
    startMinute: 359,
    endMinute: 600,
  });
  expect(findOverlappingShift(shift, [NIGHT_SHIFT])).toBe(NIGHT_SHIFT);
});

test.each([
  ['a shift that starts as it ends', { date: '2027-01-12', startMinute: 360, endMinute: 600 }],
  ['a shift that ends as it starts', { startMinute: 840, endMinute: 1320 }],
  ['a shift without times', {}],
  ['the shift itself', NIGHT_SHIFT],
])('%s does not overlap it', (_description, overrides) => {
  expect(findOverlappingShift(createShift(overrides), [NIGHT_SHIFT])).toBeUndefined();
});
