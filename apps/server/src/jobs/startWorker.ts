import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import type { AppContext } from '../context';
import type { Job } from './Job';
import { jobs } from './schedule';

/** A failure is logged and not retried here: the job's next scheduled run finds the same work. */
async function runJob(context: AppContext, job: Job): Promise<void> {
  try {
    await job.run(context, context.clock.now());
  } catch (error) {
    context.logger.error({ error, job: job.name }, 'job failed');
  }
}

export function startWorker(context: AppContext): Promise<Runner> {
  return run({
    pgPool: context.db.$client,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) context.logger.warn(message);
    }),
    taskList: Object.fromEntries(jobs.map(job => [job.name, () => runJob(context, job)])),
    parsedCronItems: parseCronItems(jobs.map(job => ({ task: job.name, match: job.schedule }))),
  });
}
