import { sql, type SQL } from 'drizzle-orm';
import { connectDatabase, getDatabaseError } from '../src/db/database';
import { createLogger } from '../src/logger';

const DUPLICATE_DATABASE = '42P04';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/pasyal_dev';

/** Returns the URL of `databaseName` on the PostgreSQL server of DEV_DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeOnServer(statement: SQL): Promise<void> {
  const db = await connectDatabase(getDatabaseUrl('postgres'), 1, createLogger('silent'));
  try {
    await db.execute(statement);
  } finally {
    await db.$client.end();
  }
}

/** Does nothing if `databaseName` exists. */
export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  try {
    await executeOnServer(
      sql`create database ${sql.identifier(databaseName)} template ${sql.identifier(templateName)} encoding 'UTF8'`,
    );
  } catch (error) {
    if (getDatabaseError(error)?.code !== DUPLICATE_DATABASE) throw error;
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeOnServer(sql`drop database if exists ${sql.identifier(databaseName)} with (force)`);
}

/** Closes every connection to `databaseName`, and refuses new ones until `callback` settles. */
export async function runDuringOutage<Result>(
  databaseName: string,
  callback: () => PromiseLike<Result>,
): Promise<Result> {
  const database = sql.identifier(databaseName);
  await executeOnServer(sql`alter database ${database} allow_connections false`);
  try {
    await executeOnServer(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${databaseName}`,
    );
    return await callback();
  } finally {
    await executeOnServer(sql`alter database ${database} allow_connections true`);
  }
}
