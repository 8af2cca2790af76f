import { sql, type Column, type SQL } from 'drizzle-orm';

/**
 * Matches `column` against the array of IDs in the placeholder `name`. The subquery hides the
 * array's length, which would make PostgreSQL plan each execution of a prepared query anew.
 */
export function matchAnyId(column: Column, name: string): SQL {
  return sql`${column} = any((select ${sql.placeholder(name)}::uuid[])::uuid[])`;
}
