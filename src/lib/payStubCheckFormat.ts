import type { Decimal } from 'decimal.js';

import { formatHours, formatMoney, formatRate, formatWholeDollars } from './numberFormat';
import type { Tone } from '../constants/theme';
import {
  isWithinTolerance,
  MATCH_TOLERANCE_DOLLARS,
  type PayStubFinding,
} from '../engine/reports/payStubCauses';
import type { PayStubCheck } from '../engine/reports/payStubCheck';

interface PayStubCheckSummary {
  title: string;
  /** For a History row. */
  shortLabel: string;
  tone: Tone;
}

function formatDifference(difference: Decimal): string {
  return `${formatMoney(difference.abs())} ${difference.isNegative() ? 'less' : 'more'}`;
}

export function summarizePayStubCheck({
  finding,
  differences: { net },
}: PayStubCheck): PayStubCheckSummary {
  if (finding.cause === 'match') {
    return { title: 'Your pay stub matches', shortLabel: 'Matches stub', tone: 'success' };
  }
  if (isWithinTolerance(net)) {
    return {
      title: 'Your earnings differ from the stub',
      shortLabel: 'Stub differs',
      tone: 'warning',
    };
  }
  return {
    title: `Paid ${formatDifference(net)} than estimated`,
    shortLabel: `Stub ${formatDifference(net)}`,
    tone: net.isNegative() ? 'warning' : 'primary',
  };
}

function describeHours(minuteDifference: number, explainsAll: boolean): string {
  const isFewer = minuteDifference < 0;
  return [
    `The stub pays ${formatHours(Math.abs(minuteDifference))} ${isFewer ? 'fewer' : 'more'} than you logged.`,
    ...(explainsAll
      ? []
      : ['That alone doesn’t account for the pay, so check the stub’s other lines too.']),
    isFewer
      ? 'If your shifts are right, show payroll your timesheet.'
      : 'Check for a shift you didn’t log as worked.',
  ].join(' ');
}

function describeFinding(finding: PayStubFinding, netDifference: Decimal): string {
  switch (finding.cause) {
    case 'match':
      return `Your net pay is within ${formatWholeDollars(MATCH_TOLERANCE_DOLLARS)} of the estimate.`;
    case 'deductions':
      return `Gross pay matches, so ${netDifference.isNegative() ? 'more' : 'less'} was taken out in taxes or deductions. Compare each line, then correct your settings.`;
    case 'hours':
      return describeHours(finding.minuteDifference, finding.explainsAll);
    case 'overtimeAtRegularRate':
      return `Your overtime looks like it was paid at the regular rate: the ${formatMoney(finding.missingPremium)} that it adds is missing from gross pay.${finding.hoursDiffer ? ' The hours differ too.' : ''}`;
    case 'overtimeOrRate':
      return 'The hours match, but gross pay is lower. Some overtime may have been paid at the regular rate, so check the stub’s overtime hours, then its rate.';
    case 'rate': {
      const alternative = finding.impliedRate.greaterThan(finding.loggedRate)
        ? ', and for a bonus or holiday pay you didn’t log'
        : '';
      return `The hours match, but gross pay works out to about ${formatRate(finding.impliedRate)} an hour, not ${formatRate(finding.loggedRate)}. Check your stub for another rate${alternative}.`;
    }
    case 'otherEarnings':
      return 'The hours match, but gross pay doesn’t. Compare the rates, tips and bonuses on your stub with the lines below.';
    case 'hoursUnknown':
      return finding.equalsOvertimePremium
        ? 'Gross pay is short by just what your overtime adds, but missing hours could do the same. Add the hours from your stub to tell which.'
        : 'Gross pay differs. Add the hours from your stub to see whether hours or the rate is the cause.';
    case 'grossUnknown':
      return 'These figures can’t show why. Add the gross pay from your stub to narrow it down.';
  }
}

export function describePayStubCause({
  finding,
  differences,
  hasDifferentDeductions,
}: PayStubCheck): string {
  const description = describeFinding(finding, differences.net);
  return hasDifferentDeductions && finding.cause !== 'deductions'
    ? `${description} Taxes or deductions differ too.`
    : description;
}

export function suggestsUnderpayment({ finding }: PayStubCheck): boolean {
  if (finding.cause === 'hours') return finding.minuteDifference < 0;
  return finding.cause === 'overtimeAtRegularRate' || finding.cause === 'overtimeOrRate';
}
