import { expandRepeat } from './repeat';
import { createJanuaryShifts, createShift } from '../../../test/support/factories';

/** Defaults: every Monday from today, 2027-01-11, through 2027-02-01. */
function repeatShift({ draft = {}, rule = {}, sortedShifts = [], isStored = false }) {
  return expandRepeat({
    draft: createShift(draft),
    rule: { weekdays: [1], intervalWeeks: 1, endDate: '2027-02-01', ...rule },
    sortedShifts,
    isStored,
    today: '2027-01-11',
    weekStart: 0,
  });
}

test.each([
  ['every other week', { rule: { intervalWeeks: 2 } }, ['2027-01-11', '2027-01-25']],
  [
    'Monday and Friday every other week',
    { rule: { weekdays: [1, 5], intervalWeeks: 2 } },
    ['2027-01-11', '2027-01-15', '2027-01-25', '2027-01-29'],
  ],
  [
    'a weekend every other week',
    { rule: { weekdays: [5, 6, 0], intervalWeeks: 2 } },
    ['2027-01-15', '2027-01-16', '2027-01-17', '2027-01-29', '2027-01-30', '2027-01-31'],
  ],
  [
    'a shift with tips on other weekdays',
    { draft: { cashTips: '140' }, rule: { weekdays: [2], endDate: '2027-01-18' } },
    ['2027-01-11', '2027-01-12'],
  ],
  [
    'around a duplicate',
    { sortedShifts: createJanuaryShifts([18]) },
    ['2027-01-11', '2027-01-25', '2027-02-01'],
  ],
  [
    'a new shift on other weekdays',
    { rule: { weekdays: [2], endDate: '2027-01-18' } },
    ['2027-01-12'],
  ],
  [
    'a stored shift on other weekdays',
    { rule: { weekdays: [2], endDate: '2027-01-18' }, isStored: true },
    ['2027-01-11', '2027-01-12'],
  ],
])('repeating %s', (_description, input, expectedDates) => {
  expect(repeatShift(input).map((shift) => shift.date)).toEqual(expectedDates);
});

test('only the future shifts are planned', () => {
  const shifts = repeatShift({ draft: { date: '2027-01-04' }, rule: { endDate: '2027-01-18' } });
  expect(shifts.map((shift) => shift.status)).toEqual(['worked', 'worked', 'planned']);
});

test('a bonus stays on the first shift', () => {
  const shifts = repeatShift({ draft: { bonus: '50' }, rule: { endDate: '2027-01-18' } });
  expect(shifts.map((shift) => shift.bonus)).toEqual(['50', undefined]);
});

test('a copy on the night when clocks go forward is an hour shorter', () => {
  const shifts = repeatShift({
    draft: { date: '2027-03-06', startMinute: 1320, endMinute: 360 },
    rule: { weekdays: [6], endDate: '2027-03-20' },
  });
  expect(shifts.map((shift) => shift.durationMinutes)).toEqual([480, 420, 480]);
});

test('a holiday premium stays on the first shift', () => {
  const shifts = repeatShift({ draft: { payType: 'premium' }, rule: { endDate: '2027-01-18' } });
  expect(shifts.map((shift) => shift.payType)).toEqual(['premium', 'regular']);
});
