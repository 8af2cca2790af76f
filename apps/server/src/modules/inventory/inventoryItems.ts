import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { createTextSchema, idSchema, type Page } from '@pasyal/core/contracts/fields';
import type { inventoryEndpoints, InventoryItem } from '@pasyal/core/contracts/inventory';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { matchWords } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../db/pagination';
import { products, variants } from '../../db/schema/catalog';
import { ApiError, requireFound } from '../../errors';

const itemColumns = {
  id: variants.id,
  productName: products.name,
  variantName: variants.name,
  sku: variants.sku,
  imageUrl: sql<string | null>`${products.imageUrls}[1]`,
  priceCentavos: sql`coalesce(${variants.salePriceCentavos}, ${variants.priceCentavos})`.mapWith(
    Number,
  ),
  stock: variants.stock,
  soldOut: variants.soldOut,
};

const sortColumns = [products.name, variants.sortIndex, variants.id];
const sortKeySchema = z.tuple([createTextSchema(1_000), z.int32(), idSchema]);

/** Matches the store's variants that are not archived, in a query that also reads `products`. */
function matchStoreItems(storeId: string): SQL | undefined {
  return and(
    eq(variants.productId, products.id),
    eq(products.storeId, storeId),
    eq(variants.storeId, storeId),
    isNull(products.archivedAt),
    isNull(variants.archivedAt),
  );
}

export async function listInventoryItems(
  db: Queryable,
  storeId: string,
  { q, soldOutOnly, cursor, limit }: InputOf<typeof inventoryEndpoints.listInventoryItems>,
): Promise<Page<InventoryItem>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await db
    .select({ ...itemColumns, sortIndex: variants.sortIndex })
    .from(variants)
    .innerJoin(products, matchStoreItems(storeId))
    .where(
      and(
        matchWords(q, [products.name, variants.name, variants.sku]),
        soldOutOnly ? or(variants.soldOut, eq(variants.stock, 0)) : undefined,
        sortKey && sql`${sortColumns} > ${sortKey}`,
      ),
    )
    .orderBy(...sortColumns)
    .limit(limit + 1);
  const page = createPage(rows, limit, row => [row.productName, row.sortIndex, row.id]);
  return { ...page, items: page.items.map(({ sortIndex, ...item }) => item) };
}

export async function getInventoryItem(
  db: Queryable,
  storeId: string,
  variantId: string,
): Promise<InventoryItem> {
  const [item] = await db
    .select(itemColumns)
    .from(variants)
    .innerJoin(products, matchStoreItems(storeId))
    .where(eq(variants.id, variantId));
  return requireFound(item, `variantId ${variantId}`);
}

export async function updateInventoryItem(
  db: Queryable,
  storeId: string,
  { variantId, expectedStock, ...changes }: InputOf<typeof inventoryEndpoints.updateInventoryItem>,
): Promise<InventoryItem> {
  const hasExpectedStock =
    expectedStock === undefined ? undefined : eq(variants.stock, expectedStock);
  const [item] = await db
    .update(variants)
    .set(changes)
    .from(products)
    .where(and(matchStoreItems(storeId), eq(variants.id, variantId), hasExpectedStock))
    .returning(itemColumns);
  if (item) return item;

  const { stock } = await getInventoryItem(db, storeId, variantId);
  throw new ApiError(
    'STOCK_CHANGED',
    `stock ${stock} differs from expectedStock ${expectedStock}`,
    { stock },
  );
}
