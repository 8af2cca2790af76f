import type { ProductDetail } from '@pasyal/core/contracts/catalog';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { buildJsonArray, selectJson } from '../../db/json';
import { brands, products, stores, variants } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { malls } from '../../db/schema/malls';
import { requireFound } from '../../errors';
import { calculateMonthlyPrices, productPlans } from './installmentPlans';
import { availableStock, buildSummariesJson, serializeSummary } from './productSummaries';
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

const relatedProductIds = sql`array(
  select ${listings.productId} from ${listings}
  where ${listings.storeId} = ${products.storeId} and ${listings.productId} <> ${products.id}
  order by ${listings.popularity} desc, ${listings.productId} desc
  limit ${RELATED_PRODUCT_COUNT})`;

const selectProductDetail = definePreparedQuery(db =>
  db
    .select({
      ...storeColumns,
      mallName: malls.name,
      product: {
        id: products.id,
        description: products.description,
        imageUrls: products.imageUrls,
        installmentPlanIds: products.installmentPlanIds,
      },
      variantRows: productVariants,
      plans: productPlans,
      summaryRows: buildSummariesJson(sql`${products.id} || ${relatedProductIds}`),
    })
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, stores.mallId))
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare('select_product_detail'),
);

export async function getProduct(context: AppContext, productId: string): Promise<ProductDetail> {
  const now = context.clock.now();
  const [row] = await selectProductDetail(context.db).execute({
    productId,
    now,
    localTime: getLocalTime(now),
  });
  const { product, mallName, variantRows, plans, summaryRows, ...store } = requireFound(
    row,
    `productId ${productId}`,
  );
  const summaries = summaryRows.map(serializeSummary);
  const summary = summaries.find(({ id }) => id === product.id);

  return {
    ...requireFound(summary, `productId ${productId}`),
    ...product,
    mallName,
    variants: variantRows.map(variant => ({
      ...variant,
      installments: calculateMonthlyPrices(variant, plans),
    })),
    store: serializeStore(store, now),
    moreFromStore: summaries.slice(1),
  };
}
