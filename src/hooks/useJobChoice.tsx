import { useDialogs } from './useDialogs';
import { JobAvatar } from '../components/jobs/JobAvatar';
import type { Job } from '../engine/records';

type ChooseByJob = <Item extends { job: Job; description?: string }>(
  title: string,
  items: readonly Item[]
) => Promise<Item | null>;

/** Returns a function that asks which job's item the user means. A single item needs no question. */
export function useJobChoice(): ChooseByJob {
  const { requestChoice } = useDialogs();
  return async (title, items) => {
    if (items.length === 1) return items[0];
    const options = items.map(({ job, description }, index) => ({
      value: index,
      label: job.name,
      description,
      leading: <JobAvatar job={job} size={30} />,
    }));
    const index = await requestChoice({ title, options });
    return index === null ? null : items[index];
  };
}
