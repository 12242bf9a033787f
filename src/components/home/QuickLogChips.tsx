import type { ReactElement } from 'react';

import type { IsoDate } from '../../engine/dates';
import { getTimeSlotKey } from '../../engine/logging/overlap';
import type { Job, Shift } from '../../engine/records';
import { usePressThrottle } from '../../hooks/usePressThrottle';
import { hasAmbiguousInitial } from '../../lib/jobInitials';
import { formatCompactShiftTitle } from '../../lib/shiftFormat';
import { JobAvatar } from '../jobs/JobAvatar';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { Icon } from '../ui/Icon';

interface QuickLogChipsProps {
  usualShifts: readonly Shift[];
  activeJobs: readonly Job[];
  today: IsoDate;
  canClockIn: boolean;
  onClockIn: () => void;
  onLog: (shift: Shift) => void;
  onAddShift: () => void;
}

export function QuickLogChips({
  usualShifts,
  activeJobs,
  today,
  canClockIn,
  onClockIn,
  onLog,
  onAddShift,
}: QuickLogChipsProps): ReactElement | null {
  const throttlePress = usePressThrottle();
  if (!canClockIn && usualShifts.length === 0) return null;

  function renderUsualShift(shift: Shift): ReactElement | null {
    const job = activeJobs.find(({ id }) => id === shift.jobId);
    if (!job) return null;
    const shortLabel = `Log ${formatCompactShiftTitle(shift)}${shift.date < today ? ' last night' : ''}`;
    const fullLabel = `${shortLabel} at ${job.name}`;
    return (
      <Chip
        key={getTimeSlotKey(shift)}
        label={hasAmbiguousInitial(job, activeJobs) ? fullLabel : shortLabel}
        accessibleLabel={fullLabel}
        leading={<JobAvatar job={job} size={20} />}
        onPress={() => throttlePress(() => onLog(shift))}
      />
    );
  }

  return (
    <ChipScroller>
      {canClockIn && (
        <Chip
          label="Clock in"
          leading={<Icon name="play-circle-outline" size={20} color="primary" />}
          onPress={onClockIn}
        />
      )}
      {usualShifts.map(renderUsualShift)}
      {usualShifts.length === 0 && (
        <Chip
          label="Enter a shift"
          leading={<Icon name="plus-circle-outline" size={20} color="primary" />}
          onPress={() => throttlePress(onAddShift)}
        />
      )}
    </ChipScroller>
  );
}
