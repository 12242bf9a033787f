// Conversions between field text and stored values, and the validation that all forms share.
import { string, type StringSchema } from 'yup';

import type { NumberLimit } from '../constants/limits';
import { MINUTES_PER_HOUR } from '../engine/dates';
import { isNonzero, type DecimalString } from '../engine/money';
import { parseDuration, parseNumber } from '../lib/inputParsing';
import { formatMoney, formatPlainAmount } from '../lib/numberFormat';

type LimitUnit = NumberLimit['unit'];

const EXAMPLE_INPUTS: Record<LimitUnit, string> = {
  dollars: 'an amount, like 18.50',
  percent: 'a percent, like 4.5',
  multiplier: 'a number, like 1.5',
};

/** `findError` receives the trimmed text and the form's values, in which empty text is undefined. */
export function createTextSchema<Values>(
  findError: (text: string, values: Values) => string | null
): StringSchema {
  return string().test((text, context) => {
    const message = findError(text?.trim() ?? '', context.parent);
    return message === null || context.createError({ message });
  });
}

function formatBound(bound: number, unit: LimitUnit): string {
  if (unit === 'dollars') return formatMoney(bound, Number.isInteger(bound) ? 0 : 2);
  return unit === 'percent' ? `${bound}%` : String(bound);
}

/** Empty text is valid unless `requiredMessage` is given. */
export function findNumberError(
  text: string,
  limit: NumberLimit,
  requiredMessage?: string
): string | null {
  if (text === '') return requiredMessage ?? null;
  const { min, max, decimalPlaces, unit } = limit;
  const value = parseNumber(text, unit);
  if (!value) return `Enter ${EXAMPLE_INPUTS[unit]}.`;
  if (value.lessThan(min) || value.greaterThan(max)) {
    return `Enter ${formatBound(min, unit)} to ${formatBound(max, unit)}.`;
  }
  return value.decimalPlaces() > decimalPlaces ? `Use at most ${decimalPlaces} decimals.` : null;
}

export function createNumberSchema(limit: NumberLimit, requiredMessage?: string): StringSchema {
  return createTextSchema((text) => findNumberError(text, limit, requiredMessage));
}

export function findDurationError(text: string, maxMinutes: number): string | null {
  const result = parseDuration(text);
  if ('error' in result) {
    return result.error === 'minutesOutOfRange'
      ? 'The minutes must be under 60.'
      : 'Enter hours, like 7.5 or 7:30.';
  }
  if (result.minutes <= 0) return 'Enter more than 0 hours.';
  return result.minutes > maxMinutes
    ? `Enter at most ${maxMinutes / MINUTES_PER_HOUR} hours.`
    : null;
}

/** Returns null for empty or invalid text. */
export function readDuration(text: string): number | null {
  const result = parseDuration(text);
  return 'minutes' in result ? result.minutes : null;
}

/** Returns null for empty or invalid text. */
export function readOptionalNumber(text: string, unit: LimitUnit): DecimalString | null {
  return parseNumber(text, unit)?.toFixed() ?? null;
}

/** Returns `"0"` for empty or invalid text. */
export function readNumber(text: string, unit: LimitUnit): DecimalString {
  return readOptionalNumber(text, unit) ?? '0';
}

/** The inverse of `readOptionalNumber`. */
export function formatOptionalInput(value: DecimalString | null, unit: LimitUnit): string {
  if (value === null) return '';
  return unit === 'dollars' ? formatPlainAmount(value) : value;
}

/** The inverse of `readNumber`: zero is empty text. */
export function formatInput(value: DecimalString, unit: LimitUnit): string {
  return isNonzero(value) ? formatOptionalInput(value, unit) : '';
}
