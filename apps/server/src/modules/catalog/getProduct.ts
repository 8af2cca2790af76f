import type { ProductDetail } from '@pasyal/core/contracts/catalog';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery, queryBuilder } from '../../db/database';
import { buildJsonArray, buildJsonObject, selectJson } from '../../db/json';
import { brands, products, stores, variants } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { malls } from '../../db/schema/malls';
import { requireFound } from '../../errors';
import { calculateMonthlyPrices } from './installmentPlans';
import { availableStock, serializeSummary, summaryJson } from './productSummaries';
import { serializeStore, storeColumns } from './storeSummaries';

const RELATED_PRODUCT_COUNT = 6;

const productVariants = buildJsonArray(
  selectJson({
    id: variants.id,
    name: variants.name,
    priceCentavos: variants.priceCentavos,
    salePriceCentavos: variants.salePriceCentavos,
    stock: availableStock,
  })
    .from(variants)
    .where(and(eq(variants.productId, products.id), isNull(variants.archivedAt)))
    .orderBy(variants.sortIndex, variants.sku),
);

const relatedSummaries = buildJsonArray(
  queryBuilder
    .select({ item: summaryJson })
    .from(listings)
    .where(and(eq(listings.storeId, products.storeId), ne(listings.productId, products.id)))
    .orderBy(desc(listings.popularity), desc(listings.productId))
    .limit(RELATED_PRODUCT_COUNT),
);

const detailColumns = {
  summary: summaryJson,
  details: {
    description: products.description,
    imageUrls: products.imageUrls,
    installmentPlanIds: products.installmentPlanIds,
    mallName: malls.name,
  },
  variants: productVariants,
  store: storeColumns,
  relatedSummaries,
};

const selectProductDetail = definePreparedQuery(db =>
  db
    .select({ product: buildJsonObject(detailColumns) })
    .from(listings)
    .innerJoin(products, eq(products.id, listings.productId))
    .innerJoin(stores, eq(stores.id, products.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .where(eq(listings.productId, sql.placeholder('productId')))
    .prepare('select_product_detail'),
);

export async function getProduct(
  { db, clock }: AppContext,
  productId: string,
): Promise<ProductDetail> {
  const now = clock.now();
  const [row] = await selectProductDetail(db).execute({
    productId,
    now,
    localTime: getLocalTime(now),
  });
  const { product } = requireFound(row, `productId ${productId}`);

  return {
    ...serializeSummary(product.summary),
    ...product.details,
    variants: product.variants.map(variant => ({
      ...variant,
      installments: calculateMonthlyPrices(variant, product.summary.plans),
    })),
    store: serializeStore(product.store, now),
    moreFromStore: product.relatedSummaries.map(serializeSummary),
  };
}
