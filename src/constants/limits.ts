// Each limit is declared once, for both form validation and stored-record validation.

export interface NumberLimit {
  min: number;
  max: number;
  decimalPlaces: number;
  unit: 'dollars' | 'percent' | 'multiplier';
}

export const NUMBER_LIMITS = {
  hourlyRate: { min: 0.01, max: 1000, decimalPlaces: 4, unit: 'dollars' },
  differential: { min: 0, max: 1000, decimalPlaces: 4, unit: 'dollars' },
  amount: { min: 0, max: 1_000_000, decimalPlaces: 2, unit: 'dollars' },
  percent: { min: 0, max: 100, decimalPlaces: 4, unit: 'percent' },
  overtimeMultiplier: { min: 1, max: 3, decimalPlaces: 3, unit: 'multiplier' },
  premiumMultiplier: { min: 1.5, max: 3, decimalPlaces: 3, unit: 'multiplier' },
} satisfies Record<string, NumberLimit>;

export const MAX_JOB_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_ALLOWANCES = 99;

/** A longer shift is valid but usually a mistake, so it needs confirmation. */
export const LONG_SHIFT_MINUTES = 16 * 60;

/** A break that is still running after this long at clock-out was probably never ended. */
export const LONG_BREAK_MINUTES = 90;

export const SECRET_LENGTHS = {
  pin: { min: 4, max: 6 },
  password: { min: 6, max: 64 },
};
