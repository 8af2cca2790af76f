import type { StoreCategory } from '@pasyal/core/contracts/enums';
import { and, desc, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Transaction } from '../../../src/db/database';
import { buildJsonObject } from '../../../src/db/json';
import { products, stores, variants, type StoreRow } from '../../../src/db/schema/catalog';

const ITEM_COUNT_PER_STORE = 8;

export interface DemoItem {
  productId: string;
  variantId: string;
  productName: string;
  variantName: string;
  imageUrl: string | null;
  unitPriceCentavos: number;
  category: StoreCategory;
  sameDayEligible: boolean;
}

export interface StoreWithItems {
  store: StoreRow;
  items: DemoItem[];
}

/** Returns each store with the first variant of its most popular products, most popular store first. */
export function listStoresWithItems(tx: Transaction): Promise<StoreWithItems[]> {
  const ranking = tx
    .select({
      id: products.id,
      position: sql`row_number() over (partition by ${products.storeId}
        order by ${products.popularity} desc, ${products.name})`.as('position'),
    })
    .from(products)
    .where(isNull(products.archivedAt))
    .as('ranking');
  const itemColumns = {
    productId: products.id,
    variantId: variants.id,
    productName: products.name,
    variantName: variants.name,
    imageUrl: sql`${products.imageUrls}[1]`,
    unitPriceCentavos: sql`coalesce(${variants.salePriceCentavos}, ${variants.priceCentavos})`,
    category: stores.category,
    sameDayEligible: products.sameDayEligible,
  };
  return tx
    .select({
      store: stores,
      items: sql<
        DemoItem[]
      >`json_agg(${buildJsonObject(itemColumns)} order by ${ranking.position})`,
    })
    .from(ranking)
    .innerJoin(products, eq(products.id, ranking.id))
    .innerJoin(variants, and(eq(variants.productId, products.id), eq(variants.sortIndex, 0)))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .where(lte(ranking.position, ITEM_COUNT_PER_STORE))
    .groupBy(stores.id)
    .orderBy(desc(sql`max(${products.popularity})`), sql`min(${products.name})`);
}
