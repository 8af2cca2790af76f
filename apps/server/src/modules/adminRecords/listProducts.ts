import type { List } from '@pasyal/core/contracts/admin/lists';
import {
  adminProductEndpoints,
  type ListedAdminProduct,
} from '@pasyal/core/contracts/admin/products';
import {
  and,
  count,
  eq,
  inArray,
  isNull,
  notExists,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { getSearchSortKeys, matchFilter, matchIndexedWords, selectList } from '../../db/adminLists';
import { queryBuilder, type Queryable } from '../../db/database';
import { brands, products, stores, variants } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import type { AdminRequest } from './runAuditedChange';

type Filters = AdminRequest<typeof adminProductEndpoints.list>['input'];
type VariantTotals = Pick<
  ListedAdminProduct,
  'variantCount' | 'soldOutCount' | 'priceCentavos' | 'stock'
>;

const EMPTY_TOTALS: VariantTotals = {
  variantCount: 0,
  soldOutCount: 0,
  priceCentavos: 0,
  stock: 0,
};

async function matchNameOrSku(db: Queryable, q: string): Promise<SQL | undefined> {
  // As a subquery under `or`, this would make the planner test every product.
  const skuMatches = await db
    .select({ productId: variants.productId })
    .from(variants)
    .where(and(sql`upper(${variants.sku}) = upper(${q})`, isNull(variants.archivedAt)));
  const productIds = skuMatches.map(variant => variant.productId);
  return or(inArray(products.id, productIds), matchIndexedWords(q, products.name));
}

function selectSoldOutIds(condition?: SQL): SQLWrapper {
  return queryBuilder
    .select({ productId: variants.productId })
    .from(variants)
    .where(and(variants.soldOut, isNull(variants.archivedAt), condition));
}

function matchSoldOut(soldOut: boolean): SQL {
  // With `exists`, the planner would test each product in name order until a page is full.
  if (soldOut) return sql`${products.id} = any(array${selectSoldOutIds()})`;
  return notExists(selectSoldOutIds(eq(variants.productId, products.id)));
}

async function buildCondition(
  db: Queryable,
  { q, mallId, storeId, soldOut }: Filters,
): Promise<SQL | undefined> {
  const conditions = [
    isNull(products.archivedAt),
    matchFilter(products.mallId, mallId),
    matchFilter(products.storeId, storeId),
  ];
  if (q !== '') conditions.push(await matchNameOrSku(db, q));
  if (soldOut !== undefined) conditions.push(matchSoldOut(soldOut));
  return and(...conditions);
}

async function getVariantTotals(
  db: Queryable,
  productIds: string[],
): Promise<Map<string, VariantTotals>> {
  const rows = await db
    .select({
      productId: variants.productId,
      variantCount: count(),
      soldOutCount: sql<number>`count(*) filter (where ${variants.soldOut})`,
      priceCentavos: sql<number>`min(coalesce(${variants.salePriceCentavos}, ${variants.priceCentavos}))`,
      stock: sql<number>`sum(${variants.stock})`,
    })
    .from(variants)
    .where(and(inArray(variants.productId, productIds), isNull(variants.archivedAt)))
    .groupBy(variants.productId);
  return new Map(rows.map(({ productId, ...totals }) => [productId, totals]));
}

/** `q` matches the start of each word of a name, or a whole SKU. */
export async function listProducts({
  context: { db },
  input,
}: AdminRequest<typeof adminProductEndpoints.list>): Promise<List<ListedAdminProduct>> {
  const { id, name, section, imageUrls } = products;
  const query = db
    .select({ id, name, section, imageUrls, brandName: brands.name, mallName: malls.name })
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, products.mallId))
    .where(and(await buildCondition(db, input), matchFilter(stores.mallId, input.mallId)));
  const { items, hasNextPage } = await selectList(
    query,
    input,
    getSearchSortKeys(input.q, [name, id]),
  );
  const totalsById = await getVariantTotals(
    db,
    items.map(item => item.id),
  );
  return {
    items: items.map(item => ({ ...item, ...(totalsById.get(item.id) ?? EMPTY_TOTALS) })),
    hasNextPage,
  };
}
