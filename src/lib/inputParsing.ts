import { Decimal } from 'decimal.js';

import { MINUTES_PER_HOUR } from '../engine/dates';

const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const PLAIN_NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const UNIT_PATTERNS = {
  dollars: /^\$|\$$|\/\s*(h|hr|hour)$/g,
  percent: /%$/,
  multiplier: /^[x×]|[x×]$/,
  minutes: /m(ins?|inutes?)?$/,
  hours: /h(rs?|ours?)?$/,
};

const CLOCK_DURATION_PATTERN = /^(\d*):(\d\d)$/;
const UNIT_DURATION_PATTERN = /^(?:(\d+)\s*h(?:rs?|ours?)?[\s,]*)?(\d+)\s*(?:m(?:ins?|inutes?)?)?$/;

export type NumberUnit = keyof typeof UNIT_PATTERNS;

type DurationResult = { minutes: number } | { error: 'unrecognized' | 'minutesOutOfRange' };

function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(/[−–]/g, '-').trim().toLowerCase();
}

/**
 * Parses a typed number with an optional symbol of `unit`, or returns null. A comma before exactly
 * three digits is a thousands separator; any other comma is a decimal separator.
 */
export function parseNumber(text: string, unit: NumberUnit): Decimal | null {
  const numberText = normalizeInput(text).replace(UNIT_PATTERNS[unit], '').trim();
  if (GROUPED_NUMBER_PATTERN.test(numberText)) return new Decimal(numberText.replace(/[, ]/g, ''));
  if (PLAIN_NUMBER_PATTERN.test(numberText)) return new Decimal(numberText.replace(',', '.'));
  return null;
}

/** Parses decimal hours, `h:mm`, or hours and minutes with units, to the nearest minute. */
export function parseDuration(text: string): DurationResult {
  const decimalHours = parseNumber(text, 'hours');
  if (decimalHours) return { minutes: decimalHours.times(MINUTES_PER_HOUR).round().toNumber() };

  const normalizedText = normalizeInput(text);
  const match =
    CLOCK_DURATION_PATTERN.exec(normalizedText) ?? UNIT_DURATION_PATTERN.exec(normalizedText);
  if (!match) return { error: 'unrecognized' };
  const [, hours = '', minutes] = match;
  if (hours !== '' && Number(minutes) >= MINUTES_PER_HOUR) return { error: 'minutesOutOfRange' };
  return { minutes: Number(hours) * MINUTES_PER_HOUR + Number(minutes) };
}
