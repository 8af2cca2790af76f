import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Database } from './database';

/** Applies pending migrations. An advisory lock serializes processes that start at once. */
export async function migrateDatabase(db: Database, migrationsDirectory: string): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: db.$client });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
