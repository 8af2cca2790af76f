import type { StoreState } from './storeHours';

export type StoreBlocker = 'dealsOnly' | 'otherMall' | 'closed' | 'paused';
export type PurchaseBlocker = StoreBlocker | 'soldOut';

interface StoreAvailability {
  mallId: string;
  fullService: boolean;
  storeState: StoreState;
}

/** Returns why a shopper at `chosenMallId` cannot order from a store, or undefined if they can. */
export function getStoreBlocker(
  { mallId, fullService, storeState }: StoreAvailability,
  chosenMallId: string,
): StoreBlocker | undefined {
  if (!fullService) return 'dealsOnly';
  // Checked before the mall, so that nobody clears a cart to switch to a store that takes no orders.
  if (storeState !== 'open') return storeState;
  return mallId === chosenMallId ? undefined : 'otherMall';
}

export function getPurchaseBlocker(
  product: StoreAvailability & { stock: number },
  chosenMallId: string,
): PurchaseBlocker | undefined {
  return product.stock === 0 ? 'soldOut' : getStoreBlocker(product, chosenMallId);
}
