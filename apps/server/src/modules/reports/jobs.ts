import type { Job } from '../../jobs/Job';

export const reportJobs: Job[] = [];
