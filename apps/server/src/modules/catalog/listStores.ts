import type { catalogEndpoints, StoreSummary } from '@pasyal/core/contracts/catalog';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { createTextSchema, idSchema, type Page } from '@pasyal/core/contracts/fields';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { createPage, decodeCursor } from '../../db/pagination';
import { brands, stores } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { isStoreOpen, isStoreVisible, matchPromoBrands } from './conditions';
import { serializeStore, storeColumns } from './storeSummaries';

const sortKey = sql`not ${isStoreOpen}, ${brands.name}, ${stores.id}`;
const sortKeySchema = z.tuple([z.boolean(), createTextSchema(500), idSchema]);

export async function listStores(
  { db, clock }: AppContext,
  {
    mallId,
    category,
    promoId,
    openNow,
    cursor,
    limit,
  }: InputOf<typeof catalogEndpoints.listStores>,
): Promise<Page<StoreSummary>> {
  const now = clock.now();
  const afterKey = decodeCursor(cursor, sortKeySchema);
  const rows = await db
    .select(storeColumns)
    .from(stores)
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .where(
      and(
        eq(stores.mallId, mallId),
        isStoreVisible,
        category ? eq(stores.category, category) : undefined,
        promoId ? matchPromoBrands(promoId) : undefined,
        openNow ? isStoreOpen : undefined,
        afterKey ? sql`(${sortKey}) > ${afterKey}` : undefined,
      ),
    )
    .orderBy(sortKey)
    .limit(limit + 1)
    .execute({ now, localTime: getLocalTime(now) });
  const summaries = rows.map(row => serializeStore(row, now));
  return createPage(summaries, limit, store => [store.state !== 'open', store.brandName, store.id]);
}
