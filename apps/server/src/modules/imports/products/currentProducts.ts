import { and, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { products, variants } from '../../../db/schema/catalog';
import { groupItems } from '../collections';
import { buildVersion } from '../recordVersions';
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

const { name, section, description, sameDayEligible, installmentPlanIds, perk, imageUrls } =
  products;
const editableColumns = {
  name,
  section,
  description,
  sameDayEligible,
  installmentPlanIds,
  perk,
  imageUrls,
};

/** Covers the variants too, except for what orders and staff change: stock and the sold-out flag. */
export const productVersion = buildVersion(
  ...Object.values(editableColumns),
  products.archivedAt,
  sql`array(
    select row(variants.id, sku, variants.name, price_centavos, sale_price_centavos) from variants
    where product_id = products.id and variants.archived_at is null order by variants.id)`,
);

/** Returns the products in the order of their names. */
export async function loadProducts(
  db: Queryable,
  productIds: string[],
  installmentLabels: InstallmentLabels,
): Promise<CurrentProduct[]> {
  // The version is read first, so a concurrent edit can only make it older than the variants.
  const productRows = await db
    .select({
      ...editableColumns,
      id: products.id,
      storeId: products.storeId,
      version: productVersion,
    })
    .from(products)
    .where(and(sql`${products.id} = any(${sql.param(productIds)})`, isNull(products.archivedAt)))
    .orderBy(name, products.id);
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
