import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../errors';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** Builds subqueries, which need no connection. */
export const queryBuilder = new QueryBuilder(DRIZZLE_CONFIG);

export type Database = NodePgDatabase & { $client: pg.Pool };
/** One connection with an open transaction. See `runTransaction`. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
/** Either of the two, for queries that run inside or outside a transaction. */
export type Queryable = NodePgDatabase;

// Counts, sums and amounts in centavos are all far below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without TCP keep-alive, a LISTEN connection never detects a host that is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Throws a StartupError that names the address, without its credentials, if it is unreachable. */
export async function connectDatabase(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
): Promise<Database> {
  const pool = createPool(databaseUrl, poolSize, logger);
  try {
    await pool.query('select 1');
  } catch (error) {
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
  return drizzle(pool, DRIZZLE_CONFIG);
}

// `db.transaction` creates a new Drizzle object each time, so prepared queries would be rebuilt in
// every transaction. One object per connection keeps them.
const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();

/**
 * Commits if `callback` resolves and rolls back if it throws. `callback` must query through `tx`
 * only: waiting for a second connection can exhaust the pool.
 */
export async function runTransaction<Result>(
  db: Database,
  callback: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = transactionsByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
  transactionsByClient.set(client, tx);
  try {
    await client.query('begin');
    const result = await callback(tx);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error removes the connection from the pool.
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Builds a prepared query once per Database or Transaction. Building costs more than executing. */
export function definePreparedQuery<Query>(
  buildQuery: (db: Queryable) => Query,
): (db: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return db => {
    const query = queries.get(db) ?? buildQuery(db);
    queries.set(db, query);
    return query;
  };
}

/** Returns the row of a statement that always yields one, such as `insert ... returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}

/** Returns PostgreSQL's own error, with `code` and `constraint`, from a failed Drizzle query. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
