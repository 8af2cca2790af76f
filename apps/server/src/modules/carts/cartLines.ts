import { MAX_CART_LINE_COUNT } from '@pasyal/core/contracts/carts';
import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, getOnlyRow, type Transaction } from '../../db/database';
import { cartLines, carts } from '../../db/schema/carts';
import { malls } from '../../db/schema/malls';
import { ApiError } from '../../errors';

interface LockedCart {
  userId: string;
  /** The mall of the lines. It has no meaning while the cart is empty. */
  mallId: string | null;
  lines: { variantId: string; qty: number; note: string }[];
}

interface LineChanges {
  mallId: string;
  lines: { variantId: string; qty: number; note: string; seenPriceCentavos: number }[];
  replaceCart: boolean;
  now: Date;
}

// The update changes no value; it locks the row that already exists.
const upsertCart = definePreparedQuery(db =>
  db
    .insert(carts)
    .values({ userId: sql.placeholder('userId') })
    .onConflictDoUpdate({ target: carts.userId, set: { mode: carts.mode } })
    .returning({ mallId: carts.mallId })
    .prepare('upsert_cart'),
);

const selectLines = definePreparedQuery(db =>
  db
    .select({ variantId: cartLines.variantId, qty: cartLines.qty, note: cartLines.note })
    .from(cartLines)
    .where(eq(cartLines.userId, sql.placeholder('userId')))
    .prepare('select_cart_lines'),
);

/** Serializes the cart changes and checkouts of one user until `tx` ends. */
export async function lockCart(tx: Transaction, userId: string): Promise<LockedCart> {
  const { mallId } = getOnlyRow(await upsertCart(tx).execute({ userId }));
  return { userId, mallId, lines: await selectLines(tx).execute({ userId }) };
}

/** Keeps the mode and the address for the next order. */
export async function emptyCart(tx: Transaction, userId: string): Promise<void> {
  await tx
    .update(carts)
    .set({ mallId: null, userCouponId: null, voucherId: null })
    .where(eq(carts.userId, userId));
  await tx.delete(cartLines).where(eq(cartLines.userId, userId));
}

async function changeMall(
  tx: Transaction,
  cart: LockedCart,
  { mallId, replaceCart }: LineChanges,
): Promise<void> {
  if (cart.mallId && cart.lines.length > 0) {
    if (!replaceCart) {
      const { name } = getOnlyRow(await tx.select().from(malls).where(eq(malls.id, cart.mallId)));
      throw new ApiError(
        'CART_MALL_MISMATCH',
        `cart has mallId ${cart.mallId}, item has mallId ${mallId}`,
        {
          mallName: name,
        },
      );
    }
    await emptyCart(tx, cart.userId);
  }
  await tx.update(carts).set({ mallId }).where(eq(carts.userId, cart.userId));
}

function assertLineLimit(cart: LockedCart, changes: LineChanges): void {
  const lineCount = new Set([...cart.lines, ...changes.lines].map(line => line.variantId)).size;
  if (lineCount > MAX_CART_LINE_COUNT)
    throw new ApiError('CART_FULL', `line count ${lineCount} exceeds ${MAX_CART_LINE_COUNT}`);
}

/** Inserts each of `changes.lines`, or overwrites the cart's line of the same variant. */
export async function saveCartLines(
  tx: Transaction,
  cart: LockedCart,
  changes: LineChanges,
): Promise<void> {
  if (cart.mallId === changes.mallId) assertLineLimit(cart, changes);
  else await changeMall(tx, cart, changes);

  await tx
    .insert(cartLines)
    .values(changes.lines.map(line => ({ ...line, userId: cart.userId, createdAt: changes.now })))
    .onConflictDoUpdate({
      target: [cartLines.userId, cartLines.variantId],
      set: {
        qty: sql`excluded.qty`,
        note: sql`excluded.note`,
        seenPriceCentavos: sql`excluded.seen_price_centavos`,
      },
    });
}
