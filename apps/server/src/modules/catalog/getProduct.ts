import type { ProductDetail, ProductVariant } from '@pasyal/core/contracts/catalog';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { brands, products, stores, variants } from '../../db/schema/catalog';
import { productListings as listings } from '../../db/schema/listings';
import { malls } from '../../db/schema/malls';
import { requireFound } from '../../errors';
import { calculateMonthlyPrices, productPlans } from './installmentPlans';
import { availableStock, getProductSummaries } from './productSummaries';
import { serializeStore, storeColumns } from './storeSummaries';

const productVariants = sql<Omit<ProductVariant, 'installments'>[]>`(
  select json_agg(json_build_object(
    'id', ${variants.id},
    'name', ${variants.name},
    'priceCentavos', ${variants.priceCentavos},
    'salePriceCentavos', ${variants.salePriceCentavos},
    'stock', ${availableStock}) order by ${variants.sortIndex}, ${variants.sku})
  from ${variants}
  where ${variants.productId} = ${products.id} and ${variants.archivedAt} is null)`;

const relatedProductIds = sql<string[]>`to_json(array(
  select ${listings.productId} from ${listings}
  where ${listings.storeId} = ${products.storeId} and ${listings.productId} <> ${products.id}
  order by ${listings.popularity} desc, ${listings.productId} desc
  limit 6))`;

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
      relatedIds: relatedProductIds,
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
  const [row] = await selectProductDetail(context.db).execute({ productId, now });
  const { product, mallName, variantRows, plans, relatedIds, ...store } = requireFound(
    row,
    `productId ${productId}`,
  );
  const summaries = await getProductSummaries(context, [product.id, ...relatedIds]);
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
