import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The keys become part of the SQL text, so they must never come from a request. */
type JsonFields = Record<string, SQLWrapper>;

export function buildJsonObject(fields: JsonFields): SQL {
  const pairs = Object.entries(fields).map(([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Aggregates `fields` of each row into a JSON array, which is empty without rows. */
export function aggregateJson(fields: JsonFields, sortKey: SQLWrapper): SQL {
  return sql`coalesce(json_agg(${buildJsonObject(fields)} order by ${sortKey}), '[]')`;
}
