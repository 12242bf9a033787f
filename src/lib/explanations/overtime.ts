import { EARNINGS_TYPE_LABELS } from '../../constants/labels';
import type { EarningsLine, OvertimeRateDetail } from '../../engine/earningsLines';
import type { OvertimeRule } from '../../engine/records';
import { formatDate } from '../dateFormat';
import { formatExactHours, formatRate } from '../numberFormat';
import { createTotalRow } from './rows';
import type { Explanation, ExplanationRow } from './types';

const RULE_SUMMARIES: Record<OvertimeRule, string> = {
  none: 'This job is set to pay no overtime.',
  weekly40: 'Hours past 40 in a workweek are overtime.',
  daily8: 'Hours past 8 in a day are overtime.',
  both: 'Hours past 8 in a day are overtime, and so are other hours past 40 in a workweek.',
  california:
    'Hours past 8 in a day or 40 in a workweek are overtime, and hours past 12 in a day are double time. A seventh day in a row in a workweek is overtime for 8 hours, then double time.',
};

function describeRule(otRule: OvertimeRule): string {
  if (otRule === 'none') return RULE_SUMMARIES.none;
  return `${RULE_SUMMARIES[otRule]} Holiday premium and paid leave hours don’t count.`;
}

export function explainOvertimeRule(otRule: OvertimeRule): Explanation {
  return { summary: describeRule(otRule), rows: [] };
}

export function formatLineDetail({ minutes, rate }: EarningsLine): string {
  return `${formatExactHours(minutes)} × ${formatRate(rate)}`;
}

export function explainOvertimeLine(
  line: EarningsLine,
  rateDetail: OvertimeRateDetail
): Explanation {
  const { otRule, shiftRate, regularRate, multiplier } = rateDetail;
  const label = EARNINGS_TYPE_LABELS[line.type];
  const averageText = regularRate.equals(shiftRate)
    ? ''
    : ` The extra is based on ${formatRate(regularRate)}, your average rate that week. It counts differentials and bonuses, and for a tipped job at least the minimum wage.`;
  const rows: ExplanationRow[] = [
    ...line.segments.map(({ shift, minutes }) => ({
      label: formatDate(shift.date, 'weekdayMonthDay'),
      amount: formatExactHours(minutes),
    })),
    { label: `${label} hours`, amount: formatExactHours(line.minutes), emphasis: 'subtotal' },
    { label: 'Your rate', amount: formatRate(shiftRate) },
    {
      label: 'Extra',
      detail: `${multiplier.minus(1).toString()} × ${formatRate(regularRate)}`,
      amount: `+${formatRate(line.rate.minus(shiftRate))}`,
    },
    { label: `${label} rate`, amount: formatRate(line.rate), emphasis: 'subtotal' },
    createTotalRow(`${label} pay`, line.amount, formatLineDetail(line)),
  ];
  return { summary: describeRule(otRule) + averageText, rows };
}
