import type { StoreDetail, StoreSection } from '@pasyal/core/contracts/catalog';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { brands, products, stores } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { malls } from '../../db/schema/malls';
import { requireFound } from '../../errors';
import { buildFeaturedDealsJson } from '../promotions/deals';
import { isStoreVisible } from './conditions';
import { serializeStore, storeColumns } from './storeSummaries';

const MAX_SECTION_COUNT = 200;

/** Sorts the sections by the popularity of their most popular product. */
function listSections(db: Queryable, storeId: string): Promise<StoreSection[]> {
  const sections = db
    .select({ name: listings.section, productCount: count().as('product_count') })
    .from(listings)
    .where(eq(listings.storeId, storeId))
    .groupBy(listings.section)
    .as('sections');
  const mostPopular = db
    .select({ productId: listings.productId, popularity: listings.popularity })
    .from(listings)
    .where(and(eq(listings.storeId, storeId), eq(listings.section, sections.name)))
    .orderBy(desc(listings.popularity), desc(listings.productId))
    .limit(1)
    .as('most_popular');

  return db
    .select({
      name: sections.name,
      productCount: sections.productCount,
      imageUrl: sql<string | null>`${products.imageUrls}[1]`,
    })
    .from(sections)
    .crossJoinLateral(mostPopular)
    .innerJoin(products, eq(products.id, mostPopular.productId))
    .orderBy(desc(mostPopular.popularity), desc(mostPopular.productId))
    .limit(MAX_SECTION_COUNT);
}

export async function getStore({ db, clock }: AppContext, storeId: string): Promise<StoreDetail> {
  const now = clock.now();
  const [row] = await db
    .select({
      ...storeColumns,
      mallName: malls.name,
      fullService: malls.fullService,
      deals: buildFeaturedDealsJson(stores.mallId, stores.brandId),
    })
    .from(stores)
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .where(and(eq(stores.id, storeId), isStoreVisible))
    .execute({ now });
  const { mallName, fullService, deals, ...store } = requireFound(row, `storeId ${storeId}`);
  const sections = await listSections(db, storeId);
  return { ...serializeStore(store, now), mallName, fullService, sections, deals };
}
