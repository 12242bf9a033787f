import { formatDateRange, formatRelativeDate, formatTime } from './dateFormat';
import { describeInEachTimeZone } from '../../test/support/timeZones';

describeInEachTimeZone(() => {
  test.each([
    ['2027-01-13', 'Today, Wed, Jan 13'],
    ['2027-01-12', 'Yesterday, Tue, Jan 12'],
    ['2026-12-31', 'Thu, Dec 31, 2026'],
  ])('on 2027-01-13, %s is "%s"', (date, expected) => {
    expect(formatRelativeDate(date, '2027-01-13')).toBe(expected);
  });

  test.each([
    ['2027-01-10', '2027-01-23', 'Jan 10 – 23'],
    ['2026-12-27', '2027-01-09', 'Dec 27 – Jan 9'],
  ])('%s to %s is "%s"', (start, end, expected) => {
    expect(formatDateRange({ start, end })).toBe(expected);
  });
});

test.each([
  [15, '12:15 AM'],
  [720, '12:00 PM'],
  [1439, '11:59 PM'],
])('minute %i is %s', (minuteOfDay, expected) => {
  expect(formatTime(minuteOfDay)).toBe(expected);
});
