import { is, isSQLWrapper, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgTimestamp, type PgSelectBuilder } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { queryBuilder } from './database';

// JSON lets one query return several lists. Node also parses it faster than the same data as rows.

/** The keys become part of the SQL text, so they must never come from a request. */
interface JsonFields {
  [key: string]: SQLWrapper | JsonFields;
}

type JsonValue<Value> = Value extends Date
  ? string
  : { [Key in keyof Value]: JsonValue<Value[Key]> };

/** The selected values of `Fields`, with each timestamp in the form of `Date.toISOString`. */
export type JsonObject<Fields> = JsonValue<SelectResultFields<Fields>>;

function buildJsonValue(field: SQLWrapper | JsonFields): SQLWrapper {
  if (is(field, PgTimestamp))
    return sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return isSQLWrapper(field) ? field : buildJsonObject(field);
}

export function buildJsonObject<Fields extends JsonFields>(
  fields: Fields,
): SQL<JsonObject<Fields>> {
  const pairs = Object.entries(fields).map(
    ([key, field]) => sql`${sql.raw(`'${key}'`)}, ${buildJsonValue(field)}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Starts a subquery for `buildJsonArray`. */
export function selectJson<Fields extends JsonFields>(
  fields: Fields,
): PgSelectBuilder<{ item: SQL<JsonObject<Fields>> }, 'qb'> {
  return queryBuilder.select({ item: buildJsonObject(fields) });
}

/**
 * Returns the `item` of each row of `query` as one value, for another query's selection. The
 * constants of `query` become SQL text, so values from a request must be placeholders.
 */
export function buildJsonArray<Item>(
  query: SQLWrapper & { _: { result: { item: Item }[] } },
): SQL<Item[]> {
  // With a parameter as its limit, PostgreSQL would plan each execution anew.
  return sql`to_json(array(${query.getSQL().inlineParams()}))`;
}
