import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PaycheckIllustration } from '../ui/PaycheckIllustration';

interface NoJobsStateProps {
  hasArchivedJobs: boolean;
  onAddJob: () => void;
}

export function NoJobsState({ hasArchivedJobs, onAddJob }: NoJobsStateProps): ReactElement {
  return (
    <EmptyState
      image={<PaycheckIllustration icon="briefcase-outline" />}
      title={hasArchivedJobs ? 'No active jobs' : 'See your next paycheck'}
      message={
        hasArchivedJobs
          ? 'Add a job, or restore an archived one from the Jobs tab.'
          : 'Add a job with its hourly rate, log a shift, and your take-home estimate appears here.'
      }
    >
      <Button label={hasArchivedJobs ? 'Add a job' : 'Add your first job'} onPress={onAddJob} />
    </EmptyState>
  );
}
