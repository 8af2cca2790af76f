import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import type { Page } from '@pasyal/core/contracts/fields';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery, getOnlyRow, queryBuilder } from '../../db/database';
import { buildJsonArray, selectJson, type JsonObject } from '../../db/json';
import { brands, products, stores, variants } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { isStoreVisible, storeState } from './conditions';
import { calculateMonthlyPrices, productPlans } from './installmentPlans';
import { findListings, type ListingRequest } from './listings';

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

/** The products in the SQL array `productIds`, in its order, without hidden ones. Placeholder: `localTime`. */
export function buildSummariesJson(productIds: SQL): SQL<JsonObject<typeof summaryColumns>[]> {
  return buildJsonArray(
    selectJson(summaryColumns)
      .from(sql`unnest(${productIds}) with ordinality as requested (id, position)`)
      .innerJoin(products, sql`${products.id} = requested.id`)
      .innerJoin(stores, eq(stores.id, products.storeId))
      .innerJoin(brands, eq(brands.id, stores.brandId))
      .innerJoin(malls, eq(malls.id, stores.mallId))
      .crossJoinLateral(cheapest)
      .where(and(isNull(products.archivedAt), isStoreVisible))
      .orderBy(sql`requested.position`),
  );
}

export function serializeSummary({
  product,
  plans,
}: JsonObject<typeof summaryColumns>): ProductSummary {
  return Object.assign(product, { installment: calculateMonthlyPrices(product, plans)[0] ?? null });
}

const selectProductSummaries = definePreparedQuery(db =>
  db
    .select({ summaries: buildSummariesJson(sql`product_ids`) })
    .from(sql`cast(${sql.placeholder('productIds')} as uuid[]) as product_ids`)
    .prepare('select_product_summaries'),
);

/** Returns the summaries in the order of `productIds`, without the products that are hidden. */
export async function getProductSummaries(
  { db, clock }: AppContext,
  productIds: string[],
): Promise<ProductSummary[]> {
  if (productIds.length === 0) return [];

  const localTime = getLocalTime(clock.now());
  const rows = await selectProductSummaries(db).execute({ productIds, localTime });
  return getOnlyRow(rows).summaries.map(serializeSummary);
}

export async function listProducts(
  context: AppContext,
  request: ListingRequest,
): Promise<Page<ProductSummary>> {
  const { items, nextCursor } = await findListings(context, request);
  const productIds = items.map(listing => listing.productId);
  return { items: await getProductSummaries(context, productIds), nextCursor };
}
