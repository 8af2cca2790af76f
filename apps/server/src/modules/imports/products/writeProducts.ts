import { sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/database';
import { products, stores, variants } from '../../../db/schema/catalog';
import { productVersion } from '../../catalog/productVersion';
import { lockVariants } from '../../adminRecords/variants';
import { changesAnyField, serializeTargets, type PlannedChange } from '../ImportPlan';
import { lockReferences, lockVersions } from '../recordVersions';
import { PRODUCT_FIELDS, type ProductTarget } from './productValues';

type ProductChange = PlannedChange<ProductTarget>;

const VARIANT_FIELDS = ['variantName', 'priceCentavos', 'salePriceCentavos', 'stock'] as const;

/** A checkout only refers to stores and products, which neither of these locks prevents. */
export async function lockProducts(tx: Transaction, changes: ProductChange[]): Promise<void> {
  const storeIds = changes.filter(change => !change.previous).map(change => change.target.storeId);
  await lockReferences(tx, stores, storeIds);
  const versions = changes.map(({ target }) => ({ id: target.productId, version: target.version }));
  await lockVersions(tx, products, productVersion, versions);
}

/** Writes products and new variants. It locks no current variant, so checkouts never wait for it. */
export async function writeProducts(tx: Transaction, changes: ProductChange[]): Promise<void> {
  const productChanges = changes.filter(
    change => !change.previous || changesAnyField(change, PRODUCT_FIELDS),
  );
  await tx.execute(sql`
    insert into products (
      id, mall_id, store_id, name, section, description, same_day_eligible, installment_plan_ids,
      perk, image_urls
    )
    select distinct on ("productId") * from json_to_recordset(${serializeTargets(productChanges)}) as (
      "productId" uuid, "mallId" uuid, "storeId" uuid, name text, section text, description text,
      "sameDayEligible" boolean, "installmentPlanIds" uuid[], perk text, "imageUrls" text[]
    )
    on conflict (id) do update set
      name = excluded.name, section = excluded.section, description = excluded.description,
      same_day_eligible = excluded.same_day_eligible, perk = excluded.perk,
      installment_plan_ids = excluded.installment_plan_ids, image_urls = excluded.image_urls`);

  const creations = changes.filter(change => !change.previous);
  await tx.execute(sql`
    insert into variants (
      id, product_id, store_id, sku, name, price_centavos, sale_price_centavos, stock, sort_index
    )
    select * from json_to_recordset(${serializeTargets(creations)}) as (
      "variantId" uuid, "productId" uuid, "storeId" uuid, sku text, "variantName" text,
      "priceCentavos" bigint, "salePriceCentavos" bigint, stock integer, "sortIndex" integer
    )`);
}

/**
 * Updates current variants. Units sold since the preview are deducted from the imported stock. A
 * name or a pair of prices that someone edited after the import committed is the later edit, so it
 * stays. The result therefore always meets the table's constraints.
 */
export async function updateVariants(tx: Transaction, changes: ProductChange[]): Promise<void> {
  const updates = changes
    .filter(change => changesAnyField(change, VARIANT_FIELDS))
    .map(({ target, previous }) => {
      const before = { ...target, ...previous };
      return {
        id: target.variantId,
        old_name: before.variantName,
        new_name: target.variantName,
        old_prices: [before.priceCentavos, before.salePriceCentavos],
        new_prices: [target.priceCentavos, target.salePriceCentavos],
        old_stock: before.stock,
        new_stock: target.stock,
      };
    });
  await lockVariants(tx, sql`${variants.id} = any(${sql.param(updates.map(update => update.id))})`);

  const hasOldPrices = sql`array[price_centavos, sale_price_centavos] = old_prices`;
  await tx.execute(sql`
    update variants set
      name = case when name = old_name then new_name else name end,
      price_centavos = case when ${hasOldPrices} then new_prices[1] else price_centavos end,
      sale_price_centavos = case when ${hasOldPrices} then new_prices[2] else sale_price_centavos end,
      stock = case
        when new_stock = old_stock then stock
        else greatest(new_stock - greatest(old_stock - stock, 0), 0)
      end
    from json_to_recordset(${JSON.stringify(updates)}) as updates(
      id uuid, old_name text, new_name text, old_prices bigint[], new_prices bigint[],
      old_stock integer, new_stock integer
    )
    where variants.id = updates.id and archived_at is null`);
}
