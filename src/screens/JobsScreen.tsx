import type { ReactElement } from 'react';

import { ActiveJobCard } from '../components/jobs/ActiveJobCard';
import { JobRow } from '../components/jobs/JobRow';
import { Button } from '../components/ui/Button';
import { ListCard } from '../components/ui/Card';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { Icon } from '../components/ui/Icon';
import { PaycheckIllustration } from '../components/ui/PaycheckIllustration';
import { SectionLabel } from '../components/ui/SectionLabel';
import { TabScreen } from '../components/ui/TabScreen';
import { getJobTerms } from '../engine/jobs';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useAppStore';
import { summarizeJobPay } from '../lib/termsFormat';
import { selectActiveJobs, selectJobs, selectToday } from '../store/selectors/records';

export function JobsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const jobs = useAppSelector(selectJobs);
  const activeJobs = useAppSelector(selectActiveJobs);
  const archivedJobs = jobs.filter((job) => job.archived);

  function openJobEditor(jobId?: string): void {
    navigation.navigate('JobEditor', jobId ? { jobId } : undefined);
  }

  return (
    <TabScreen
      title="Jobs"
      action={
        <Chip
          label="Add job"
          leading={<Icon name="plus" size={20} color="primary" />}
          onPress={openJobEditor}
        />
      }
    >
      {jobs.length === 0 && (
        <EmptyState
          image={<PaycheckIllustration icon="briefcase-outline" />}
          title="No jobs yet"
          message="Add each job with its own rate and payday, and see them all in one place."
        >
          <Button label="Add your first job" onPress={openJobEditor} />
        </EmptyState>
      )}
      {activeJobs.length > 0 && <SectionLabel>Active</SectionLabel>}
      {activeJobs.map((job) => (
        <ActiveJobCard key={job.id} job={job} today={today} onPress={() => openJobEditor(job.id)} />
      ))}
      {archivedJobs.length > 0 && (
        <>
          <SectionLabel>Archived</SectionLabel>
          <ListCard>
            {archivedJobs.map((job) => (
              <JobRow
                key={job.id}
                job={job}
                title={job.name}
                subtitle={summarizeJobPay(getJobTerms(job, today))}
                onPress={() => openJobEditor(job.id)}
              />
            ))}
          </ListCard>
        </>
      )}
    </TabScreen>
  );
}
