import { and, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { products, variants } from '../../../db/schema/catalog';
import { editableProductColumns, productVersion } from '../../catalog/productVersion';
import { groupItems } from '../collections';
import { getInstallmentLabels, type InstallmentLabels } from './installmentLabels';
import type { SharedValues, VariantValues } from './productValues';

export type CurrentVariant = VariantValues & { variantId: string; sortIndex: number };

export interface CurrentProduct {
  id: string;
  storeId: string;
  version: string;
  values: SharedValues;
  variants: CurrentVariant[];
}

/** Returns the products in the order of their names. */
export async function loadProducts(
  db: Queryable,
  productIds: string[],
  installmentLabels: InstallmentLabels,
): Promise<CurrentProduct[]> {
  // The version is read first, so a concurrent edit can only make it older than the variants.
  const productRows = await db
    .select({
      ...editableProductColumns,
      id: products.id,
      storeId: products.storeId,
      version: productVersion,
    })
    .from(products)
    .where(and(sql`${products.id} = any(${sql.param(productIds)})`, isNull(products.archivedAt)))
    .orderBy(products.name, products.id);
  const { productId, sku, priceCentavos, salePriceCentavos, stock, sortIndex } = variants;
  const variantRows = await db
    .select({
      variantId: variants.id,
      variantName: variants.name,
      productId,
      sku,
      priceCentavos,
      salePriceCentavos,
      stock,
      sortIndex,
    })
    .from(variants)
    .where(and(sql`${productId} = any(${sql.param(productIds)})`, isNull(variants.archivedAt)))
    .orderBy(sortIndex, variants.id);

  const variantsByProductId = groupItems(variantRows, variant => variant.productId);
  return productRows.map(({ id, storeId, version, installmentPlanIds: planIds, ...values }) => ({
    id,
    storeId,
    version,
    values: { ...values, installments: getInstallmentLabels(installmentLabels, planIds) },
    variants: variantsByProductId.get(id) ?? [],
  }));
}
