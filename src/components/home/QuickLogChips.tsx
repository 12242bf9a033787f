import type { ReactElement } from 'react';

import { getTimeSlotKey } from '../../engine/logging/overlap';
import type { Job, Shift } from '../../engine/records';
import { formatCompactShiftTitle } from '../../lib/shiftFormat';
import { JobAvatar } from '../jobs/JobAvatar';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { Icon } from '../ui/Icon';

interface QuickLogChipsProps {
  usualShifts: readonly Shift[];
  jobsById: ReadonlyMap<string, Job>;
  canClockIn: boolean;
  onClockIn: () => void;
  onLog: (shift: Shift) => void;
}

export function QuickLogChips({
  usualShifts,
  jobsById,
  canClockIn,
  onClockIn,
  onLog,
}: QuickLogChipsProps): ReactElement | null {
  if (!canClockIn && usualShifts.length === 0) return null;
  return (
    <ChipScroller>
      {canClockIn && (
        <Chip
          label="Clock in"
          leading={<Icon name="play-circle-outline" size={20} color="primary" />}
          onPress={onClockIn}
        />
      )}
      {usualShifts.map((shift) => {
        const job = jobsById.get(shift.jobId);
        const label = `Log ${formatCompactShiftTitle(shift)}`;
        return (
          job && (
            <Chip
              key={getTimeSlotKey(shift)}
              label={label}
              accessibleLabel={`${label} at ${job.name}`}
              leading={<JobAvatar job={job} size={20} />}
              onPress={() => onLog(shift)}
            />
          )
        );
      })}
    </ChipScroller>
  );
}
