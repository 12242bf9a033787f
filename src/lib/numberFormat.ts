import { Decimal } from 'decimal.js';

import { joinDetails } from './text';
import { MINUTES_PER_HOUR } from '../engine/dates';

const MINUS_SIGN = '−';

function groupThousands(numberText: string): string {
  return numberText.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatMoney(value: Decimal.Value, decimalPlaces = 2): string {
  const amount = new Decimal(value);
  const sign = amount.lessThan(0) ? MINUS_SIGN : '';
  return `${sign}$${groupThousands(amount.abs().toFixed(decimalPlaces))}`;
}

export function formatWholeDollars(value: Decimal.Value): string {
  return formatMoney(value, 0);
}

/** Formats a positive amount as a subtraction. Zero has no sign. */
export function formatDeduction(value: Decimal.Value): string {
  return formatMoney(new Decimal(value).negated());
}

/** Shows every decimal, and at least two, without a symbol or grouping. */
export function formatPlainAmount(value: Decimal.Value): string {
  const amount = new Decimal(value);
  return amount.toFixed(Math.max(2, amount.decimalPlaces()));
}

export function formatRate(value: Decimal.Value): string {
  return `$${groupThousands(formatPlainAmount(value))}`;
}

/** Formats `"0.062"` as `6.2%`. */
export function formatFractionAsPercent(fraction: Decimal.Value): string {
  return `${Decimal.mul(fraction, 100).toString()}%`;
}

export function formatHourCount(minutes: number, decimalPlaces = 2): string {
  return groupThousands(String(Number((minutes / MINUTES_PER_HOUR).toFixed(decimalPlaces))));
}

export function formatHours(minutes: number): string {
  return `${formatHourCount(minutes)}\u00A0h`;
}

/** Uses hours and minutes when two decimals would be inexact, so that hours × rate adds up. */
export function formatExactHours(minutes: number): string {
  if (minutes % 3 === 0) return formatHours(minutes);
  const remainderMinutes = minutes % MINUTES_PER_HOUR;
  return `${formatHours(minutes - remainderMinutes)} ${remainderMinutes}\u00A0min`;
}

export function formatHoursAndGross(totals: { paidMinutes: number; gross: Decimal }): string {
  return joinDetails(formatHours(totals.paidMinutes), `${formatMoney(totals.gross)} gross`);
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${groupThousands(String(count))} ${noun}${count === 1 ? '' : 's'}`;
}

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as `m:ss`, or `h:mm:ss` from one hour on. */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** The inverse of `parseDuration`. It uses `h:mm` unless decimal hours are exact. */
export function formatDurationInput(minutes: number): string {
  if (minutes % 15 === 0) return String(minutes / MINUTES_PER_HOUR);
  return `${Math.floor(minutes / MINUTES_PER_HOUR)}:${padToTwoDigits(minutes % MINUTES_PER_HOUR)}`;
}
