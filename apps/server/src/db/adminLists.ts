import { MAX_PAGE_NUMBER, type List, type ListRequest } from '@pasyal/core/contracts/admin/lists';
import {
  and,
  asc,
  desc,
  eq,
  isNotNull,
  isNull,
  sql,
  type Column,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

/** A Drizzle select that has its conditions, and can be awaited or passed to `selectList`. */
export interface RowQuery<Row> extends PromiseLike<Row[]> {
  orderBy(
    ...keys: SQL[]
  ): PromiseLike<Row[]> & { limit(count: number): { offset(count: number): PromiseLike<Row[]> } };
}

/** Returns the requested page of `query`. The last of `sortKeys` must be unique, such as the ID. */
export async function selectList<Row>(
  query: RowQuery<Row>,
  { page, perPage, order }: ListRequest,
  sortKeys: SQLWrapper[],
): Promise<List<Row>> {
  const rows = await query
    .orderBy(...sortKeys.map(order === 'ASC' ? asc : desc))
    .limit(perPage + 1)
    .offset((page - 1) * perPage);
  return {
    items: rows.slice(0, perPage),
    hasNextPage: rows.length > perPage && page < MAX_PAGE_NUMBER,
  };
}

/** Returns `column = value`, or no condition if the request omits that filter. */
export function matchFilter(column: Column, value: string | boolean | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** Matches rows by whether `column` has a value, unless the request omits that filter. */
export function matchPresence(column: Column, isPresent: boolean | undefined): SQL | undefined {
  if (isPresent === undefined) return undefined;
  return isPresent ? isNotNull(column) : isNull(column);
}

/** Matches each word of `q` as a word prefix. `column` needs a GIN index on this expression. */
export function matchIndexedWords(q: string, column: Column): SQL {
  // A subquery would hide the words from the planner, which chooses an index by their frequency.
  const query = sql`nullif(array_to_string(split_search_words(${q}), ':* & '), '') || ':*'`;
  return sql`array_to_tsvector(split_search_words(${column})) @@ (${query})::tsquery`;
}

/**
 * Returns the sort keys of a list that uses `matchIndexedWords`. In a search no index serves them,
 * or the planner would read rows in their order and split the text of each, which is far slower.
 */
export function getSearchSortKeys(q: string, columns: Column[]): SQLWrapper[] {
  return q === '' ? columns : columns.map(column => sql`coalesce(${column}, ${column})`);
}

/**
 * Matches rows in which `columns` contain every word of `q`, ignoring case and accents. It uses no
 * index, so it suits tables of up to some thousands of rows.
 */
export function matchWords(q: string, columns: SQLWrapper[]): SQL | undefined {
  const text = sql`lower(unaccent(concat_ws(' ', ${sql.join(columns, sql`, `)})))`;
  const words = q.split(/\s+/).filter(word => word !== '');
  return and(...words.map(word => sql`strpos(${text}, lower(unaccent(${word}))) > 0`));
}
