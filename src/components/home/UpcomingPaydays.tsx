import type { ReactElement } from 'react';

import type { PayPeriod } from '../../engine/payPeriod';
import type { PeriodEstimate } from '../../engine/reports/periodEstimates';
import { formatDate } from '../../lib/dateFormat';
import { formatCount } from '../../lib/numberFormat';
import { PaydayRow } from '../period/PaydayRow';
import { ListCard } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { TextButton } from '../ui/TextButton';

interface UpcomingPaydaysProps {
  estimates: readonly PeriodEstimate[];
  /** The number of later paychecks that `estimates` omits. */
  laterCount: number;
  onOpenPeriod: (period: PayPeriod) => void;
  onOpenHistory: () => void;
}

export function UpcomingPaydays({
  estimates,
  laterCount,
  onOpenPeriod,
  onOpenHistory,
}: UpcomingPaydaysProps): ReactElement | null {
  if (estimates.length === 0) return null;
  return (
    <>
      <SectionLabel>Upcoming paydays · estimate</SectionLabel>
      <ListCard>
        {estimates.map((estimate) => (
          <PaydayRow
            key={`${estimate.job.id}/${estimate.dates.start}`}
            title={formatDate(estimate.dates.payday, 'weekdayMonthDay')}
            estimate={estimate}
            onOpenPeriod={onOpenPeriod}
          />
        ))}
        {laterCount > 0 && (
          <TextButton
            label={`${formatCount(laterCount, 'later payday')} in History`}
            onPress={onOpenHistory}
          />
        )}
      </ListCard>
    </>
  );
}
