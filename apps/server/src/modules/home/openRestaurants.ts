import { and, desc, eq, exists, sql } from 'drizzle-orm';
import { queryBuilder } from '../../db/database';
import { buildJsonArray, selectJson } from '../../db/json';
import { brands, stores } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { isStoreOpen } from '../catalog/conditions';
import { storeColumns } from '../catalog/storeSummaries';

const RESTAURANT_COUNT = 6;

/** False for a hidden store too. */
const hasListings = exists(
  queryBuilder.select().from(listings).where(eq(listings.storeId, stores.id)),
);

/** The most popular first. Placeholders: `mallId`, `now`, `localTime`. */
export const openRestaurantsJson = buildJsonArray(
  selectJson(storeColumns)
    .from(stores)
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .where(
      and(
        eq(stores.mallId, sql.placeholder('mallId')),
        eq(stores.category, 'food'),
        isStoreOpen,
        hasListings,
      ),
    )
    .orderBy(desc(stores.popularity), desc(stores.id))
    .limit(RESTAURANT_COUNT),
);
