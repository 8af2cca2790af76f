import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../../db/database';
import { matchAnyId } from '../../db/placeholders';
import { variants } from '../../db/schema/catalog';
import { ApiError } from '../../errors';

/** An order has at most one line of each variant. */
interface StockLine {
  variantId: string;
  qty: number;
}

const selectVariantsForUpdate = definePreparedQuery(db =>
  db
    .select({
      id: variants.id,
      stock: variants.stock,
      isForSale: sql<boolean>`not ${variants.soldOut} and ${variants.archivedAt} is null`,
    })
    .from(variants)
    .where(matchAnyId(variants.id, 'variantIds'))
    .orderBy(variants.id)
    .for('no key update')
    .prepare('select_variants_for_update'),
);

const addStock = definePreparedQuery(db =>
  db
    .update(variants)
    .set({ stock: sql`${variants.stock} + change.delta` })
    .from(
      sql`unnest(${sql.placeholder('variantIds')}::uuid[], ${sql.placeholder('deltas')}::int[]) as change(id, delta)`,
    )
    .where(sql`${variants.id} = change.id`)
    .prepare('add_stock'),
);

/** Throws CART_CHANGED if a concurrent checkout has left too little of any variant. */
export async function decrementStock(tx: Transaction, lines: StockLine[]): Promise<void> {
  const variantIds = lines.map(line => line.variantId);
  const lockedVariants = await selectVariantsForUpdate(tx).execute({ variantIds });
  const stockById = new Map(
    lockedVariants.map(({ id, stock, isForSale }) => [id, isForSale ? stock : 0]),
  );
  for (const { variantId, qty } of lines) {
    const stock = stockById.get(variantId) ?? 0;
    if (qty > stock)
      throw new ApiError(
        'CART_CHANGED',
        `qty ${qty} exceeds stock ${stock} for variantId ${variantId}`,
      );
  }
  await addStock(tx).execute({ variantIds, deltas: lines.map(line => -line.qty) });
}

export async function restoreStock(tx: Transaction, lines: StockLine[]): Promise<void> {
  const variantIds = lines.map(line => line.variantId);
  await selectVariantsForUpdate(tx).execute({ variantIds });
  await addStock(tx).execute({ variantIds, deltas: lines.map(line => line.qty) });
}
