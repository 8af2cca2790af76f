import { and, asc, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, queryBuilder, type Queryable } from '../../db/database';
import { buildJsonArray, selectJson } from '../../db/json';
import { createOpaquePlaceholder } from '../../db/placeholders';
import { stores } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { matchFilters, type FilterName } from './listingFilters';
import { describedSummaryJson, summaryJson, type SummaryRow } from './productSummaries';

/** Exceeds any `popularity`, which is a 32-bit integer. */
const NAME_MATCH_SCORE = 2 ** 32;
/** Bounds the memory of prepared statements, because callers choose the filters and the limit. */
const MAX_PREPARED_QUERY_COUNT = 64;

function matchSearchQuery(placeholderName: string): SQL {
  return sql`(${listings.searchVector} @@ ${createOpaquePlaceholder(placeholderName, 'tsquery')})`;
}

const relevance = sql`(${listings.popularity} + ${NAME_MATCH_SCORE} * ${matchSearchQuery('nameQuery')}::integer)`;

// Without `offset 0`, the planner can choose to read the search index once for each store.
const searchMatches = sql`(
  select * from ${listings} where ${matchSearchQuery('anyFieldQuery')} offset 0) as ${listings}`;

const SORTS = {
  popular: { sortValue: listings.popularity, sortBy: desc, isAfter: lt },
  relevant: { sortValue: relevance, sortBy: desc, isAfter: lt },
  priceAsc: { sortValue: listings.lowestPriceCentavos, sortBy: asc, isAfter: gt },
  priceDesc: { sortValue: listings.lowestPriceCentavos, sortBy: desc, isAfter: lt },
};

/** Everything that determines the SQL text of a query. */
interface QueryShape {
  sort: keyof typeof SORTS;
  filterNames: FilterName[];
  /** Starts after the placeholders `afterValue` and `afterId`. */
  hasCursor: boolean;
  rowCount: number;
}

export interface Listing {
  summary: SummaryRow;
  sortValue: number;
}

interface ListingQuery {
  execute(values: Record<string, unknown>): Promise<{ listings: Listing[] }[]>;
}

function buildListingsJson({ sort, filterNames, hasCursor, rowCount }: QueryShape): SQL<Listing[]> {
  const { sortValue, sortBy, isAfter } = SORTS[sort];
  const isAfterCursor = isAfter(
    sql`(${sortValue}, ${listings.productId})`,
    sql`(${createOpaquePlaceholder('afterValue', 'bigint')}, ${sql.placeholder('afterId')})`,
  );
  const rows = queryBuilder
    .select({
      summary: (filterNames.includes('store') ? describedSummaryJson : summaryJson).as('summary'),
      sortValue: sql<number>`${sortValue}`.as('sort_value'),
    })
    .from(filterNames.includes('search') ? searchMatches : listings)
    .innerJoin(stores, eq(stores.id, listings.storeId))
    .where(and(matchFilters(filterNames), hasCursor ? isAfterCursor : undefined))
    .orderBy(row => [sortBy(row.sortValue), sortBy(listings.productId)])
    .limit(rowCount)
    .as('listings');
  return buildJsonArray(
    selectJson({ summary: rows.summary, sortValue: rows.sortValue }).from(rows),
  );
}

const preparedQueries = new Map<string, (db: Queryable) => ListingQuery>();

/** An empty `name` selects PostgreSQL's unnamed statement, which it does not keep. */
function defineListingQuery(shape: QueryShape, name: string): (db: Queryable) => ListingQuery {
  return definePreparedQuery(db =>
    db
      .select({ listings: sql<Listing[]>`page` })
      .from(sql`${buildListingsJson(shape)} as page`)
      .prepare(name),
  );
}

/** Each shape has its own prepared statement, so that PostgreSQL can reuse its plan. */
export function getListingQuery(db: Queryable, shape: QueryShape): ListingQuery {
  const key = JSON.stringify(shape);
  if (!preparedQueries.has(key) && preparedQueries.size < MAX_PREPARED_QUERY_COUNT)
    preparedQueries.set(key, defineListingQuery(shape, `select_listings_${preparedQueries.size}`));

  const getQuery = preparedQueries.get(key) ?? defineListingQuery(shape, '');
  return getQuery(db);
}
