import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { products } from '../../../db/schema/catalog';
import { splitIntoBatches } from '../collections';
import type { ExportFilter } from '../Importer';
import { listStores } from '../stores/currentStores';
import { loadProducts } from './currentProducts';
import { loadInstallmentLabels } from './installmentLabels';
import type { ProductValues } from './productValues';

export async function* exportProducts(
  db: Queryable,
  filter: ExportFilter,
): AsyncGenerator<ProductValues[]> {
  const installmentLabels = await loadInstallmentLabels(db);
  for (const { id: storeId, mall, brand } of await listStores(db, filter)) {
    const productRows = await db
      .select({ id: products.id })
      .from(products)
      .where(and(eq(products.storeId, storeId), isNull(products.archivedAt)))
      .orderBy(products.name, products.id);
    for (const productIds of splitIntoBatches(productRows.map(row => row.id))) {
      const batch = await loadProducts(db, productIds, installmentLabels);
      yield batch.flatMap(({ values, variants }) =>
        variants.map(variant => ({
          mall,
          brand,
          exportedStock: variant.stock,
          ...values,
          ...variant,
        })),
      );
    }
  }
}
