import { MAX_CART_LINE_COUNT } from '@pasyal/core/contracts/carts';
import { and, eq, isNull, ne, or, sql } from 'drizzle-orm';
import {
  definePreparedQuery,
  runTransaction,
  type Database,
  type Transaction,
} from '../../db/database';
import { cartLines, carts } from '../../db/schema/carts';
import { malls } from '../../db/schema/malls';
import { ApiError } from '../../errors';

interface SavedLine {
  variantId: string;
  qty: number;
  note: string;
}

interface LineChanges {
  userId: string;
  mallId: string;
  currentLines: SavedLine[];
  lines: (SavedLine & { seenPriceCentavos: number })[];
  replaceCart: boolean;
  now: Date;
}

const userIdPlaceholder = sql.placeholder('userId');

const selectLines = definePreparedQuery(db =>
  db
    .select({ variantId: cartLines.variantId, qty: cartLines.qty, note: cartLines.note })
    .from(cartLines)
    .where(eq(cartLines.userId, userIdPlaceholder))
    .prepare('select_cart_lines'),
);

// The update changes no value; it locks the row that already exists.
const upsertCart = definePreparedQuery(db =>
  db
    .insert(carts)
    .values({ userId: userIdPlaceholder })
    .onConflictDoUpdate({ target: carts.userId, set: { mode: carts.mode } })
    .prepare('upsert_cart'),
);

const resetCart = definePreparedQuery(db =>
  db
    .with(
      db
        .$with('deleted_lines')
        .as(db.delete(cartLines).where(eq(cartLines.userId, userIdPlaceholder))),
    )
    .update(carts)
    .set({ mallId: null, userCouponId: null, voucherId: null })
    .where(eq(carts.userId, userIdPlaceholder))
    .prepare('reset_cart'),
);

/** Locks the cart and writes the lines. For a cart of another mall it writes and returns nothing. */
const upsertLines = definePreparedQuery(db => {
  const mallId = sql.placeholder('mallId');
  const lockedCart = db.$with('locked_cart').as(
    db
      .insert(carts)
      .values({ userId: userIdPlaceholder, mallId })
      .onConflictDoUpdate({
        target: carts.userId,
        set: { mallId: sql`excluded.mall_id` },
        setWhere: or(isNull(carts.mallId), eq(carts.mallId, mallId)),
      })
      .returning({ userId: carts.userId }),
  );
  const savedLines = db.$with('saved_lines', {}).as(sql`
    insert into cart_lines (user_id, created_at, variant_id, qty, note, seen_price_centavos)
    select locked_cart.user_id, ${sql.placeholder('now')}, line.*
    from locked_cart, json_to_recordset(${sql.placeholder('linesJson')})
      as line("variantId" uuid, qty integer, note text, "seenPriceCentavos" bigint)
    on conflict (user_id, variant_id) do update
    set qty = excluded.qty, note = excluded.note, seen_price_centavos = excluded.seen_price_centavos`);
  return db.with(lockedCart, savedLines).select().from(lockedCart).prepare('upsert_cart_lines');
});

export function listSavedLines(db: Database, userId: string): Promise<SavedLine[]> {
  return selectLines(db).execute({ userId });
}

/** Serializes the cart changes and checkouts of one user until `tx` ends. */
export async function lockCart(tx: Transaction, userId: string): Promise<void> {
  await upsertCart(tx).execute({ userId });
}

/** Empties a locked cart. The mode and the address stay for the next order. */
export async function emptyCart(tx: Transaction, userId: string): Promise<void> {
  await resetCart(tx).execute({ userId });
}

/** Moves a locked cart to `mallId`. Lines of another mall are removed only if `replaceCart` is set. */
async function changeMall(
  tx: Transaction,
  { userId, mallId, replaceCart }: LineChanges,
): Promise<void> {
  const [otherMall] = await tx
    .select({ id: malls.id, name: malls.name })
    .from(cartLines)
    .innerJoin(carts, eq(carts.userId, cartLines.userId))
    .innerJoin(malls, eq(malls.id, carts.mallId))
    .where(and(eq(cartLines.userId, userId), ne(malls.id, mallId)))
    .limit(1);
  if (otherMall && !replaceCart) {
    throw new ApiError(
      'CART_MALL_MISMATCH',
      `cart has mallId ${otherMall.id}, item has mallId ${mallId}`,
      {
        mallName: otherMall.name,
      },
    );
  }
  if (otherMall) await emptyCart(tx, userId);
  await tx.update(carts).set({ mallId }).where(eq(carts.userId, userId));
}

function assertLineLimit({ currentLines, lines }: LineChanges): void {
  const lineCount = new Set([...currentLines, ...lines].map(line => line.variantId)).size;
  if (lineCount > MAX_CART_LINE_COUNT)
    throw new ApiError('CART_FULL', `line count ${lineCount} exceeds ${MAX_CART_LINE_COUNT}`);
}

/** Inserts each of `changes.lines`, or overwrites the cart's line of the same variant. */
export async function saveCartLines(db: Database, changes: LineChanges): Promise<void> {
  const { userId, mallId, lines, now } = changes;
  assertLineLimit(changes);
  const values = { userId, mallId, now, linesJson: JSON.stringify(lines) };
  const [cartOfSameMall] = await upsertLines(db).execute(values);
  if (cartOfSameMall) return;

  await runTransaction(db, async tx => {
    await lockCart(tx, userId);
    await changeMall(tx, changes);
    await upsertLines(tx).execute(values);
  });
}
