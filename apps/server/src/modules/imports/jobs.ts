import {
  IMPORT_RETENTION_DAYS,
  RUNNING_IMPORT_STATUSES,
} from '@pasyal/core/contracts/admin/imports';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, inArray, lt, ne } from 'drizzle-orm';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { AppContext } from '../../context';
import type { Database, Queryable } from '../../db/database';
import { imports } from '../../db/schema/imports';
import { enqueueJob, EVERY_HOUR, EVERY_MINUTE, type Job } from '../../jobs/Job';
import { IMPORT_PROCESS_PATH } from '../../paths';

export const PROCESS_IMPORTS_JOB = 'processImports';

const MAX_HEAP_MB = 1_024;

/** A committed import comes first, because a check must not read its records half updated. */
export async function findRunningImportId(db: Queryable): Promise<string | undefined> {
  const [row] = await db
    .select({ id: imports.id })
    .from(imports)
    .where(inArray(imports.status, RUNNING_IMPORT_STATUSES))
    .orderBy(desc(eq(imports.status, 'finishing')), imports.createdAt)
    .limit(1);
  return row?.id;
}

/** Returns false, without running `callback`, if any server process holds the lock. */
async function tryWithImportLock(db: Database, callback: () => Promise<void>): Promise<boolean> {
  const client = await db.$client.connect();
  try {
    const { rowCount } = await client.query(
      "select where pg_try_advisory_lock(hashtext('imports'))",
    );
    if (rowCount === 0) return false;
    await callback();
    await client.query("select pg_advisory_unlock(hashtext('imports'))");
    return true;
  } finally {
    // Closing the connection releases the lock after an error too.
    client.release(true);
  }
}

/** A child process keeps parsing off this event loop, and returns its memory when it exits. */
async function runImportProcess({ db, clock }: AppContext, importId: string): Promise<void> {
  const child = fork(IMPORT_PROCESS_PATH, {
    execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MB}`],
    env: {
      ...process.env,
      DATABASE_URL: db.$client.options.connectionString,
      IMPORT_ID: importId,
      IMPORT_TIME: clock.now().toISOString(),
    },
  });
  await once(child, 'exit');
  const { exitCode, signalCode } = child;
  if (exitCode === 0) return;

  // After a shutdown, and after a failure that follows the commit, the job's next run continues.
  if (signalCode !== 'SIGTERM' && signalCode !== 'SIGINT') {
    await db
      .update(imports)
      .set({ status: 'failed' })
      .where(and(eq(imports.id, importId), inArray(imports.status, ['checking', 'applying'])));
  }
  throw new Error(`process of importId ${importId} ended with ${signalCode ?? exitCode}`);
}

/** Processes one import per run, so that a shutdown waits for one at most. */
async function processImports(context: AppContext): Promise<void> {
  const { db } = context;
  const processNextImport = async (): Promise<void> => {
    const importId = await findRunningImportId(db);
    if (importId) await runImportProcess(context, importId);
  };
  if (!(await findRunningImportId(db))) return;
  if (!(await tryWithImportLock(db, processNextImport))) return;
  // Querying again after the unlock finds an import whose own job could not get the lock.
  if (await findRunningImportId(db)) await enqueueJob(db, PROCESS_IMPORTS_JOB);
}

/** Files and previews can hold cardholders' details. The audit log keeps the lasting record. */
async function deleteOldImports({ db }: AppContext, now: Date): Promise<void> {
  await db
    .delete(imports)
    .where(
      and(
        lt(imports.createdAt, subDays(now, IMPORT_RETENTION_DAYS)),
        ne(imports.status, 'finishing'),
      ),
    );
}

export const importJobs: Job[] = [
  { name: PROCESS_IMPORTS_JOB, schedule: EVERY_MINUTE, run: processImports },
  { name: 'deleteOldImports', schedule: EVERY_HOUR, run: deleteOldImports },
];
