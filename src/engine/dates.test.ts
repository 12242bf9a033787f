import {
  addDays,
  countDaysBetween,
  getMonthRange,
  getStartOfWeek,
  getWeekday,
  isIsoDate,
} from './dates';
import { describeInEachTimeZone } from '../../test/support/timeZones';

describeInEachTimeZone(() => {
  test.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-13', 2, '2027-03-15'],
    ['2027-04-03', 2, '2027-04-05'],
  ])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('countDaysBetween counts whole days across a daylight saving transition', () => {
    expect(countDaysBetween('2026-10-31', '2026-11-02')).toBe(2);
  });

  test('getWeekday returns 5 for a Friday', () => {
    expect(getWeekday('2027-01-08')).toBe(5);
  });

  test.each([
    [0, '2027-01-10'],
    [3, '2027-01-13'],
    [4, '2027-01-07'],
  ])('with weekStart %i, the week of Wednesday 2027-01-13 starts on %s', (weekStart, expected) => {
    expect(getStartOfWeek('2027-01-13', weekStart)).toBe(expected);
  });

  test('getMonthRange steps from a long month into a short one', () => {
    expect(getMonthRange('2027-01-31', 1)).toEqual({ start: '2027-02-01', end: '2027-02-28' });
  });

  test('isIsoDate accepts a leap day', () => {
    expect(isIsoDate('2028-02-29')).toBe(true);
  });

  test.each([
    '2027-02-29',
    '2027-13-01',
    '2027-1-5',
    '01/05/2027',
    '2027-01-05T00:00',
    '+010000-01',
    '0001-01-01',
    '9999-12-31',
    '',
    20270105,
  ])('isIsoDate rejects %p', (value) => {
    expect(isIsoDate(value)).toBe(false);
  });
});
