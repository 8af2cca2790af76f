import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { queryBuilder } from '../../db/database';
import { selectJson, type JsonObject } from '../../db/json';
import { products, variants } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { malls } from '../../db/schema/malls';
import { storeState } from './conditions';
import { calculateMonthlyPrices, productPlans } from './installmentPlans';

const SUMMARY_DESCRIPTION_LENGTH = 120;

export const availableStock = sql<number>`case when ${variants.soldOut} then 0 else ${variants.stock} end`;

/** The available stock of all variants, for a query on `productListings`. */
export const listingStock = sql<number>`${queryBuilder
  .select({ stock: sql`sum(${availableStock})` })
  .from(variants)
  .where(and(eq(variants.productId, listings.productId), isNull(variants.archivedAt)))}`;

const fullServiceMallIds = queryBuilder
  .select({ id: malls.id })
  .from(malls)
  .where(sql`${malls.fullService}`);

const summaryColumns = {
  product: {
    id: listings.productId,
    mallId: listings.mallId,
    storeId: listings.storeId,
    brandName: listings.brandName,
    category: listings.category,
    name: products.name,
    description: sql<string>`''`,
    imageUrl: sql<string | null>`${products.imageUrls}[1]`,
    priceCentavos: listings.regularPriceCentavos,
    salePriceCentavos: sql<
      number | null
    >`nullif(${listings.lowestPriceCentavos}, ${listings.regularPriceCentavos})`,
    stock: listingStock,
    variantId: listings.onlyVariantId,
    storeState,
    fullService: sql<boolean>`${listings.mallId} in ${fullServiceMallIds}`,
    sameDayEligible: listings.sameDayEligible,
    perk: products.perk,
  },
  plans: productPlans,
};

export type SummaryRow = JsonObject<typeof summaryColumns>;

function buildSummaryJson(columns: typeof summaryColumns): SQL<SummaryRow> {
  return sql`${selectJson(columns).from(products).where(eq(products.id, listings.productId))}`;
}

/** For a query on `productListings` that joins `stores`. Placeholder: `localTime`. */
export const summaryJson = buildSummaryJson(summaryColumns);

/** `summaryJson` with the start of the description, which only a store's own list shows. */
export const describedSummaryJson = buildSummaryJson({
  ...summaryColumns,
  product: {
    ...summaryColumns.product,
    description: sql`left(${products.description}, ${SUMMARY_DESCRIPTION_LENGTH})`,
  },
});

export function serializeSummary({ product, plans }: SummaryRow): ProductSummary {
  return Object.assign(product, { installment: calculateMonthlyPrices(product, plans)[0] ?? null });
}
