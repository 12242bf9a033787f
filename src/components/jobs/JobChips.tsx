import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { getJobColorPair } from '../../constants/dataColors';
import type { Job } from '../../engine/records';
import { useTheme } from '../../hooks/useTheme';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { Dot } from '../ui/Dot';

/** At the default text size. It keeps one long name from hiding the other jobs. */
const MAX_NAME_WIDTH = 150;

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
  const { fontScale } = useWindowDimensions();
  // Child 0 is the "All jobs" slot, whether or not it renders.
  const selectedChildIndex = jobs.findIndex(({ id }) => id === selectedJobId) + 1;
  return (
    <ChipScroller groupLabel="Job" selectedIndex={selectedChildIndex}>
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
          maxLabelWidth={MAX_NAME_WIDTH * fontScale}
          leading={<Dot color={getJobColorPair(job.color, scheme).solid} />}
          isSelected={job.id === selectedJobId}
          onPress={() => onSelect(job.id)}
        />
      ))}
    </ChipScroller>
  );
}
