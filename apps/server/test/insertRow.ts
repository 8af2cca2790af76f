import type { PgTable } from 'drizzle-orm/pg-core';
import { getOnlyRow } from '../src/db/database';
import { getTestContext } from './testServer';

let sequenceNumber = 0;

/** Returns a number that no other row of this process uses, for unique columns. */
export function getNextSequenceNumber() {
  return ++sequenceNumber;
}

export async function insertRow<Table extends PgTable>(
  table: Table,
  values: Table['$inferInsert'],
) {
  const rows = await getTestContext().db.insert(table).values(values).returning();
  return getOnlyRow(rows as Table['$inferSelect'][]);
}
