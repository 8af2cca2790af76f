import type { CartGroup, CartLine } from '@pasyal/core/contracts/carts';
import type { OrderMode } from '@pasyal/core/contracts/enums';
import { getStoreState } from '@pasyal/core/rules/storeHours';
import { getAvailableQty, getUnitPrice, type CartItem } from './cartItems';

function findLineIssue(item: CartItem): CartLine['issue'] {
  const availableQty = getAvailableQty(item);
  if (!item.isListed) return 'unavailable';
  if (availableQty === 0) return 'soldOut';
  return item.qty > availableQty ? 'insufficientStock' : null;
}

function serializeLine(item: CartItem): CartLine {
  const { productId, variantId, productName, variantName, imageUrl, qty, note } = item;
  const unitPriceCentavos = getUnitPrice(item);
  return {
    productId,
    variantId,
    productName,
    variantName,
    imageUrl,
    qty,
    maxQty: getAvailableQty(item),
    note,
    unitPriceCentavos,
    regularPriceCentavos: item.salePriceCentavos === null ? null : item.priceCentavos,
    previousPriceCentavos:
      item.seenPriceCentavos === unitPriceCentavos ? null : item.seenPriceCentavos,
    totalCentavos: unitPriceCentavos * qty,
    issue: findLineIssue(item),
  };
}

function findStoreIssue(item: CartItem, mode: OrderMode, now: Date): CartGroup['issue'] {
  const state = getStoreState(item.store, now);
  if (state !== 'open') return state;
  return item.category === 'services' && mode === 'delivery' ? 'pickupOnly' : null;
}

function createGroup(item: CartItem, mode: OrderMode, now: Date): CartGroup {
  const { paused, ...store } = item.store;
  return {
    store: { ...store, brand: item.brand, category: item.category },
    issue: findStoreIssue(item, mode, now),
    lines: [],
  };
}

/** Groups `items` by store, in the order of each store's first item. */
export function groupCartItems(items: CartItem[], mode: OrderMode, now: Date): CartGroup[] {
  const groupsByStoreId = new Map<string, CartGroup>();
  for (const item of items) {
    const group = groupsByStoreId.get(item.store.id) ?? createGroup(item, mode, now);
    group.lines.push(serializeLine(item));
    groupsByStoreId.set(item.store.id, group);
  }
  return [...groupsByStoreId.values()];
}
