import type { AppContext } from '../src/context';
import { jobs } from '../src/jobs/schedule';

/** Runs each job once, in schedule order, at the context's current time. */
export async function runAllJobs(context: AppContext): Promise<void> {
  for (const job of jobs) await job.run(context, context.clock.now());
}
