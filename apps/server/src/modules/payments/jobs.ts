import { EVERY_MINUTE, type Job } from '../../jobs/Job';
import { SEND_REFUNDS_JOB_NAME } from './queueRefund';
import { sendDueRefunds } from './sendRefunds';

export const paymentJobs: Job[] = [
  { name: SEND_REFUNDS_JOB_NAME, schedule: EVERY_MINUTE, run: sendDueRefunds },
];
