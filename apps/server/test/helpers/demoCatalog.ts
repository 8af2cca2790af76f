import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database';
import { products, variants } from '../../src/db/schema/catalog';
import { searchCatalog } from '../../src/modules/search/searchCatalog';
import { getTestContext } from '../testServer';

/** Returns the summary of the demo product at `mallId` whose name starts with `name`. */
export async function getProductByName(mallId: string, name: string) {
  const { items } = await searchCatalog(getTestContext(), {
    mallId,
    query: name,
    sort: 'popular',
    limit: 20,
  });
  const product = items.find(item => item.name.startsWith(name));
  if (!product) throw new Error(`no product named "${name}" at mallId ${mallId}`);
  return product;
}

/** Stores an image of any proportions and colors, like an operator's photo, and returns its URL. */
export async function createPhoto(width: number, height: number, background: [string, string]) {
  const { saveArtwork } = await import('../../dev/seed/artwork');
  const size = Math.round(Math.min(width, height) * 0.8);
  const layers = [{ emoji: 'guitar', x: width / 2, y: height / 2, size }];
  return saveArtwork(getTestContext().mediaStorage, { width, height, background, layers });
}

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
