import type { Dependent } from '@pasyal/core/contracts/errors/adminRecords';
import { and, eq, getTableName, isNull, sql, type SQL } from 'drizzle-orm';
import type { LockStrength, PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { getOnlyRow, type Transaction } from '../../db/database';
import { ApiError, requireFound } from '../../errors';
import { getChanges } from '../audit/changes';
import { createFieldError, type RecordChange } from './runAuditedChange';

/** The functions in this file treat an archived row as one that does not exist. */
type ArchivableTable = PgTable & { archivedAt?: PgColumn };
type RecordTable = ArchivableTable & { id: PgColumn };

function isNotArchived(table: ArchivableTable): SQL | undefined {
  return table.archivedAt && isNull(table.archivedAt);
}

async function findLockedRow<Table extends RecordTable>(
  tx: Transaction,
  table: Table,
  id: string,
  strength: LockStrength,
): Promise<Table['$inferSelect'] | undefined> {
  const [row] = await tx
    .select()
    .from<PgTable>(table)
    .where(and(eq(table.id, id), isNotArchived(table)))
    .for(strength);
  return row;
}

/**
 * Locks the row that is about to change, and returns it. Throws NOT_FOUND. The strength `update`
 * also blocks new foreign key references to it.
 */
export async function lockRow<Table extends RecordTable>(
  tx: Transaction,
  table: Table,
  id: string,
  strength: LockStrength = 'no key update',
): Promise<Table['$inferSelect']> {
  const row = await findLockedRow(tx, table, id, strength);
  return requireFound(row, `id ${id} in ${getTableName(table)}`);
}

/** Returns the row that the request's `field` refers to, and prevents its concurrent deletion. */
export async function lockReference<Table extends RecordTable>(
  tx: Transaction,
  table: Table,
  id: string,
  field: string,
): Promise<Table['$inferSelect']> {
  const row = await findLockedRow(tx, table, id, 'share');
  if (!row) throw createFieldError(field, 'This was deleted. Choose another');
  return row;
}

/** Throws RECORD_IN_USE if a row of `table` meets all `conditions`. */
export async function requireNoDependent(
  tx: Transaction,
  dependent: Dependent,
  table: ArchivableTable,
  ...conditions: SQL[]
): Promise<void> {
  const rowCount = await tx.$count(table, and(...conditions, isNotArchived(table)));
  if (rowCount > 0)
    throw new ApiError('RECORD_IN_USE', `record has ${rowCount} ${dependent}`, { dependent });
}

export async function insertRecord<Table extends RecordTable>(
  tx: Transaction,
  table: Table,
  values: Table['$inferInsert'],
): Promise<RecordChange> {
  const rows = await tx
    .insert(table)
    .values(values)
    .returning({ id: sql<string>`${table.id}` });
  return { action: 'create', recordId: getOnlyRow(rows).id, changes: getChanges({}, values) };
}

/** `row` is the result of `lockRow`. Columns that `values` omits keep their current values. */
export async function updateRecord<Table extends RecordTable>(
  tx: Transaction,
  table: Table,
  row: { id: string },
  values: Partial<Table['$inferInsert']>,
): Promise<RecordChange> {
  await tx.update<PgTable>(table).set(values).where(eq(table.id, row.id));
  return { action: 'update', recordId: row.id, changes: getChanges(row, values) };
}

export async function deleteRecord(
  tx: Transaction,
  table: RecordTable,
  id: string,
): Promise<RecordChange> {
  await tx.delete(table).where(eq(table.id, id));
  return { action: 'delete', recordId: id, changes: {} };
}

/** For a row that large tables can refer to: a deletion would scan them for references. */
export async function archiveRecord(
  tx: Transaction,
  table: RecordTable & { archivedAt: PgColumn },
  id: string,
  now: Date,
): Promise<RecordChange> {
  await tx.update(table).set({ archivedAt: now }).where(eq(table.id, id));
  return { action: 'archive', recordId: id, changes: {} };
}
