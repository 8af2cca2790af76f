import { EventEmitter, once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { runDuringOutage } from '../../dev/databases';
import { getLoggedErrors, getTestContext } from '../../test/testServer';
import { useTestServer } from '../../test/useTestServer';
import { enqueueJob } from './Job';
import { startWorker } from './startWorker';

useTestServer();

const ONCE_A_YEAR = '0 0 1 1 *';

/** Starts a worker whose job has emitted `start`, and waits for `continue` to run `lastStep`. */
async function startBlockedJob(lastStep = async () => {}) {
  const context = getTestContext();
  const jobEvents = new EventEmitter();
  const continuation = once(jobEvents, 'continue');
  async function run() {
    jobEvents.emit('start', 'testJob');
    await continuation;
    await lastStep();
  }
  const worker = startWorker(context, [{ name: 'testJob', schedule: ONCE_A_YEAR, run }]);
  onTestFinished(worker.stop);
  await Promise.all([once(jobEvents, 'start'), enqueueJob(context.db, 'testJob')]);
  return { worker, jobEvents };
}

it('runs jobs again after one has ended during a database outage', async () => {
  const { db, databaseName } = getTestContext();
  const { jobEvents } = await startBlockedJob();
  await runDuringOutage(databaseName, () => {
    jobEvents.emit('continue');
    return vi.waitUntil(() => getLoggedErrors().length > 0, 30_000);
  });
  const nextStart = once(jobEvents, 'start');

  await enqueueJob(db, 'testJob');

  expect(await nextStart).toEqual(['testJob']);
});

it('finishes the job in progress before it stops', async () => {
  const steps = [];
  const { worker, jobEvents } = await startBlockedJob(async () => {
    await getTestContext().db.$client.query('select pg_sleep(0.2)');
    steps.push('job finished');
  });

  const workerEnd = worker.stop().then(() => steps.push('worker stopped'));
  jobEvents.emit('continue');
  await workerEnd;

  expect(steps).toEqual(['job finished', 'worker stopped']);
});
