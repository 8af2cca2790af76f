import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Returns a digest that changes whenever one of `values` does. */
export function buildVersion(...values: SQLWrapper[]): SQL<string> {
  return sql`md5(row(${sql.join(values, sql`, `)})::text)`;
}
