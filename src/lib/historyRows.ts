import { formatDate, formatDateRange } from './dateFormat';
import { formatHoursAndGross, formatMoney } from './numberFormat';
import { summarizePayStubCheck } from './payStubCheckFormat';
import type { Tone } from '../constants/theme';
import { compareStrings, groupByKey } from '../engine/collections';
import { type IsoDate } from '../engine/dates';
import type { PayPeriod } from '../engine/payPeriod';
import type { PayStub } from '../engine/records';
import { checkPayStubs } from '../engine/reports/payStubCheck';
import { findPeriodPayStubs } from '../engine/reports/payStubMatching';
import { estimatePeriod, type PeriodReference } from '../engine/reports/periodEstimates';

/** The rows that History renders before its first layout. */
export const HISTORY_PAGE_ROW_COUNT = 14;

interface HistorySection {
  /** The payday month as `YYYY-MM`. */
  key: string;
  data: PeriodReference[];
}

interface HistoryRowText {
  title: string;
  subtitle: string;
  amount: string;
  caption: string;
  captionTone?: Tone;
  /** The calculation that the texts describe. */
  period: PayPeriod;
}

/** Keeps the order of the months. Within one, the period that ends last comes first. */
export function groupByPaydayMonth(periods: readonly PeriodReference[]): HistorySection[] {
  const periodsByMonth = groupByKey(periods, ({ dates }) => dates.payday.slice(0, 7));
  return Array.from(periodsByMonth, ([key, data]) => ({
    key,
    data: data.sort((left, right) => compareStrings(right.dates.end, left.dates.end)),
  }));
}

function describeProgress(
  { start, end, payday, includesPlanned }: PayPeriod,
  today: IsoDate
): string {
  if (includesPlanned) return payday < today ? 'Still planned' : 'Upcoming';
  if (today < start) return 'Upcoming';
  if (today <= end) return 'In progress';
  return `${payday < today ? 'Paid' : 'Pays'} ${formatDate(payday, 'monthDay')}`;
}

export function describeHistoryPeriod(
  reference: PeriodReference,
  payStubs: readonly PayStub[],
  today: IsoDate
): HistoryRowText {
  const { dates, worked, primary: period } = estimatePeriod(reference);
  const check = checkPayStubs(worked, findPeriodPayStubs(worked, payStubs));
  const stubSummary = check && summarizePayStubCheck(check);
  return {
    title: formatDateRange(dates),
    subtitle: formatHoursAndGross(period.earnings),
    amount: formatMoney(period.net),
    caption: stubSummary?.shortLabel ?? describeProgress(period, today),
    captionTone: stubSummary?.tone,
    period,
  };
}
