import type { Cart, cartEndpoints } from '@pasyal/core/contracts/carts';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { getStoreState } from '@pasyal/core/rules/storeHours';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { cartLines, carts } from '../../db/schema/carts';
import { addresses } from '../../db/schema/users';
import { ApiError, requireFound } from '../../errors';
import { findAddedVoucher, findClaimedCoupon } from './cartDiscounts';
import { getAvailableQty, getUnitPrice, type CatalogItem } from './cartItems';
import { emptyCart, loadCartEdit, lockCart, saveCartLines } from './cartLines';
import { getCart } from './priceCart';

type LineInput = InputOf<typeof cartEndpoints.setCartLine>;
type CartSelection = InputOf<typeof cartEndpoints.updateCart>;

function assertOrderable(item: CatalogItem, qty: number, now: Date): void {
  const { variantId, mallId, store } = item;
  if (!item.isListed) throw new ApiError('NOT_FOUND', `variantId ${variantId} is not listed`);
  if (!item.takesOrders)
    throw new ApiError('ORDERING_UNAVAILABLE', `mallId ${mallId} takes no orders`);

  const storeState = getStoreState(store, now);
  if (storeState === 'closed') throw new ApiError('STORE_CLOSED', `storeId ${store.id} is closed`);
  if (storeState === 'paused') throw new ApiError('STORE_PAUSED', `storeId ${store.id} is paused`);

  const availableQty = getAvailableQty(item);
  if (qty > availableQty) {
    throw new ApiError(
      'INSUFFICIENT_STOCK',
      `qty ${qty} exceeds availableQty ${availableQty} for variantId ${variantId}`,
      {
        availableQty,
      },
    );
  }
}

async function writeLine(
  { db, clock }: AppContext,
  userId: string,
  input: LineInput,
): Promise<void> {
  const { variantId, qty, replaceCart } = input;
  if (qty === 0) {
    await db
      .delete(cartLines)
      .where(and(eq(cartLines.userId, userId), eq(cartLines.variantId, variantId)));
    return;
  }

  const now = clock.now();
  const { items, savedCart } = await loadCartEdit(db, userId, [variantId]);
  const item = requireFound(items[0], `variantId ${variantId}`);
  const line = savedCart.lines.find(candidate => candidate.variantId === item.variantId);
  // A shopper can always lower a quantity or edit a note, also to resolve an issue of the line.
  if (qty > (line?.qty ?? 0)) assertOrderable(item, qty, now);

  const note = input.note ?? line?.note ?? '';
  const lines = [{ variantId, qty, note, seenPriceCentavos: getUnitPrice(item) }];
  await saveCartLines(db, { userId, mallId: item.mallId, savedCart, lines, replaceCart, now });
}

export async function setCartLine(
  context: AppContext,
  userId: string,
  input: LineInput,
): Promise<Cart> {
  await writeLine(context, userId, input);
  return getCart(context, userId);
}

async function assertOwnSelection(
  tx: Transaction,
  userId: string,
  selection: CartSelection,
): Promise<void> {
  const { addressId, userCouponId, voucherId } = selection;
  if (addressId) {
    // The lock keeps the address from being deleted before the cart refers to it.
    const [address] = await tx
      .select({ id: addresses.id })
      .from(addresses)
      .where(and(eq(addresses.id, addressId), eq(addresses.userId, userId)))
      .for('key share');
    requireFound(address, `addressId ${addressId}`);
  }
  if (userCouponId)
    requireFound(await findClaimedCoupon(tx, userId, userCouponId), `userCouponId ${userCouponId}`);
  if (voucherId)
    requireFound(await findAddedVoucher(tx, userId, voucherId), `voucherId ${voucherId}`);
}

export async function updateCart(
  context: AppContext,
  userId: string,
  selection: CartSelection,
): Promise<Cart> {
  await runTransaction(context.db, async tx => {
    await assertOwnSelection(tx, userId, selection);
    const values = { ...selection, userId };
    await tx.insert(carts).values(values).onConflictDoUpdate({ target: carts.userId, set: values });
  });
  return getCart(context, userId);
}

export async function clearCart(context: AppContext, userId: string): Promise<Cart> {
  await runTransaction(context.db, async tx => {
    await lockCart(tx, userId);
    await emptyCart(tx, userId);
  });
  return getCart(context, userId);
}
