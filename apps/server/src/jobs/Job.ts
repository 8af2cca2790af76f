import { sql } from 'drizzle-orm';
import type { AppContext } from '../context';
import type { Queryable } from '../db/database';

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

/**
 * A job finds its due work in the tables, so a missed run loses nothing. `run` must be safe to
 * repeat and to execute in two processes at once.
 */
export interface Job {
  name: string;
  /** A cron pattern in UTC. */
  schedule: string;
  run: (context: AppContext, now: Date) => Promise<void>;
}

/** Runs the job named `jobName` ahead of its schedule, once the surrounding transaction commits. */
export async function enqueueJob(db: Queryable, jobName: string): Promise<void> {
  await db.execute(sql`select from graphile_worker.add_job(${jobName}, max_attempts => 3)`);
}
