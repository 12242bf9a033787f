import type { ReactElement } from 'react';

import { getJobColorPair } from '../../constants/dataColors';
import type { Job } from '../../engine/records';
import { useTheme } from '../../hooks/useTheme';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { Dot } from '../ui/Dot';

interface JobChipsProps {
  jobs: readonly Job[];
  selectedJobId: string | null;
  onSelect: (jobId: string) => void;
  /** Adds an "All jobs" chip, which is selected while `selectedJobId` is null. */
  onSelectAll?: () => void;
}

export function JobChips({
  jobs,
  selectedJobId,
  onSelect,
  onSelectAll,
}: JobChipsProps): ReactElement {
  const { scheme } = useTheme();
  // Child 0 is the "All jobs" slot, whether or not it renders.
  const selectedChildIndex = jobs.findIndex(({ id }) => id === selectedJobId) + 1;
  return (
    <ChipScroller groupLabel="Job" initialIndex={selectedChildIndex}>
      {onSelectAll && (
        <Chip
          role="radio"
          label="All jobs"
          isSelected={selectedJobId === null}
          onPress={onSelectAll}
        />
      )}
      {jobs.map((job) => (
        <Chip
          key={job.id}
          role="radio"
          label={job.name}
          leading={<Dot color={getJobColorPair(job.color, scheme).solid} />}
          isSelected={job.id === selectedJobId}
          onPress={() => onSelect(job.id)}
        />
      ))}
    </ChipScroller>
  );
}
