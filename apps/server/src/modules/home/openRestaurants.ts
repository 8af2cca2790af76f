import { and, desc, eq, sql } from 'drizzle-orm';
import { queryBuilder } from '../../db/database';
import { buildJsonArray, selectJson } from '../../db/json';
import { brands, stores } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { isStoreOpen } from '../catalog/conditions';
import { storeColumns } from '../catalog/storeSummaries';

const RESTAURANT_COUNT = 6;

// A hidden store has no listings, so the join omits it.
const mostPopular = queryBuilder
  .select({ popularity: listings.popularity })
  .from(listings)
  .where(eq(listings.storeId, stores.id))
  .orderBy(desc(listings.popularity))
  .limit(1)
  .as('most_popular');

const restaurants = queryBuilder
  .select({ storeId: stores.id, popularity: mostPopular.popularity })
  .from(stores)
  .crossJoinLateral(mostPopular)
  .where(
    and(eq(stores.mallId, sql.placeholder('mallId')), eq(stores.category, 'food'), isStoreOpen),
  )
  .orderBy(desc(mostPopular.popularity), stores.id)
  .limit(RESTAURANT_COUNT)
  .as('restaurants');

/** Sorted by each store's most popular product. Placeholders: `mallId`, `now`, `localTime`. */
export const openRestaurantsJson = buildJsonArray(
  selectJson(storeColumns)
    .from(restaurants)
    .innerJoin(stores, eq(stores.id, restaurants.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .orderBy(desc(restaurants.popularity), stores.id),
);
