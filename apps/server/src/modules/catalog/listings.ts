import type { ProductSort } from '@pasyal/core/contracts/catalog';
import type { StoreCategory } from '@pasyal/core/contracts/enums';
import { idSchema, type Page, type PageRequest } from '@pasyal/core/contracts/fields';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, asc, desc, eq, gt, lt, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../db/pagination';
import { stores } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { isStoreOpen, matchIfSet, matchPromoBrands } from './conditions';

/** Exceeds any `popularity`, which is a 32-bit integer. */
const NAME_MATCH_SCORE = 2 ** 32;

/** Two `tsquery` strings: one that selects listings, and one for the subset that sorts first. */
export interface ListingSearch {
  anyFieldQuery: string;
  nameQuery: string;
}

export interface ListingRequest extends PageRequest {
  mallId?: string;
  storeId?: string;
  category?: StoreCategory;
  section?: string;
  promoId?: string;
  openNow?: boolean;
  sameDay?: boolean;
  onSale?: boolean;
  search?: ListingSearch;
  sort: ProductSort;
}

interface Listing {
  productId: string;
  isOpen: boolean;
  sortValue: number;
}

type ListingQuery = (db: Queryable) => {
  execute: (values: Record<string, unknown>) => Promise<Listing[]>;
};

const sortKeySchema = z.tuple([z.boolean(), z.int(), idSchema]);
type SortKey = z.infer<typeof sortKeySchema>;

// A search query already selects one mall's listings through its lexeme prefix. Filtering their
// mall_id as well would make the planner read that mall's whole range of a second index.
const mallColumn = sql`case when ${sql.placeholder('anyFieldQuery')}::text is null
  then ${listings.mallId} else ${stores.mallId} end`;

function defineListingQuery(
  name: string,
  sortValue: SQLWrapper,
  direction: 'asc' | 'desc',
): ListingQuery {
  const [sortBy, isAfter] = direction === 'asc' ? [asc, gt] : [desc, lt];
  return definePreparedQuery(db =>
    db
      .select({
        productId: listings.productId,
        isOpen: isStoreOpen,
        sortValue: sql<number>`${sortValue}`,
      })
      .from(listings)
      .innerJoin(stores, eq(stores.id, listings.storeId))
      .where(
        and(
          matchIfSet('mallId', mallId => eq(mallColumn, mallId)),
          matchIfSet('storeId', storeId => eq(listings.storeId, storeId)),
          matchIfSet('category', category => eq(listings.category, category)),
          matchIfSet('section', section => eq(listings.section, section)),
          matchIfSet('promoId', matchPromoBrands),
          matchIfSet('sameDay', sameDay => eq(listings.sameDayEligible, sameDay)),
          matchIfSet('onSale', onSale => eq(listings.onSale, onSale)),
          matchIfSet('isOpen', isOpen => eq(isStoreOpen, isOpen)),
          matchIfSet('anyFieldQuery', query => sql`${listings.searchVector} @@ ${query}::tsquery`),
          matchIfSet('afterId', afterId =>
            isAfter(
              sql`(${sortValue}, ${listings.productId})`,
              sql`(${sql.placeholder('afterValue')}::bigint, ${afterId})`,
            ),
          ),
        ),
      )
      .orderBy(sortBy(sortValue), sortBy(listings.productId))
      .limit(sql.placeholder('limit'))
      .prepare(`select_listings_by_${name}`),
  );
}

const relevance = sql`(${listings.popularity} + ${NAME_MATCH_SCORE}::bigint
  * (${listings.searchVector} @@ ${sql.placeholder('nameQuery')}::tsquery)::integer)`;

const LISTING_QUERIES = {
  popular: defineListingQuery('popularity', listings.popularity, 'desc'),
  relevant: defineListingQuery('relevance', relevance, 'desc'),
  priceAsc: defineListingQuery('lowest_price', listings.lowestPriceCentavos, 'asc'),
  priceDesc: defineListingQuery('highest_price', listings.lowestPriceCentavos, 'desc'),
};

/** Selects up to `limit + 1` listings, of stores in any state when `isOpen` is undefined. */
function selectListings(
  { db, clock }: AppContext,
  {
    mallId,
    storeId,
    category,
    section,
    promoId,
    sameDay,
    onSale,
    search,
    sort,
    limit,
  }: ListingRequest,
  isOpen: boolean | undefined,
  afterKey: SortKey | undefined,
): Promise<Listing[]> {
  const query = LISTING_QUERIES[search && sort === 'popular' ? 'relevant' : sort];
  return query(db).execute({
    mallId,
    storeId,
    category,
    section,
    promoId,
    isOpen,
    sameDay: sameDay ? true : undefined,
    onSale: onSale ? true : undefined,
    anyFieldQuery: search?.anyFieldQuery,
    nameQuery: search?.nameQuery,
    localTime: getLocalTime(clock.now()),
    afterValue: afterKey?.[1],
    afterId: afterKey?.[2],
    limit: limit + 1,
  });
}

/** Reads open stores, then the others. No index can serve one query that sorts by store state. */
async function selectListingsOpenFirst(
  context: AppContext,
  request: ListingRequest,
  afterKey: SortKey | undefined,
): Promise<Listing[]> {
  const hasPassedOpenStores = afterKey?.[0] === false;
  if (hasPassedOpenStores) return selectListings(context, request, false, afterKey);

  const openListings = await selectListings(context, request, true, afterKey);
  if (openListings.length > request.limit) return openListings;
  return [...openListings, ...(await selectListings(context, request, false, undefined))];
}

export async function findListings(
  context: AppContext,
  request: ListingRequest,
): Promise<Page<Listing>> {
  const { storeId, openNow, sort, cursor, limit } = request;
  const afterKey = decodeCursor(cursor, sortKeySchema);
  const sortsOpenFirst = sort === 'popular' && !openNow && storeId === undefined;
  const rows = sortsOpenFirst
    ? await selectListingsOpenFirst(context, request, afterKey)
    : await selectListings(context, request, openNow ? true : undefined, afterKey);
  return createPage(rows, limit, row => [row.isOpen, row.sortValue, row.productId]);
}
