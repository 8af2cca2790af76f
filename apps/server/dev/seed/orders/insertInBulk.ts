import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../../src/db/database';

/**
 * Sends `rows` as one JSON parameter, which for thousands of rows is many times faster than a
 * parameter per value. Every row must have the keys of the first.
 */
export async function insertInBulk<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow).map(key => ({ key, name: toSnakeCase(key) }));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(({ key, name }) => [name, row[key]])),
  );
  const columnList = sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  await tx.execute(sql`
    insert into ${table} (${columnList})
    select ${columnList} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`);
}
