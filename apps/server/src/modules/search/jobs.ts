import type { Job } from '../../jobs/Job';

export const searchJobs: Job[] = [];
