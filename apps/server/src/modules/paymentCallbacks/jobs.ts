import type { Job } from '../../jobs/Job';

export const paymentCallbackJobs: Job[] = [];
