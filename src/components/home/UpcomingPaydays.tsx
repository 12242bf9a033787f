import type { ReactElement } from 'react';

import type { PeriodEstimate } from '../../engine/reports/periodEstimates';
import { formatDate } from '../../lib/dateFormat';
import { formatCount, formatMoney } from '../../lib/numberFormat';
import { JobRow } from '../jobs/JobRow';
import { ListCard } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { TextButton } from '../ui/TextButton';

interface UpcomingPaydaysProps {
  estimates: readonly PeriodEstimate[];
  /** The number of later paychecks that `estimates` omits. */
  laterCount: number;
  onOpenPeriod: (estimate: PeriodEstimate) => void;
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
          <JobRow
            key={`${estimate.job.id}/${estimate.dates.start}`}
            job={estimate.job}
            title={formatDate(estimate.dates.payday, 'weekdayMonthDay')}
            subtitle={estimate.job.name}
            amount={formatMoney(estimate.withPlanned.net)}
            caption={estimate.plannedMinutes > 0 ? 'with planned' : 'take-home'}
            onPress={() => onOpenPeriod(estimate)}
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
