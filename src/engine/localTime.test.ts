import { calculateElapsedMinutes, getLocalDate } from './localTime';
import { describeInEachTimeZone } from '../../test/support/timeZones';

describeInEachTimeZone(() => {
  test.each([
    ['18:00 to 03:00', 1080, 180, 540],
    ['00:15 to 00:30', 15, 30, 15],
    ['09:00 to 09:00', 540, 540, 1440],
  ])(
    'the span of %s (minutes %i to %i) is %i minutes',
    (_times, startMinute, endMinute, expected) => {
      expect(calculateElapsedMinutes('2027-01-15', startMinute, endMinute)).toBe(expected);
    }
  );
});

test.each([
  ['America/Chicago', '2026-10-31', 570],
  ['America/Chicago', '2027-03-13', 450],
  ['America/Los_Angeles', '2026-10-31', 570],
  ['America/Phoenix', '2026-10-31', 510],
  ['Pacific/Auckland', '2027-04-03', 570],
])('in %s, 23:00 to 07:30 on %s is %i elapsed minutes', (timeZone, date, expected) => {
  setTimeZone(timeZone);
  expect(calculateElapsedMinutes(date, 1380, 450)).toBe(expected);
});

test.each([
  ['America/Chicago', '2027-01-15'],
  ['America/Los_Angeles', '2027-01-15'],
  ['Pacific/Auckland', '2027-01-16'],
])('in %s, the local date of 2027-01-16T01:00Z is %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(getLocalDate(Date.parse('2027-01-16T01:00Z'))).toBe(expected);
});
