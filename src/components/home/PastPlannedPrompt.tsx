import type { ReactElement } from 'react';

import type { IsoDate } from '../../engine/dates';
import type { Shift } from '../../engine/records';
import { sumPaidMinutes } from '../../engine/shifts';
import { formatDateRange } from '../../lib/dateFormat';
import { formatCount, formatHours } from '../../lib/numberFormat';
import { joinDetails } from '../../lib/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { InfoRow } from '../ui/InfoRow';

interface PastPlannedPromptProps {
  /** At least one, in date order. */
  shifts: readonly Shift[];
  today: IsoDate;
  onMarkWorked: () => void;
  onReview: () => void;
}

export function PastPlannedPrompt({
  shifts,
  today,
  onMarkWorked,
  onReview,
}: PastPlannedPromptProps): ReactElement {
  const isSingle = shifts.length === 1;
  const range = { start: shifts[0].date, end: shifts[shifts.length - 1].date };
  return (
    <Card>
      <InfoRow
        icon="calendar-check-outline"
        tone="warning"
        title={isSingle ? 'Did you work this shift?' : 'Did you work these shifts?'}
        description={joinDetails(
          formatCount(shifts.length, 'planned shift'),
          formatDateRange(range, today),
          formatHours(sumPaidMinutes(shifts))
        )}
      />
      <Columns minColumnWidth={76} weights={[1, 8]}>
        <Button variant="secondary" label="Review" onPress={onReview} />
        <Button label={isSingle ? 'Mark as worked' : 'Mark all as worked'} onPress={onMarkWorked} />
      </Columns>
    </Card>
  );
}
