import type { ReactElement } from 'react';

import type { IsoDate } from '../../engine/dates';
import type { PayStub } from '../../engine/records';
import type { PeriodReference } from '../../engine/reports/periodEstimates';
import { describeHistoryPeriod } from '../../lib/historyRows';
import { JobRow } from '../jobs/JobRow';

interface HistoryRowProps {
  period: PeriodReference;
  payStubs: readonly PayStub[];
  today: IsoDate;
  onOpen: (period: PeriodReference, includesPlanned: boolean) => void;
}

/** Calculates its period when it is rendered, so only the visible rows cost time. */
export function HistoryRow({ period, payStubs, today, onOpen }: HistoryRowProps): ReactElement {
  const { includesPlanned, ...texts } = describeHistoryPeriod(period, payStubs, today);
  return (
    <JobRow
      job={period.calculator.job}
      {...texts}
      onPress={() => onOpen(period, includesPlanned)}
    />
  );
}
