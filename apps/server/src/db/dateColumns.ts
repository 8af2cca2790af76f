import { getLocalDate } from '@pasyal/core/rules/manilaTime';
import { sql, type Column, type SQL } from 'drizzle-orm';

type Formatted<C extends Column> = SQL<C['_']['notNull'] extends true ? string : string | null>;

/** Selects a timestamp column as an ISO 8601 string. */
export function formatTimestampColumn<C extends Column>(column: C): Formatted<C> {
  return sql`${column}`.mapWith((value: string) => new Date(value).toISOString());
}

/** Selects a timestamp column as its calendar date in Manila. */
export function formatLocalDateColumn<C extends Column>(column: C): Formatted<C> {
  return sql`${column}`.mapWith(getLocalDate);
}
