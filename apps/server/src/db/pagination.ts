import { idSchema, timestampSchema, type Page } from '@pasyal/core/contracts/fields';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../errors';

/** Returns the sort key that `createPage` encoded in `cursor`, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (error) {
    throw new ApiError('VALIDATION_FAILED', 'cursor is not a nextCursor of this list', undefined, {
      cause: error,
    });
  }
}

/** `rows` is the result of a query with `limit + 1`; the extra row shows that a next page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url'),
  };
}

const timeSortKeySchema = z.tuple([timestampSchema, idSchema]);

/** Matches the rows after `cursor` in a list sorted by `timeColumn` and `idColumn`, both descending. */
export function matchOlderThanCursor(
  cursor: string | undefined,
  timeColumn: SQLWrapper,
  idColumn: SQLWrapper,
): SQL | undefined {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  return sortKey && sql`(${timeColumn}, ${idColumn}) < (${new Date(sortKey[0])}, ${sortKey[1]})`;
}

/** Matches the rows after `cursor` in a list sorted by `timeColumn` and `idColumn`, both ascending. */
export function matchLaterThanCursor(
  cursor: string | undefined,
  timeColumn: SQLWrapper,
  idColumn: SQLWrapper,
): SQL | undefined {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  return sortKey && sql`(${timeColumn}, ${idColumn}) > (${new Date(sortKey[0])}, ${sortKey[1]})`;
}
