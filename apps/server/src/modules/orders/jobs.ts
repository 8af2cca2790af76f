import type { Job } from '../../jobs/Job';

export const orderJobs: Job[] = [];
