import { useState, type ReactNode } from 'react';

import { useAppSelector } from './useAppStore';
import { JobChips } from '../components/jobs/JobChips';
import { selectJobs } from '../store/selectors/records';

interface JobFilter {
  /** Null selects all jobs, as does the ID of a job that has since been deleted. */
  jobId: string | null;
  /** Renders nothing with fewer than two jobs. */
  filterChips: ReactNode;
}

export function useJobFilter(initialJobId: string | null = null): JobFilter {
  const jobs = useAppSelector(selectJobs);
  const [selectedJobId, setSelectedJobId] = useState(initialJobId);
  const jobId = jobs.some(({ id }) => id === selectedJobId) ? selectedJobId : null;
  const filterChips = jobs.length > 1 && (
    <JobChips
      jobs={jobs}
      selectedJobId={jobId}
      onSelect={setSelectedJobId}
      onSelectAll={() => setSelectedJobId(null)}
    />
  );
  return { jobId, filterChips };
}
