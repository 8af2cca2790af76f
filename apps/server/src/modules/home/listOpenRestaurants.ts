import type { StoreSummary } from '@pasyal/core/contracts/catalog';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { brands, stores } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { isStoreOpen } from '../catalog/conditions';
import { serializeStore, storeColumns } from '../catalog/storeSummaries';

const RESTAURANT_COUNT = 6;

const selectOpenRestaurants = definePreparedQuery(db => {
  const mostPopular = db
    .select({ popularity: sql`max(${listings.popularity})`.as('popularity') })
    .from(listings)
    .where(eq(listings.storeId, stores.id))
    .as('most_popular');
  const restaurants = db
    .select({ storeId: stores.id, popularity: mostPopular.popularity })
    .from(stores)
    .crossJoinLateral(mostPopular)
    .where(
      and(
        eq(stores.mallId, sql.placeholder('mallId')),
        eq(stores.category, 'food'),
        isStoreOpen,
        // A hidden store has no listings.
        isNotNull(mostPopular.popularity),
      ),
    )
    .orderBy(desc(mostPopular.popularity), stores.id)
    .limit(RESTAURANT_COUNT)
    .as('restaurants');

  return db
    .select(storeColumns)
    .from(restaurants)
    .innerJoin(stores, eq(stores.id, restaurants.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .orderBy(desc(restaurants.popularity), stores.id)
    .prepare('select_open_restaurants');
});

/** Sorts the restaurants by the popularity of their most popular product. */
export async function listOpenRestaurants(
  { db, clock }: AppContext,
  mallId: string,
): Promise<StoreSummary[]> {
  const now = clock.now();
  const rows = await selectOpenRestaurants(db).execute({
    mallId,
    now,
    localTime: getLocalTime(now),
  });
  return rows.map(row => serializeStore(row, now));
}
