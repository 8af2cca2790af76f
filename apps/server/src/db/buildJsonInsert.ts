import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Returns an `insert … select` of the rows in the placeholder `name`, a JSON array. Its text is the
 * same for any number of rows, so it can be prepared. A missing field is null, not the default.
 */
export function buildJsonInsert(table: PgTable, name: string): SQL {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([field]) => toSnakeCase(field));
  const fieldTypes = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  return sql`insert into ${table} (${sql.raw(columnNames.join(', '))})
    select * from json_to_recordset(${sql.placeholder(name)}) as (${sql.raw(fieldTypes.join(', '))})`;
}
