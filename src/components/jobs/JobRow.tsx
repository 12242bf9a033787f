import type { ReactElement } from 'react';

import { JobSummary, type JobSummaryProps } from './JobSummary';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

interface JobRowProps extends JobSummaryProps {
  onPress: () => void;
}

export function JobRow({ onPress, ...summary }: JobRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const { job, title, subtitle, amount, caption } = summary;
  const visibleText = [title, subtitle, amount, caption].filter(Boolean).join(', ');
  const showsJobName = title === job.name || subtitle.startsWith(job.name);
  return (
    <Touchable
      aria-label={showsJobName ? visibleText : `${job.name}, ${visibleText}`}
      onPress={onPress}
      style={layoutStyles.listRow}
    >
      <JobSummary {...summary} />
      {!(isNarrow && amount) && <Icon name="chevron-right" size={20} />}
    </Touchable>
  );
}
