import { parseDuration } from './inputParsing';
import {
  formatDeduction,
  formatDurationInput,
  formatMoney,
  formatRate,
  formatTimer,
} from './numberFormat';

test.each([
  ['0', '$0.00'],
  ['1234567.5', '$1,234,567.50'],
  ['-28.84', '−$28.84'],
])('formatMoney(%s) is %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test('a zero deduction has no sign', () => {
  expect(formatDeduction('0')).toBe('$0.00');
});

test('a rate keeps every decimal', () => {
  expect(formatRate('1013.1255')).toBe('$1,013.1255');
});

test.each([
  [30, '0:30'],
  [900, '15:00'],
  [3725, '1:02:05'],
])('formatTimer(%i) is %s', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});

test('every duration survives a round trip through its field text', () => {
  for (let minutes = 1; minutes <= 1440; minutes++)
    expect(parseDuration(formatDurationInput(minutes))).toEqual({ minutes });
});
