import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { queryBuilder } from '../../db/database';
import { selectJson, type JsonObject } from '../../db/json';
import { brands, products, stores, variants } from '../../db/schema/catalog';
import { productListings } from '../../db/schema/listings';
import { malls } from '../../db/schema/malls';
import { storeState } from './conditions';
import { calculateMonthlyPrices, productPlans } from './installmentPlans';

const SUMMARY_DESCRIPTION_LENGTH = 120;

export const availableStock = sql<number>`case when ${variants.soldOut} then 0 else ${variants.stock} end`;

const cheapest = queryBuilder
  .select({
    priceCentavos: variants.priceCentavos,
    salePriceCentavos: variants.salePriceCentavos,
    totalStock: sql<number>`sum(${availableStock}) over ()`.as('total_stock'),
    onlyVariantId: sql<string | null>`case when count(*) over () = 1 then ${variants.id} end`.as(
      'only_variant_id',
    ),
  })
  .from(variants)
  .where(and(eq(variants.productId, products.id), isNull(variants.archivedAt)))
  .orderBy(
    sql`coalesce(${variants.salePriceCentavos}, ${variants.priceCentavos})`,
    desc(variants.priceCentavos),
  )
  .limit(1)
  .as('cheapest');

const summaryColumns = {
  product: {
    id: products.id,
    mallId: stores.mallId,
    storeId: stores.id,
    brandName: brands.name,
    category: stores.category,
    name: products.name,
    description: sql<string>`left(${products.description}, ${SUMMARY_DESCRIPTION_LENGTH})`,
    imageUrl: sql<string | null>`${products.imageUrls}[1]`,
    priceCentavos: cheapest.priceCentavos,
    salePriceCentavos: cheapest.salePriceCentavos,
    stock: cheapest.totalStock,
    variantId: cheapest.onlyVariantId,
    storeState,
    fullService: malls.fullService,
    sameDayEligible: products.sameDayEligible,
    perk: products.perk,
  },
  plans: productPlans,
};

export type SummaryRow = JsonObject<typeof summaryColumns>;

/** For a query on `productListings` that joins `stores`. Placeholder: `localTime`. */
export const summaryJson = sql<SummaryRow>`${selectJson(summaryColumns)
  .from(products)
  .innerJoin(brands, eq(brands.id, stores.brandId))
  .innerJoin(malls, eq(malls.id, stores.mallId))
  .crossJoinLateral(cheapest)
  .where(eq(products.id, productListings.productId))}`;

export function serializeSummary({ product, plans }: SummaryRow): ProductSummary {
  return Object.assign(product, { installment: calculateMonthlyPrices(product, plans)[0] ?? null });
}
