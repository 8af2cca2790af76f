import type { Job } from '../../jobs/Job';

export const privacyJobs: Job[] = [];
