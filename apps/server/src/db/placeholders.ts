import { sql, type Column, type SQL } from 'drizzle-orm';

/**
 * Returns a placeholder whose value the planner cannot see. PostgreSQL plans a prepared query anew
 * for each execution if its values change the estimates, which can cost more than the execution.
 */
export function createOpaquePlaceholder(name: string, sqlType: string): SQL {
  const type = sql.raw(sqlType);
  return sql`(select ${sql.placeholder(name)}::${type})::${type}`;
}

/** Matches `column` against the array of IDs in the placeholder `name`. */
export function matchAnyId(column: Column, name: string): SQL {
  return sql`${column} = any(${createOpaquePlaceholder(name, 'uuid[]')})`;
}
