import type { Decimal } from 'decimal.js';

import { sumBy } from './collections';
import { isInRange, type DateRange } from './dates';
import type { AllocatedShift } from './overtime';
import {
  calculateHourlyPay,
  calculateRegularRate,
  getOvertimeMultiplier,
  getShiftRate,
} from './rates';
import type { OvertimeRule, Shift } from './records';

export const EARNINGS_TYPES = [
  'regular',
  'overtime',
  'doubleTime',
  'premium',
  'paidLeave',
] as const;

export type EarningsType = (typeof EARNINGS_TYPES)[number];

/** The rule in force, and the operands of `rate = shiftRate + regularRate × (multiplier − 1)`. */
export interface OvertimeRateDetail {
  otRule: OvertimeRule;
  shiftRate: Decimal;
  regularRate: Decimal;
  multiplier: Decimal;
}

/** The minutes of one shift that have one type and one rate. */
export interface EarningsSegment {
  shift: Shift;
  type: EarningsType;
  rate: Decimal;
  minutes: number;
  /** Present for `overtime` and `doubleTime`. */
  rateDetail?: OvertimeRateDetail;
}

/** All the minutes of one type at one rate, rounded once. */
export interface EarningsLine {
  type: EarningsType;
  rate: Decimal;
  minutes: number;
  amount: Decimal;
  segments: EarningsSegment[];
}

function createOvertimeSegment(
  allocated: AllocatedShift,
  type: 'overtime' | 'doubleTime',
  minutes: number,
  regularRate: Decimal
): EarningsSegment {
  const shiftRate = getShiftRate(allocated);
  const multiplier = getOvertimeMultiplier(allocated.terms, type);
  const rate = shiftRate.plus(regularRate.times(multiplier.minus(1)));
  const rateDetail = { otRule: allocated.terms.otRule, shiftRate, regularRate, multiplier };
  return { shift: allocated.shift, type, rate, minutes, rateDetail };
}

function createBaseSegment(allocated: AllocatedShift): EarningsSegment {
  const { shift, pay, baseMinutes } = allocated;
  const shiftRate = getShiftRate(allocated);
  const rate = pay.payType === 'premium' ? shiftRate.times(pay.premiumMultiplier) : shiftRate;
  return { shift, type: pay.payType, rate, minutes: baseMinutes };
}

/** Returns the segments of the shifts of `workweek` that are dated within `range`. */
export function listSegments(
  workweek: readonly AllocatedShift[],
  range: DateRange
): EarningsSegment[] {
  const segments: EarningsSegment[] = [];
  let regularRate: Decimal | undefined;
  for (const allocated of workweek) {
    const { shift, baseMinutes, overtimeMinutes, doubleTimeMinutes } = allocated;
    if (!isInRange(shift.date, range)) continue;
    if (baseMinutes > 0) segments.push(createBaseSegment(allocated));
    if (overtimeMinutes > 0) {
      regularRate ??= calculateRegularRate(workweek);
      segments.push(createOvertimeSegment(allocated, 'overtime', overtimeMinutes, regularRate));
    }
    if (doubleTimeMinutes > 0) {
      regularRate ??= calculateRegularRate(workweek);
      segments.push(createOvertimeSegment(allocated, 'doubleTime', doubleTimeMinutes, regularRate));
    }
  }
  return segments;
}

export function isOvertimeLine({ type }: EarningsLine): boolean {
  return type === 'overtime' || type === 'doubleTime';
}

export function sumMinutes(items: readonly { minutes: number }[]): number {
  return sumBy(items, (item) => item.minutes);
}

function createLine(segments: EarningsSegment[]): EarningsLine {
  const { type, rate } = segments[0];
  const minutes = sumMinutes(segments);
  return { type, rate, minutes, amount: calculateHourlyPay(rate, minutes), segments };
}

function belongToSameLine(left: EarningsSegment, right: EarningsSegment): boolean {
  // `getShiftRate` returns shared instances, so the identity check usually avoids `equals`.
  return left.type === right.type && (left.rate === right.rate || left.rate.equals(right.rate));
}

function compareLines(left: EarningsLine, right: EarningsLine): number {
  return (
    EARNINGS_TYPES.indexOf(left.type) - EARNINGS_TYPES.indexOf(right.type) ||
    left.rate.comparedTo(right.rate)
  );
}

/** Returns the lines in pay stub order: by type, then by ascending rate. */
export function groupIntoLines(segments: readonly EarningsSegment[]): EarningsLine[] {
  const groups: EarningsSegment[][] = [];
  for (const segment of segments) {
    const group = groups.find((candidate) => belongToSameLine(candidate[0], segment));
    if (group) group.push(segment);
    else groups.push([segment]);
  }
  return groups.map(createLine).sort(compareLines);
}
