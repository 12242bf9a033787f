import { parseDuration, parseNumber } from './inputParsing';

describe('parseNumber', () => {
  test.each([
    ['18.5', 18.5],
    ['18,50', 18.5],
    ['$18.50', 18.5],
    [' $ 18.50 ', 18.5],
    ['18.50/hr', 18.5],
    ['１８．５', 18.5],
    ['18.', 18],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['1,250.00', 1250],
    ['1,250', 1250],
    ['1\u00A0250', 1250],
  ])('reads the amount %p as %d', (text, expected) => {
    expect(parseNumber(text, 'dollars').toNumber()).toBe(expected);
  });

  test.each([
    '1e3',
    '0x10',
    'NaN',
    'Infinity',
    '1.2.3',
    '1,25,0',
    '1.250,00',
    '18 50',
    '18$50',
    '5%',
    '$',
    '.',
    '',
  ])('rejects the amount %p', (text) => {
    expect(parseNumber(text, 'dollars')).toBeNull();
  });

  test('rejects a dollar amount as a percent', () => {
    expect(parseNumber('$50', 'percent')).toBeNull();
  });
});

describe('parseDuration', () => {
  test.each([
    '7.5',
    '7,5',
    '7:30',
    '7h 30m',
    ' 7.5 ',
    '7h30',
    '7.5 hrs',
    '7 Hours 30 Minutes',
    '450 min',
  ])('reads %p as 450 minutes', (text) => {
    expect(parseDuration(text)).toEqual({ minutes: 450 });
  });

  test('rounds decimal hours to the nearest minute', () => {
    expect(parseDuration('7.33')).toEqual({ minutes: 440 });
  });

  test.each([
    ['abc', 'unrecognized'],
    ['7:3', 'unrecognized'],
    ['', 'unrecognized'],
    ['7:75', 'minutesOutOfRange'],
  ])('rejects %p as %s', (text, error) => {
    expect(parseDuration(text)).toEqual({ error });
  });
});
