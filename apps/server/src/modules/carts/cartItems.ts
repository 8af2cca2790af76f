import { MAX_LINE_QTY } from '@pasyal/core/contracts/carts';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { buildJsonArray, selectJson } from '../../db/json';
import { matchAnyId } from '../../db/placeholders';
import { cartLines } from '../../db/schema/carts';
import { brandColumns, brands, products, stores, variants } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';

export const takesOrdersSql = sql<boolean>`${and(malls.fullService, isNull(malls.archivedAt))}`;

const itemColumns = {
  variantId: variants.id,
  variantName: variants.name,
  priceCentavos: variants.priceCentavos,
  salePriceCentavos: variants.salePriceCentavos,
  stock: variants.stock,
  soldOut: variants.soldOut,
  productId: products.id,
  productName: products.name,
  imageUrl: sql<string | null>`${products.imageUrls}[1]`,
  sameDayEligible: products.sameDayEligible,
  installmentPlanIds: products.installmentPlanIds,
  category: stores.category,
  store: {
    id: stores.id,
    location: stores.location,
    openTime: stores.openTime,
    closeTime: stores.closeTime,
    paused: stores.paused,
  },
  brand: brandColumns,
  isListed: sql<boolean>`${and(
    stores.active,
    ...[variants, products, stores, brands].map(table => isNull(table.archivedAt)),
  )}`,
};

const catalogItemColumns = { ...itemColumns, mallId: malls.id, takesOrders: takesOrdersSql };

const cartItemColumns = {
  ...itemColumns,
  qty: cartLines.qty,
  note: cartLines.note,
  seenPriceCentavos: cartLines.seenPriceCentavos,
};

/** A variant with what ordering needs of its product, store and brand. */
type Item = SelectResultFields<typeof itemColumns>;
export type CatalogItem = SelectResultFields<typeof catalogItemColumns>;
export type CartItem = SelectResultFields<typeof cartItemColumns>;

/** The variants in the placeholder `variantIds`. */
export const catalogItemsJson = buildJsonArray(
  selectJson(catalogItemColumns)
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .where(matchAnyId(variants.id, 'variantIds')),
);

/** The items in the cart of the placeholder `userId`. */
export const cartItemsJson = buildJsonArray(
  selectJson(cartItemColumns)
    .from(cartLines)
    .innerJoin(variants, eq(variants.id, cartLines.variantId))
    .innerJoin(products, eq(products.id, variants.productId))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .where(eq(cartLines.userId, sql.placeholder('userId')))
    .orderBy(cartLines.sequenceNumber),
);

export function getUnitPrice(item: Item): number {
  return item.salePriceCentavos ?? item.priceCentavos;
}

/** Returns the largest quantity of `item` that one line can order now. */
export function getAvailableQty(item: Item): number {
  return item.isListed && !item.soldOut ? Math.min(item.stock, MAX_LINE_QTY) : 0;
}
