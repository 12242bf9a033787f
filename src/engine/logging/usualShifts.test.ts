import { createJanuaryShifts, createShift } from '../../../test/support/factories';
import { compareShifts } from '../shifts';
import { rankUsualShifts } from './usualShifts';

const WEDNESDAY = '2027-01-13';

function rankShifts(shifts, hourOfDay = 12) {
  return rankUsualShifts(shifts.sort(compareShifts), ['job-1'], { today: WEDNESDAY, hourOfDay });
}

function listDurations(shifts) {
  return rankShifts(shifts).map((shift) => shift.durationMinutes);
}

test('a shift of the same weekday ranks above a more frequent one', () => {
  const shifts = [
    ...createJanuaryShifts([4, 5, 7, 8], { durationMinutes: 480 }),
    ...createJanuaryShifts([6], { durationMinutes: 240 }),
  ];
  expect(listDurations(shifts)).toEqual([240, 480]);
});

test('the shift that is planned for today ranks first', () => {
  const shifts = [
    ...createJanuaryShifts([6]),
    createShift({ date: WEDNESDAY, durationMinutes: 120, status: 'planned' }),
  ];
  expect(listDurations(shifts)).toEqual([120, 480]);
});

test('among equals, the three most recent are offered', () => {
  const shifts = [8, 9, 10, 11].flatMap((day) =>
    createJanuaryShifts([day], { durationMinutes: day * 10 })
  );
  expect(listDurations(shifts)).toEqual([110, 100, 90]);
});

test('the differential comes from the same weekday, not the latest shift', () => {
  const shifts = [
    ...createJanuaryShifts([6], { differentialPerHour: '5' }),
    ...createJanuaryShifts([9], { differentialPerHour: '8' }),
  ];
  expect(rankShifts(shifts)).toMatchObject([{ differentialPerHour: '5' }]);
});

test.each([
  ['paid leave', { payType: 'paidLeave' }],
  ['a shift older than eight weeks', { date: '2026-11-17' }],
  ['a shift of another job', { jobId: 'job-2' }],
])('%s is not offered', (_description, overrides) => {
  expect(rankShifts([createShift(overrides)])).toEqual([]);
});

test('a shift that overlaps one worked today is not offered', () => {
  const shifts = [
    createShift({ startMinute: 540, endMinute: 1020 }),
    createShift({ date: WEDNESDAY, startMinute: 537, endMinute: 1024 }),
  ];
  expect(rankShifts(shifts)).toEqual([]);
});

test.each([
  [1, '2027-01-12'],
  [16, '2027-01-13'],
])('at hour %i, a 5 PM to 1 AM shift is dated %s', (hourOfDay, date) => {
  expect(rankShifts([createShift({ startMinute: 1020, endMinute: 60 })], hourOfDay)).toMatchObject([
    { date },
  ]);
});
