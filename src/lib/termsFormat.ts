import { formatDate } from './dateFormat';
import { formatCount, formatMoney, formatRate, formatWholeDollars } from './numberFormat';
import { joinDetails } from './text';
import {
  FILING_STATUS_SHORT_LABELS,
  OVERTIME_RULE_LABELS,
  PAY_FREQUENCY_LABELS,
  WEEKDAY_NAMES,
} from '../constants/labels';
import { isNonzero } from '../engine/money';
import { usesAnchorDate } from '../engine/paySchedule';
import type { JobTerms, TaxTerms } from '../engine/records';
import { getStateName } from '../engine/tax/taxTables';

function listDeductions(terms: JobTerms): string[] {
  return [
    isNonzero(terms.healthPerPeriod) && `${formatMoney(terms.healthPerPeriod)} health`,
    isNonzero(terms.retirementPercent) && `${terms.retirementPercent}% retirement`,
    isNonzero(terms.preTaxPerPeriod) && `${formatMoney(terms.preTaxPerPeriod)} pre-tax`,
    isNonzero(terms.afterTaxPerPeriod) && `${formatMoney(terms.afterTaxPerPeriod)} after tax`,
    isNonzero(terms.afterTaxPercent) && `${terms.afterTaxPercent}% after tax`,
  ].filter((text) => text !== false);
}

function listW4Entries(terms: JobTerms): string[] {
  if (terms.w4Exempt) return ['Exempt'];
  return [
    terms.w4MultipleJobs && 'Step 2 checked',
    isNonzero(terms.w4DependentCredit) && `${formatWholeDollars(terms.w4DependentCredit)} credit`,
    isNonzero(terms.w4OtherIncome) && `${formatWholeDollars(terms.w4OtherIncome)} other income`,
    isNonzero(terms.w4Deductions) && `${formatWholeDollars(terms.w4Deductions)} deductions`,
    terms.w4ExtraPerPeriod !== null && `${formatMoney(terms.w4ExtraPerPeriod)} extra`,
  ].filter((text) => text !== false);
}

export function summarizeOvertime({ otRule, otMultiplier }: JobTerms): string {
  return joinDetails(OVERTIME_RULE_LABELS[otRule], otRule !== 'none' && `${otMultiplier}×`);
}

export function summarizeTips({ tippedMinimumWage }: JobTerms): string {
  return tippedMinimumWage === null ? 'None' : `${formatRate(tippedMinimumWage)} minimum wage`;
}

export function summarizeDeductions(terms: JobTerms): string {
  const deductions = listDeductions(terms);
  return deductions.length > 1
    ? formatCount(deductions.length, 'deduction')
    : (deductions[0] ?? 'None');
}

export function summarizeW4(terms: JobTerms): string {
  const entries = listW4Entries(terms);
  return entries.length > 1 ? `${entries.length} lines filled in` : (entries[0] ?? 'Default');
}

export function summarizeJobPay({ hourlyRate, payFrequency }: JobTerms): string {
  return joinDetails(`${formatRate(hourlyRate)} an hour`, PAY_FREQUENCY_LABELS[payFrequency]);
}

export function summarizeTaxTerms({ filingStatus, stateCode }: TaxTerms): string {
  return joinDetails(
    FILING_STATUS_SHORT_LABELS[filingStatus],
    stateCode ? getStateName(stateCode) : 'No state'
  );
}

/** Describes each term that `summarizeJobPay` omits. Two versions differ where their texts do. */
export function describeJobTerms(terms: JobTerms): string[] {
  const { anchorDate, paydayOffsetDays, workweekStart } = terms;
  return [
    usesAnchorDate(terms.payFrequency)
      ? `A period starts ${formatDate(anchorDate, 'monthDay')}`
      : '',
    `Paid ${formatCount(paydayOffsetDays, 'day')} after the period`,
    `Overtime: ${summarizeOvertime(terms)}`,
    workweekStart === null ? 'Usual workweek' : `Workweek starts ${WEEKDAY_NAMES[workweekStart]}`,
    `Tips: ${summarizeTips(terms)}`,
    listDeductions(terms).join(', ') || 'No deductions',
    `W-4: ${listW4Entries(terms).join(', ') || 'Default'}`,
  ];
}

/** Describes each term that `summarizeTaxTerms` omits. Two versions differ where their texts do. */
export function describeTaxTerms(terms: TaxTerms): string[] {
  const { stateRateOverride, localTaxRate } = terms;
  return [
    terms.county ?? '',
    formatCount(terms.allowances, 'allowance'),
    terms.spouseWorks ? 'Spouse works' : 'One earner',
    stateRateOverride === null ? 'State’s own tables' : `${stateRateOverride}% state rate`,
    localTaxRate === null ? 'No local rate' : `${localTaxRate}% local rate`,
    `${formatMoney(terms.extraFederalPerPeriod)} extra federal`,
  ];
}
