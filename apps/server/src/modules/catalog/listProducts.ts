import type { ProductSort, ProductSummary } from '@pasyal/core/contracts/catalog';
import type { StoreCategory } from '@pasyal/core/contracts/enums';
import { idSchema, type Page, type PageRequest } from '@pasyal/core/contracts/fields';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { getOnlyRow } from '../../db/database';
import { createPage, decodeCursor } from '../../db/pagination';
import type { FilterName } from './listingFilters';
import { getListingQuery, type Listing } from './listingQueries';
import { serializeSummary } from './productSummaries';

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
  inStock?: boolean;
  search?: ListingSearch;
  sort: ProductSort;
}

const sortKeySchema = z.tuple([z.boolean(), z.int(), idSchema]);
type SortKey = z.infer<typeof sortKeySchema>;

function getSortKey({ summary: { product }, sortValue }: Listing): SortKey {
  return [product.storeState === 'open', sortValue, product.id];
}

function listFilterNames(request: ListingRequest): FilterName[] {
  const names: FilterName[] = [];
  if (request.search) names.push('search');
  else if (request.mallId) names.push('mall');
  if (request.storeId) names.push('store');
  if (request.category) names.push('category');
  if (request.section !== undefined) names.push('section');
  if (request.promoId) names.push('promo');
  if (request.sameDay) names.push('sameDay');
  if (request.onSale) names.push('onSale');
  if (request.inStock) names.push('inStock');
  if (request.openNow) names.push('open');
  return names;
}

/** Selects up to `limit + 1` listings. */
async function selectListings(
  { db, clock }: AppContext,
  request: ListingRequest,
  afterKey: SortKey | undefined,
  extraFilterNames: FilterName[] = [],
): Promise<Listing[]> {
  const { search, sort, limit } = request;
  const query = getListingQuery(db, {
    sort: search && sort === 'popular' ? 'relevant' : sort,
    filterNames: [...listFilterNames(request), ...extraFilterNames],
    hasCursor: afterKey !== undefined,
    rowCount: limit + 1,
  });
  const rows = await query.execute({
    localTime: getLocalTime(clock.now()),
    afterValue: afterKey?.[1],
    afterId: afterKey?.[2],
    ...request,
    ...search,
  });
  return getOnlyRow(rows).listings;
}

/** Reads open stores, then the others. No index can serve one query that sorts by store state. */
async function selectListingsOpenFirst(
  context: AppContext,
  request: ListingRequest,
  afterKey: SortKey | undefined,
): Promise<Listing[]> {
  const hasPassedOpenStores = afterKey?.[0] === false;
  if (hasPassedOpenStores) return selectListings(context, request, afterKey, ['notOpen']);

  const openListings = await selectListings(context, request, afterKey, ['open']);
  if (openListings.length > request.limit) return openListings;
  return [...openListings, ...(await selectListings(context, request, undefined, ['notOpen']))];
}

export async function listProducts(
  context: AppContext,
  request: ListingRequest,
): Promise<Page<ProductSummary>> {
  const { storeId, openNow, sort, cursor, limit } = request;
  const afterKey = decodeCursor(cursor, sortKeySchema);
  const sortsOpenFirst = sort === 'popular' && !openNow && storeId === undefined;
  const listings = sortsOpenFirst
    ? await selectListingsOpenFirst(context, request, afterKey)
    : await selectListings(context, request, afterKey);
  const { items, nextCursor } = createPage(listings, limit, getSortKey);
  return { items: items.map(listing => serializeSummary(listing.summary)), nextCursor };
}
