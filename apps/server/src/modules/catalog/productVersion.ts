import { sql } from 'drizzle-orm';
import { buildVersion } from '../../db/buildVersion';
import { products } from '../../db/schema/catalog';

const { name, section, description, sameDayEligible, installmentPlanIds, perk, imageUrls } =
  products;
export const editableProductColumns = {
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
  ...Object.values(editableProductColumns),
  products.archivedAt,
  sql`array(
    select row(variants.id, sku, variants.name, price_centavos, sale_price_centavos) from variants
    where product_id = products.id and variants.archived_at is null order by variants.id)`,
);
