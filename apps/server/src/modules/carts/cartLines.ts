import { MAX_CART_LINE_COUNT } from '@pasyal/core/contracts/carts';
import { and, eq, isNull, ne, or, sql } from 'drizzle-orm';
import {
  definePreparedQuery,
  getOnlyRow,
  runTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../../db/database';
import { buildJsonArray, buildJsonObject, selectJson } from '../../db/json';
import { cartLines, carts } from '../../db/schema/carts';
import { malls } from '../../db/schema/malls';
import { users } from '../../db/schema/users';
import { ApiError } from '../../errors';
import { catalogItemsJson, type CatalogItem } from './cartItems';

interface SavedLine {
  variantId: string;
  qty: number;
  note: string;
}

interface SavedCart {
  version: number;
  lines: SavedLine[];
}

interface LineChanges {
  userId: string;
  mallId: string;
  savedCart: SavedCart;
  lines: (SavedLine & { seenPriceCentavos: number })[];
  replaceCart: boolean;
  now: Date;
}

const userIdPlaceholder = sql.placeholder('userId');

const selectCartEdit = definePreparedQuery(db =>
  db
    .select({
      items: catalogItemsJson,
      savedCart: buildJsonObject({
        version: sql<number>`coalesce(${carts.version}, 0)`,
        lines: buildJsonArray(
          selectJson({ variantId: cartLines.variantId, qty: cartLines.qty, note: cartLines.note })
            .from(cartLines)
            .where(eq(cartLines.userId, userIdPlaceholder)),
        ),
      }),
    })
    .from(users)
    .leftJoin(carts, eq(carts.userId, users.id))
    .where(eq(users.id, userIdPlaceholder))
    .prepare('select_cart_edit'),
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

/** Locks the cart and writes the lines. For another mall or version it writes and returns nothing. */
const upsertLines = definePreparedQuery(db => {
  const mallId = sql.placeholder('mallId');
  const lockedCart = db.$with('locked_cart').as(
    db
      .insert(carts)
      .values({ userId: userIdPlaceholder, mallId, version: 1 })
      .onConflictDoUpdate({
        target: carts.userId,
        set: { mallId: sql`excluded.mall_id`, version: sql`${carts.version} + 1` },
        setWhere: and(
          eq(carts.version, sql.placeholder('version')),
          or(isNull(carts.mallId), eq(carts.mallId, mallId)),
        ),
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

/** Returns what `saveCartLines` and its callers need: the cart as saved, and the variants to add. */
export async function loadCartEdit(
  db: Queryable,
  userId: string,
  variantIds: string[],
): Promise<{ savedCart: SavedCart; items: CatalogItem[] }> {
  return getOnlyRow(await selectCartEdit(db).execute({ userId, variantIds }));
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

function fitsLineLimit(savedCart: SavedCart, lines: SavedLine[]): boolean {
  const variantIds = new Set([...savedCart.lines, ...lines].map(line => line.variantId));
  return variantIds.size <= MAX_CART_LINE_COUNT;
}

/**
 * Inserts each of `changes.lines`, or overwrites the cart's line of the same variant. That takes one
 * statement, unless the cart is full, is of another mall, or has changed since `changes.savedCart`.
 */
export async function saveCartLines(db: Database, changes: LineChanges): Promise<void> {
  const { userId, mallId, savedCart, lines, now } = changes;
  const values = { userId, mallId, now, linesJson: JSON.stringify(lines) };
  if (fitsLineLimit(savedCart, lines)) {
    const [writtenCart] = await upsertLines(db).execute({ ...values, version: savedCart.version });
    if (writtenCart) return;
  }

  await runTransaction(db, async tx => {
    await lockCart(tx, userId);
    await changeMall(tx, changes);
    const { savedCart: lockedCart } = await loadCartEdit(tx, userId, []);
    if (!fitsLineLimit(lockedCart, lines))
      throw new ApiError('CART_FULL', `line count exceeds ${MAX_CART_LINE_COUNT}`);
    await upsertLines(tx).execute({ ...values, version: lockedCart.version });
  });
}
