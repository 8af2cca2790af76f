import type { InputOf, ResponseOf } from '@pasyal/core/contracts/endpoint';
import type { orderEndpoints } from '@pasyal/core/contracts/orders';
import { getStoreState } from '@pasyal/core/rules/storeHours';
import type { AppContext } from '../../context';
import { getOnlyRow } from '../../db/database';
import { getAvailableQty, getUnitPrice, type CatalogItem } from '../carts/cartItems';
import { loadCartEdit, saveCartLines } from '../carts/cartLines';
import { getCart } from '../carts/priceCart';
import { loadOrder, requireOwner } from './orderRecords';

type ReorderResult = ResponseOf<typeof orderEndpoints.reorder>;
type ChangeReason = ReorderResult['changedItems'][number]['reason'];

function findChangeReason(item: CatalogItem, qty: number, now: Date): ChangeReason | undefined {
  const availableQty = getAvailableQty(item);
  if (!item.isListed || !item.takesOrders) return 'unavailable';
  if (availableQty === 0) return 'soldOut';
  if (getStoreState(item.store, now) !== 'open') return 'storeUnavailable';
  return qty > availableQty ? 'qtyReduced' : undefined;
}

/** Sets quantities instead of adding to them, so that a repeated request changes nothing. */
export async function reorder(
  context: AppContext,
  userId: string,
  { orderId, replaceCart }: InputOf<typeof orderEndpoints.reorder>,
): Promise<ReorderResult> {
  const { db, clock } = context;
  const now = clock.now();
  const { mallId, subOrders } = requireOwner(await loadOrder(db, orderId), userId);
  const orderLines = subOrders.flatMap(subOrder => subOrder.lines);
  const { items, savedCart } = await loadCartEdit(
    db,
    userId,
    orderLines.map(line => line.variantId),
  );
  const candidates = orderLines.map(line => {
    const item = getOnlyRow(items.filter(({ variantId }) => variantId === line.variantId));
    return { ...line, item, reason: findChangeReason(item, line.qty, now) };
  });

  const lines = candidates
    .filter(({ reason }) => reason === undefined || reason === 'qtyReduced')
    .map(({ variantId, qty, note, item }) => ({
      variantId,
      qty: Math.min(qty, getAvailableQty(item)),
      note,
      seenPriceCentavos: getUnitPrice(item),
    }));
  if (lines.length > 0) {
    await saveCartLines(db, { userId, mallId, savedCart, lines, replaceCart, now });
  }
  return {
    cart: await getCart(context, userId),
    addedLineCount: lines.length,
    changedItems: candidates.flatMap(({ productName, reason }) =>
      reason ? { productName, reason } : [],
    ),
  };
}
