import type { StoreSummary } from '@pasyal/core/contracts/catalog';
import type { StoreCategory } from '@pasyal/core/contracts/enums';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { brands, stores } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { isStoreOpen, isStoreVisible } from '../catalog/conditions';
import { serializeStore, storeColumns } from '../catalog/storeSummaries';
import { buildPrefixQuery } from './searchQuery';

const MAX_STORE_COUNT = 6;

interface StoreFilters {
  mallId: string;
  category?: StoreCategory;
  openNow?: boolean;
}

const selectMatchingStores = definePreparedQuery(db =>
  db
    .select(storeColumns)
    .from(stores)
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .where(
      and(
        sql`build_brand_vector(${brands.name}, ${brands.tagline}) @@ ${sql.placeholder('query')}::tsquery`,
        eq(stores.mallId, sql.placeholder('mallId')),
        isStoreVisible,
        sql`(${sql.placeholder('category')}::text is null or ${stores.category} = ${sql.placeholder('category')})`,
        sql`(not ${sql.placeholder('openNow')} or ${isStoreOpen})`,
      ),
    )
    .orderBy(desc(isStoreOpen), brands.name)
    .limit(MAX_STORE_COUNT)
    .prepare('select_matching_stores'),
);

/** Returns the stores with all `words` in their brand's name or tagline, open stores first. */
export async function searchStores(
  { db, clock }: AppContext,
  words: string[],
  { mallId, category, openNow = false }: StoreFilters,
): Promise<StoreSummary[]> {
  const now = clock.now();
  const rows = await selectMatchingStores(db).execute({
    query: buildPrefixQuery(words),
    mallId,
    category,
    openNow,
    now,
    localTime: getLocalTime(now),
  });
  return rows.map(row => serializeStore(row, now));
}
