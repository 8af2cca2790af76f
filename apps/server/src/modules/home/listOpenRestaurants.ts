import type { StoreSummary } from '@pasyal/core/contracts/catalog';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { brands, stores } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { malls } from '../../db/schema/malls';
import { isStoreOpen, isStoreVisible } from '../catalog/conditions';
import { serializeStore, storeColumns } from '../catalog/storeSummaries';

const RESTAURANT_COUNT = 6;

const highestPopularity = sql`(
  select max(${listings.popularity}) from ${listings} where ${listings.storeId} = ${stores.id})`;

const selectOpenRestaurants = definePreparedQuery(db =>
  db
    .select(storeColumns)
    .from(stores)
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .where(
      and(
        eq(stores.mallId, sql.placeholder('mallId')),
        eq(stores.category, 'food'),
        isStoreVisible,
        isStoreOpen,
      ),
    )
    .orderBy(sql`${highestPopularity} desc nulls last`, brands.name)
    .limit(RESTAURANT_COUNT)
    .prepare('select_open_restaurants'),
);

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
