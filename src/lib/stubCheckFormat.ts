import type { Decimal } from 'decimal.js';

import { formatHours, formatMoney, formatRate } from './numberFormat';
import type { Tone } from '../constants/theme';
import type { StubCheck } from '../engine/reports/payStubCheck';

export function formatDifference(difference: Decimal): string {
  return `${formatMoney(difference.abs())} ${difference.isNegative() ? 'less' : 'more'}`;
}

export function summarizeStubCheck({ finding, netDifference }: StubCheck): {
  label: string;
  tone: Tone;
} {
  if (finding.cause === 'match') return { label: 'Matches stub', tone: 'success' };
  return {
    label: `Stub ${formatDifference(netDifference)}`,
    tone: netDifference.isNegative() ? 'warning' : 'primary',
  };
}

export function describeStubCause({ finding, netDifference }: StubCheck): string {
  switch (finding.cause) {
    case 'match':
      return 'Your net pay is within $1 of the estimate.';
    case 'deductions':
      return `Gross pay matches, so ${netDifference.isNegative() ? 'more' : 'less'} was taken out in taxes or deductions. Compare your stub’s lines with the ones below, then correct your settings.`;
    case 'hours': {
      const { stubMinutes, minuteDifference, explainsAll } = finding;
      const isFewer = minuteDifference < 0;
      const comparison = `The stub pays ${formatHours(stubMinutes)}, which is ${formatHours(Math.abs(minuteDifference))} ${isFewer ? 'fewer' : 'more'} than you logged.`;
      const extent = explainsAll
        ? 'That’s the likely cause.'
        : 'That explains only part of the difference.';
      const nextStep = isFewer
        ? 'If your shifts are right, show payroll your timesheet.'
        : 'Check for a shift you didn’t log.';
      return `${comparison} ${extent} ${nextStep}`;
    }
    case 'overtimeAtRegularRate':
      return `Your overtime looks like it was paid at the regular rate: gross pay is short by about the ${formatMoney(finding.missingPremium)} that overtime adds. Show payroll your timesheet.`;
    case 'rate':
      return `The hours match, but the gross pay works out to about ${formatRate(finding.impliedRate)} an hour, not ${formatRate(finding.loggedRate)}. Check the rate on your stub.`;
    case 'otherEarnings':
      return `Gross pay is ${formatDifference(finding.grossDifference)}, and the hours don’t explain it. Compare the rates, tips and bonuses on your stub with the lines below.`;
    case 'hoursUnknown':
      return `Gross pay is ${formatDifference(finding.grossDifference)}. Add the hours from your stub to see whether hours or the rate differ.`;
    case 'grossUnknown':
      return 'These figures can’t show why. Add the gross pay from your stub to narrow it down.';
  }
}
