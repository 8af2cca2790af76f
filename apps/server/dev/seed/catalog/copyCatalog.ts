import { sql } from 'drizzle-orm';
import type { SeedContext } from '../SeedContext';

/**
 * Copies the main mall's stores and products to the other malls: every 24-hour store, and about
 * three quarters of the rest. A copied product's ID is the original's with the end of the store's.
 */
export async function copyCatalogToOtherMalls({ tx, mainMall }: SeedContext): Promise<void> {
  await tx.execute(sql`
    with store_copies as (
      insert into stores (mall_id, brand_id, category, location, open_time, close_time, popularity)
      select malls.id, brand_id, category, location, stores.open_time, stores.close_time, popularity
      from stores
      join brands on brands.id = stores.brand_id
      join malls on malls.id <> ${mainMall.id}
      where stores.open_time = stores.close_time or md5(malls.name || brands.name) >= '4'
      returning id, mall_id, brand_id
    ), copies as (
      select
        products.*,
        (left(products.id::text, 24) || right(store_copies.id::text, 12))::uuid as copy_id,
        store_copies.id as copy_store_id,
        store_copies.mall_id as copy_mall_id
      from products
      join stores on stores.id = products.store_id
      join store_copies using (brand_id)
    ), product_copies as (
      insert into products (
        id, mall_id, store_id, name, description, section, image_urls, same_day_eligible,
        installment_plan_ids, perk, popularity
      )
      select
        copy_id, copy_mall_id, copy_store_id, name, description, section, image_urls,
        same_day_eligible, installment_plan_ids, perk, popularity
      from copies
    )
    insert into variants (
      product_id, store_id, sku, name, price_centavos, sale_price_centavos, stock, sort_index
    )
    select
      copy_id, copy_store_id, sku, variants.name, price_centavos, sale_price_centavos, stock,
      sort_index
    from variants
    join copies on copies.id = variants.product_id`);
}
