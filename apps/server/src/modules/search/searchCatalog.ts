import type { InputOf } from '@pasyal/core/contracts/endpoint';
import type { searchEndpoints, SearchResults } from '@pasyal/core/contracts/search';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { stores } from '../../db/schema/catalog';
import { listProducts } from '../catalog/listProducts';
import { buildListingSearch, parseQuery } from './searchQuery';
import { searchStores } from './searchStores';

type SearchRequest = InputOf<typeof searchEndpoints.searchCatalog>;

const NO_RESULTS: SearchResults = { items: [], nextCursor: null, stores: [], correctedQuery: null };

async function findMallId(
  db: Queryable,
  { mallId, storeId }: SearchRequest,
): Promise<string | undefined> {
  if (storeId === undefined) return mallId;
  const [store] = await db
    .select({ mallId: stores.mallId })
    .from(stores)
    .where(eq(stores.id, storeId));
  return store?.mallId;
}

export async function searchCatalog(
  context: AppContext,
  request: SearchRequest,
): Promise<SearchResults> {
  const mallId = await findMallId(context.db, request);
  if (mallId === undefined) return NO_RESULTS;
  const filters = { ...request, mallId };
  if (request.query === '') return { ...NO_RESULTS, ...(await listProducts(context, filters)) };

  const { words, isCorrected } = await parseQuery(context.db, request.query);
  if (words.length === 0) return NO_RESULTS;

  const includesStores = request.storeId === undefined && request.cursor === undefined;
  const [productPage, matchingStores] = await Promise.all([
    listProducts(context, { ...filters, search: buildListingSearch(mallId, words) }),
    includesStores ? searchStores(context, words, filters) : [],
  ]);
  return {
    ...productPage,
    stores: matchingStores,
    correctedQuery: isCorrected ? words.join(' ') : null,
  };
}
