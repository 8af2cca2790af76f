import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database';
import type { ListingSearch } from '../catalog/listProducts';

const MAX_WORD_COUNT = 8;
/** Must equal the prefix length in the SQL function `build_listing_vector`. */
export const MALL_PREFIX_LENGTH = 8;

interface ParsedQuery {
  /** Letters and digits only, so they need no quoting in a `tsquery`. */
  words: string[];
  isCorrected: boolean;
}

const selectQueryWords = definePreparedQuery(db =>
  db
    .select({ typed: sql<string>`word`, corrected: sql<string>`correct_search_word(word)` })
    .from(
      sql`unnest((split_search_words(${sql.placeholder('query')}))[1:${MAX_WORD_COUNT}]) as word`,
    )
    .prepare('select_query_words'),
);

/** Splits `query` with the function that indexes the catalog, and corrects misspelled words. */
export async function parseQuery(db: Queryable, query: string): Promise<ParsedQuery> {
  const rows = await selectQueryWords(db).execute({ query });
  return {
    words: rows.map(row => row.corrected),
    isCorrected: rows.some(row => row.corrected !== row.typed),
  };
}

/** Returns a `tsquery` that requires each of `words` as a prefix, in any order. */
export function buildPrefixQuery(words: string[], weight = ''): string {
  return words.map(word => `${word}:*${weight}`).join(' & ');
}

export function buildListingSearch(mallId: string, words: string[]): ListingSearch {
  const mallPrefix = mallId.slice(0, MALL_PREFIX_LENGTH).toLowerCase();
  const lexemes = words.map(word => mallPrefix + word);
  return { anyFieldQuery: buildPrefixQuery(lexemes), nameQuery: buildPrefixQuery(lexemes, 'A') };
}
