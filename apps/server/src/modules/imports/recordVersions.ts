import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../db/database';

/** A record has changed since the preview, so the import would not do what the admin confirmed. */
export class OutdatedPlanError extends Error {}

/** Locks each of `records` that has a version, and throws unless all still have that version. */
export async function lockVersions(
  tx: Transaction,
  table: PgTable & { id: PgColumn },
  currentVersion: SQL<string>,
  records: { id: string; version: string | null }[],
): Promise<void> {
  const versionsById = new Map(
    records.filter(record => record.version !== null).map(({ id, version }) => [id, version]),
  );
  const hasId = sql`${table.id} = any(${sql.param([...versionsById.keys()])})`;
  await tx.select({ id: table.id }).from(table).where(hasId).orderBy(table.id).for('no key update');
  // A second statement sees the child rows that were committed while the first waited for a lock.
  const rows = await tx
    .select({ id: sql<string>`${table.id}`, version: currentVersion })
    .from(table)
    .where(hasId);
  const unchangedCount = rows.filter(row => row.version === versionsById.get(row.id)).length;
  if (unchangedCount < versionsById.size)
    throw new OutdatedPlanError(`a row of ${getTableName(table)} has changed`);
}

/** Prevents archiving the rows that new records refer to, and throws if one is archived already. */
export async function lockReferences(
  tx: Transaction,
  table: PgTable & { id: PgColumn; archivedAt: PgColumn },
  ids: string[],
): Promise<void> {
  const distinctIds = [...new Set(ids)];
  const rows = await tx
    .select({ id: table.id })
    .from(table)
    .where(sql`${table.id} = any(${sql.param(distinctIds)}) and ${table.archivedAt} is null`)
    .for('share');
  if (rows.length < distinctIds.length)
    throw new OutdatedPlanError(`a row of ${getTableName(table)} was deleted`);
}
