import type { AdminVariant } from '@pasyal/core/contracts/admin/products';
import { formatInteger } from '@pasyal/core/rules/text';
import { and, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { products, variants, type ProductRow, type VariantRow } from '../../db/schema/catalog';
import { ApiError } from '../../errors';
import { getChanges, type Changes } from '../audit/changes';
import { createFieldError } from './runAuditedChange';

type ProductKey = Pick<ProductRow, 'id' | 'storeId'>;

/** Locks in ID order and before the product, as checkouts do, to prevent deadlocks. */
export function lockVariants(tx: Transaction, condition: SQL): Promise<VariantRow[]> {
  return tx
    .select()
    .from(variants)
    .where(and(condition, isNull(variants.archivedAt)))
    .orderBy(variants.id)
    .for('no key update');
}

async function requireUnusedSkus(
  tx: Transaction,
  product: ProductKey,
  skus: string[],
): Promise<void> {
  const [duplicate] = await tx
    .select({ sku: variants.sku, productName: products.name })
    .from(variants)
    .innerJoin(products, eq(products.id, variants.productId))
    .where(
      and(
        eq(variants.storeId, product.storeId),
        inArray(variants.sku, skus),
        ne(variants.productId, product.id),
        isNull(variants.archivedAt),
      ),
    )
    .limit(1);
  if (duplicate)
    throw createFieldError(
      `variants.${skus.indexOf(duplicate.sku)}.sku`,
      `${duplicate.productName} has this SKU`,
    );
}

/** Keeps the current stock and flag unless the form edited them. Throws if both changed the stock. */
function mergeInventory(
  { loaded, stock, soldOut }: AdminVariant,
  current: VariantRow | undefined,
  index: number,
): Pick<VariantRow, 'stock' | 'soldOut'> {
  if (!loaded) return { stock, soldOut };
  if (!current) throw new ApiError('RECORD_CHANGED', `product has no variantId ${loaded.id}`);

  const isStockEdited = stock !== loaded.stock;
  if (isStockEdited && current.stock !== loaded.stock && current.stock !== stock) {
    throw new ApiError(
      'RECORD_CHANGED',
      `stock of variantId ${current.id} changed from ${loaded.stock} to ${current.stock}`,
      {
        fields: {
          [`variants.${index}.stock`]: `Changed to ${formatInteger(current.stock)} meanwhile`,
        },
        currentValues: { [`variants.${index}.loaded.stock`]: current.stock },
      },
    );
  }
  return {
    stock: isStockEdited ? stock : current.stock,
    soldOut: soldOut === loaded.soldOut ? current.soldOut : soldOut,
  };
}

/** Replaces the locked `currentRows` of `product` with `formVariants`, and returns what changed. */
export async function saveVariants(
  tx: Transaction,
  {
    product,
    currentRows,
    formVariants,
    now,
  }: { product: ProductKey; currentRows: VariantRow[]; formVariants: AdminVariant[]; now: Date },
): Promise<Changes> {
  const skus = formVariants.map(variant => variant.sku);
  await requireUnusedSkus(tx, product, skus);

  const currentSkus = currentRows
    .toSorted((first, second) => first.sortIndex - second.sortIndex)
    .map(row => row.sku);
  const changes = getChanges({ skus: currentSkus }, { skus });
  const rows = formVariants.map((variant, sortIndex) => {
    const { loaded, sku, ...fields } = variant;
    const current = currentRows.find(row => row.id === loaded?.id);
    const values = { ...fields, ...mergeInventory(variant, current, sortIndex) };
    Object.assign(changes, getChanges(current ?? {}, values, `${sku}.`));
    return {
      ...values,
      id: current?.id,
      sku,
      sortIndex,
      productId: product.id,
      storeId: product.storeId,
    };
  });

  // Archiving every variant first frees the SKUs, so that two variants can swap theirs. The upsert
  // restores those that remain.
  await tx
    .update(variants)
    .set({ archivedAt: now })
    .where(and(eq(variants.productId, product.id), isNull(variants.archivedAt)));
  await tx
    .insert(variants)
    .values(rows)
    .onConflictDoUpdate({
      target: variants.id,
      set: {
        sku: sql`excluded.sku`,
        name: sql`excluded.name`,
        priceCentavos: sql`excluded.price_centavos`,
        salePriceCentavos: sql`excluded.sale_price_centavos`,
        stock: sql`excluded.stock`,
        soldOut: sql`excluded.sold_out`,
        sortIndex: sql`excluded.sort_index`,
        archivedAt: null,
      },
    });
  return changes;
}
