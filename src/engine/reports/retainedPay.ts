import { Decimal } from 'decimal.js';

import { MINUTES_PER_HOUR } from '../dates';
import type { Earnings } from '../earnings';
import { roundToCents } from '../money';

interface RetainedPay {
  percentOfGross: number;
  perHour: Decimal;
}

/** Describes what the worker keeps: `net` plus cash tips. Returns null when there is no pay. */
export function calculateRetainedPay(
  net: Decimal.Value,
  { gross, cashTips, paidMinutes }: Pick<Earnings, 'gross' | 'cashTips' | 'paidMinutes'>
): RetainedPay | null {
  if (gross.isZero()) return null;
  const retained = Decimal.add(net, cashTips);
  return {
    percentOfGross: retained.times(100).dividedBy(gross).round().toNumber(),
    perHour: roundToCents(retained.times(MINUTES_PER_HOUR).dividedBy(paidMinutes)),
  };
}
