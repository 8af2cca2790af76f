import { sql } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { groupItems, splitIntoBatches } from '../collections';
import type { ImportPlan, ParsedRow } from '../ImportPlan';
import type { CurrentStore } from '../stores/currentStores';
import { loadProducts, type CurrentProduct } from './currentProducts';
import type { InstallmentLabels } from './installmentLabels';
import type { ProductTarget, ProductValues } from './productValues';

export type RowWithStore = ParsedRow<ProductValues> & { store: CurrentStore };

/** The rows of one product. `current` is undefined for a new product. */
export interface RowGroup {
  current: CurrentProduct | undefined;
  rows: [RowWithStore, ...RowWithStore[]];
}

/** Returns each product that has the SKU or the name of one of `rows`, in that row's store. */
async function loadMatchingProducts(
  db: Queryable,
  rows: RowWithStore[],
  installmentLabels: InstallmentLabels,
): Promise<CurrentProduct[]> {
  const productIds = new Set<string>();
  for (const batch of splitIntoBatches(rows)) {
    const keys = batch.map(({ store, values: { sku, name } }) => ({
      storeId: store.id,
      sku,
      name,
    }));
    const result = await db.execute<{ id: string }>(sql`
      select matches.id
      from json_to_recordset(${JSON.stringify(keys)}) as keys("storeId" uuid, sku text, name text),
      lateral (
        select product_id as id from variants
        where store_id = "storeId" and sku = keys.sku and archived_at is null
        union
        select id from products
        where store_id = "storeId" and name = keys.name and archived_at is null
      ) as matches`);
    for (const { id } of result.rows) productIds.add(id);
  }

  const products: CurrentProduct[] = [];
  for (const ids of splitIntoBatches([...productIds]))
    products.push(...(await loadProducts(db, ids, installmentLabels)));
  return products;
}

/** Removes what spreadsheets and typists change by accident. */
function normalizeSku(sku = ''): string {
  return sku.toUpperCase().replace(/^0+/, '');
}

function checkNewSku(
  { rowNumber, values }: RowWithStore,
  sameNameProducts: CurrentProduct[],
  plan: ImportPlan<ProductTarget>,
): void {
  const similarVariant = sameNameProducts
    .flatMap(product => product.variants)
    .find(({ sku }) => normalizeSku(sku) === normalizeSku(values.sku));
  if (similarVariant)
    plan.addError(
      rowNumber,
      'sku',
      `This product has the SKU ${similarVariant.sku}, which differs only in case or leading zeros. Enter it exactly`,
    );
  if (values.variantName && sameNameProducts.length > 1)
    plan.addError(
      rowNumber,
      'name',
      'Several products of this store have this name. Add the variant on the product’s own page',
    );
}

/**
 * A known SKU belongs to its product. A new SKU with a variant name joins the store's product of
 * the same name, new or current, and one without a variant name is a product of its own.
 */
export async function groupRows(
  db: Queryable,
  rows: RowWithStore[],
  installmentLabels: InstallmentLabels,
  plan: ImportPlan<ProductTarget>,
): Promise<RowGroup[]> {
  const products = await loadMatchingProducts(db, rows, installmentLabels);
  const productsBySku = new Map(
    products.flatMap(product =>
      product.variants.map(({ sku }) => [product.storeId + sku, product]),
    ),
  );
  const findProduct = ({ store, values }: RowWithStore): CurrentProduct | undefined =>
    productsBySku.get(store.id + values.sku);

  const importedNames = new Map(
    rows.filter(row => row.values.name).map(row => [findProduct(row), row.values.name]),
  );
  const productsByName = groupItems(
    products,
    product => product.storeId + (importedNames.get(product) ?? product.values.name),
  );

  const rowsByProduct = groupItems(rows, (row): CurrentProduct | string => {
    const product = findProduct(row);
    if (product) return product;
    const { name = '', variantName } = row.values;
    const sameNameProducts = productsByName.get(row.store.id + name);
    if (sameNameProducts) checkNewSku(row, sameNameProducts, plan);
    if (!name || !variantName) return `row ${row.rowNumber}`;
    return sameNameProducts?.[0] ?? row.store.id + name;
  });
  return [...rowsByProduct].map(([key, productRows]) => ({
    current: typeof key === 'string' ? undefined : key,
    rows: productRows,
  }));
}
