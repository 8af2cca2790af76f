import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import type { Page } from '@pasyal/core/contracts/fields';
import { getStoreState } from '@pasyal/core/rules/storeHours';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { matchAnyId } from '../../db/matchAnyId';
import { brands, products, stores, variants } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { isStoreVisible } from './conditions';
import { calculateMonthlyPrices, productPlans } from './installmentPlans';
import { findListings, type ListingRequest } from './listings';

const SUMMARY_DESCRIPTION_LENGTH = 120;

export const availableStock = sql<number>`case when ${variants.soldOut} then 0 else ${variants.stock} end`;

const selectProductSummaries = definePreparedQuery(db => {
  const cheapest = db
    .selectDistinctOn([variants.productId], {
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
      variants.productId,
      sql`coalesce(${variants.salePriceCentavos}, ${variants.priceCentavos})`,
      desc(variants.priceCentavos),
    )
    .as('cheapest');

  return db
    .select({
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
      fullService: malls.fullService,
      sameDayEligible: products.sameDayEligible,
      perk: products.perk,
      plans: productPlans,
      openTime: stores.openTime,
      closeTime: stores.closeTime,
      paused: stores.paused,
    })
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .crossJoinLateral(cheapest)
    .where(and(matchAnyId(products.id, 'productIds'), isNull(products.archivedAt), isStoreVisible))
    .prepare('select_product_summaries');
});

/** Returns the summaries in the order of `productIds`, without the products that are hidden. */
export async function getProductSummaries(
  { db, clock }: AppContext,
  productIds: string[],
): Promise<ProductSummary[]> {
  if (productIds.length === 0) return [];
  const now = clock.now();
  const rows = await selectProductSummaries(db).execute({ productIds });
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return productIds
    .flatMap(productId => rowsById.get(productId) ?? [])
    .map(({ plans, openTime, closeTime, paused, ...product }) => ({
      ...product,
      storeState: getStoreState({ openTime, closeTime, paused }, now),
      installment: calculateMonthlyPrices(product, plans)[0] ?? null,
    }));
}

export async function listProducts(
  context: AppContext,
  request: ListingRequest,
): Promise<Page<ProductSummary>> {
  const { items, nextCursor } = await findListings(context, request);
  const productIds = items.map(listing => listing.productId);
  return { items: await getProductSummaries(context, productIds), nextCursor };
}
