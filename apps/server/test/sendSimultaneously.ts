import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import { runTransaction } from '../src/db/database';
import { getTestContext } from './testServer';

async function countBlockedQueries() {
  const { rowCount } = await getTestContext().db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Blocks writes to `table` until every request waits for a lock, so that they always overlap. */
export async function sendSimultaneously(table, requests) {
  const { responses } = await runTransaction(getTestContext().db, async tx => {
    await tx.execute(sql`lock table ${table} in exclusive mode`);
    const responses = Promise.all(requests);
    await vi.waitUntil(async () => (await countBlockedQueries()) === requests.length, 30_000);
    return { responses };
  });
  return responses;
}
