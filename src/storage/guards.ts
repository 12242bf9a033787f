// Stored records are validated with plain type guards, because yup takes about a second for 5,000
// shifts on Hermes.
import type { NumberLimit } from '../constants/limits';

export type Guard = (value: unknown) => boolean;
export type FieldGuards<Shape> = Record<keyof Shape, Guard>;

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isBoolean(value: unknown): boolean {
  return typeof value === 'boolean';
}

export function isNonEmptyString(value: unknown): value is string {
  return typeof value === 'string' && value !== '';
}

function isIntegerInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value % 1 === 0 && min <= value && value <= max;
}

export function isNonNegativeInteger(value: unknown): value is number {
  return isIntegerInRange(value, 0, Number.MAX_SAFE_INTEGER);
}

export function createIntegerGuard(min: number, max: number): Guard {
  return (value) => isIntegerInRange(value, min, max);
}

export function createEnumGuard(allowedValues: readonly unknown[]): Guard {
  return (value) => allowedValues.includes(value);
}

export function createDecimalGuard({ min, max, decimalPlaces }: NumberLimit): Guard {
  const pattern = new RegExp(`^\\d+(\\.\\d{1,${decimalPlaces}})?$`);
  return (value) =>
    typeof value === 'string' &&
    pattern.test(value) &&
    min <= Number(value) &&
    Number(value) <= max;
}

export function allowNull(guard: Guard): Guard {
  return (value) => value === null || guard(value);
}

/**
 * Returns the fields of `value` that `guards` names, with `defaults` for the absent ones, or null
 * when any is invalid.
 */
export function decodeFields<Shape>(
  value: unknown,
  guards: FieldGuards<Shape>,
  defaults: Partial<Shape> = {}
): Shape | null {
  if (!isObject(value)) return null;
  const source: Record<string, unknown> = { ...defaults, ...value };
  const fields: Record<string, unknown> = {};
  for (const field in guards) {
    if (!guards[field](source[field])) return null;
    fields[field] = source[field];
  }
  return fields as Shape;
}
