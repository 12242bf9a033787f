import { useState } from 'react';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';
import type { Job } from '../engine/records';
import { createBlankJob } from '../forms/jobForm';

/** Creates the job, and so its ID, once per mount, so that a double tap saves one record. */
export function useBlankJob(): Job {
  const store = useAppStore();
  const services = useServices();
  const [job] = useState(() => {
    const { data, runtime } = store.getState();
    return createBlankJob({
      id: services.generateId(),
      now: services.getTimestamp(),
      today: runtime.today,
      weekStart: data.settings.weekStart,
      stateCode: data.taxProfile.stateCode,
      existingJobs: data.jobs,
    });
  });
  return job;
}
