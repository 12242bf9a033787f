import { useMemo, type ReactElement } from 'react';

import type { IsoDate } from '../../engine/dates';
import type { PayPeriod } from '../../engine/payPeriod';
import type { PayStub } from '../../engine/records';
import type { PeriodReference } from '../../engine/reports/periodEstimates';
import { describeHistoryPeriod } from '../../lib/historyRows';
import { JobRow } from '../jobs/JobRow';

interface HistoryRowProps {
  reference: PeriodReference;
  payStubs: readonly PayStub[];
  today: IsoDate;
  showsJobName: boolean;
  onOpenPeriod: (period: PayPeriod) => void;
}

/** Calculates its period when it is rendered, so only the visible rows cost time. */
export function HistoryRow({
  reference,
  payStubs,
  today,
  showsJobName,
  onOpenPeriod,
}: HistoryRowProps): ReactElement {
  const { job } = reference.calculator;
  const { period, subtitle, ...texts } = useMemo(
    () => describeHistoryPeriod(reference, payStubs, today),
    [reference, payStubs, today]
  );
  return (
    <JobRow
      job={job}
      {...texts}
      subtitle={showsJobName ? `${job.name}\n${subtitle}` : subtitle}
      onPress={() => onOpenPeriod(period)}
    />
  );
}
