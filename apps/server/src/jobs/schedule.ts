import { authJobs } from '../modules/auth/jobs';
import { importJobs } from '../modules/imports/jobs';
import { orderJobs } from '../modules/orders/jobs';
import { paymentCallbackJobs } from '../modules/paymentCallbacks/jobs';
import { paymentJobs } from '../modules/payments/jobs';
import { privacyJobs } from '../modules/privacy/jobs';
import { searchJobs } from '../modules/search/jobs';
import type { Job } from './Job';

export const jobs: Job[] = [
  ...paymentCallbackJobs,
  ...orderJobs,
  ...paymentJobs,
  ...searchJobs,
  ...importJobs,
  ...privacyJobs,
  ...authJobs,
];
