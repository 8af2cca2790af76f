import { Logger, parseCronItems, run, type Runner } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { AppContext } from '../context';
import type { Job } from './Job';

const RESTART_DELAY_MS = 1_000;

/** A failure is logged and not retried here: the job's next scheduled run finds the same work. */
async function runJob(context: AppContext, job: Job): Promise<void> {
  try {
    await job.run(context, context.clock.now());
  } catch (error) {
    context.logger.error({ error, job: job.name }, 'job failed');
  }
}

function startRunner(context: AppContext, jobs: Job[]): Promise<Runner> {
  return run({
    pgPool: context.db.$client,
    concurrency: 3,
    noHandleSignals: true,
    // If a job ends while the database is unavailable, the batched write of its result stops the
    // runner. The unbatched write is an unhandled rejection, which would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) context.logger.warn(message);
    }),
    taskList: Object.fromEntries(jobs.map(job => [job.name, () => runJob(context, job)])),
    parsedCronItems: parseCronItems(jobs.map(job => ({ task: job.name, match: job.schedule }))),
  });
}

/** Runs `jobs` until `stop`, which waits for those in progress. Restarts a runner that has stopped. */
export function startWorker(context: AppContext, jobs: Job[]): { stop: () => Promise<void> } {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        const runner = await startRunner(context, jobs);
        await Promise.race([runner.promise, stopRequest]);
        if (stopController.signal.aborted) return await runner.stop().finally(() => runner.promise);
      } catch (error) {
        context.logger.error({ error }, 'job runner failed');
      }
      await setTimeout(RESTART_DELAY_MS);
    }
  }

  const workerEnd = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return workerEnd;
    },
  };
}
