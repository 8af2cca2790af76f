import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database';
import { products, variants } from '../../src/db/schema/catalog';
import { getTestContext } from '../testServer';

/** Returns the ID of the cheapest variant of the product named `productName` at `mallId`. */
export async function getDemoVariantId(mallId: string, productName: string) {
  const rows = await getTestContext()
    .db.select({ id: variants.id })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(and(eq(products.mallId, mallId), eq(products.name, productName)))
    .orderBy(variants.priceCentavos)
    .limit(1);
  return getOnlyRow(rows).id;
}
