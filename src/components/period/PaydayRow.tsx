import type { ReactElement } from 'react';

import type { PayPeriod } from '../../engine/payPeriod';
import type { PeriodEstimate } from '../../engine/reports/periodEstimates';
import { formatMoney } from '../../lib/numberFormat';
import { JobRow } from '../jobs/JobRow';

interface PaydayRowProps {
  title: string;
  estimate: PeriodEstimate;
  onOpenPeriod: (period: PayPeriod) => void;
}

/** Shows the paycheck with its planned shifts included. */
export function PaydayRow({ title, estimate, onOpenPeriod }: PaydayRowProps): ReactElement {
  const { job, worked, withPlanned, plannedMinutes } = estimate;
  const period = plannedMinutes > 0 ? withPlanned : worked;
  return (
    <JobRow
      job={job}
      title={title}
      subtitle={job.name}
      amount={formatMoney(period.net)}
      caption={period.includesPlanned ? 'est. with planned' : 'est. take-home'}
      onPress={() => onOpenPeriod(period)}
    />
  );
}
