import type { ReactElement } from 'react';

import { ShiftRow } from './ShiftRow';
import type { Job, Shift } from '../../engine/records';
import { AppText } from '../ui/AppText';
import { Card, ListCard } from '../ui/Card';

interface ShiftListProps {
  /** At most one pay period's shifts; the list is not virtualized. */
  shifts: readonly Shift[];
  /** When given, each row names its job. */
  jobsById?: ReadonlyMap<string, Job>;

  onOpenShift: (shift: Shift) => void;
}

export function ShiftList({
  shifts,
  jobsById,

  onOpenShift,
}: ShiftListProps): ReactElement {
  if (shifts.length === 0) {
    return (
      <Card>
        <AppText variant="secondary" align="center">
          No shifts logged or planned.
        </AppText>
      </Card>
    );
  }
  return (
    <ListCard>
      {shifts.map((shift) => (
        <ShiftRow
          key={shift.id}
          shift={shift}
          context={jobsById?.get(shift.jobId)?.name}
          onPress={onOpenShift}
        />
      ))}
    </ListCard>
  );
}
