import type { Job } from '../../jobs/Job';

export const paymentJobs: Job[] = [];
