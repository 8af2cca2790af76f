import { idSchema, timestampSchema } from '@pasyal/core/contracts/fields';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor } from './pagination';

// ISO 8601 allows years and offsets that PostgreSQL rejects.
const instantSchema = z.coerce
  .date<string>()
  .min(new Date('0001-01-01'))
  .max(new Date('9999-12-31'));
const sortKeySchema = z.tuple([timestampSchema.pipe(instantSchema), idSchema]);

/** Returns the condition for the rows after `cursor` in a list sorted by a timestamp and an ID. */
export function buildTimeCursorFilter(
  cursor: string | undefined,
  [timeColumn, idColumn]: [Column, Column],
  direction: 'ascending' | 'descending',
): SQL | undefined {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  if (!sortKey) return undefined;
  const [instant, id] = sortKey;
  const operator = direction === 'ascending' ? sql`>` : sql`<`;
  return sql`(${timeColumn}, ${idColumn}) ${operator} (${instant.toISOString()}, ${id})`;
}
