import type { ReactElement } from 'react';

import type { IsoDate } from '../../engine/dates';
import { getFutureStartDate, getTermsOnDate, type Versioned } from '../../engine/versions';
import { formatDate } from '../../lib/dateFormat';
import { Emphasis } from '../ui/Emphasis';
import { Notice } from '../ui/Notice';

interface FutureVersionNoticeProps<Terms> {
  record: Versioned<Terms>;
  today: IsoDate;
  summarizeTerms: (terms: Terms) => string;
}

/** An editor shows the latest version, which need not be in force yet. */
export function FutureVersionNotice<Terms extends object>({
  record,
  today,
  summarizeTerms,
}: FutureVersionNoticeProps<Terms>): ReactElement | null {
  const startDate = getFutureStartDate(record, today);
  if (!startDate) return null;
  return (
    <Notice icon="calendar-arrow-right">
      You’re editing details that start on{' '}
      <Emphasis>{formatDate(startDate, 'monthDay', today)}</Emphasis>. Right now:{' '}
      {summarizeTerms(getTermsOnDate<Terms>(record, today))}.
    </Notice>
  );
}
