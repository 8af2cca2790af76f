import type { Cart, CartBlocker, CartGroup, CartLine } from '@pasyal/core/contracts/carts';
import { formatLocalTime } from '@pasyal/core/rules/manilaTime';

const BLOCKER_MESSAGES: Record<CartBlocker, string> = {
  empty: 'Your cart is empty.',
  orderingUnavailable: 'This mall isn’t taking orders right now.',
  storeUnavailable: 'A store in your cart isn’t taking orders.',
  itemUnavailable: 'Some items in your cart aren’t available.',
  pickupOnly: 'Services can’t be delivered. Switch to Pickup.',
  addressRequired: 'Add an address, or switch to Pickup.',
  addressOutOfRange: 'Choose a closer address, or switch to Pickup.',
};

/** Returns why the cart cannot be ordered, or undefined if it can. */
export function describeBlocker({ blockers: [blocker] }: Cart): string | undefined {
  return blocker && BLOCKER_MESSAGES[blocker];
}

export function describeLineIssue({ issue, maxQty }: CartLine): string | null {
  const messages = {
    unavailable: 'No longer available',
    soldOut: 'Sold out',
    insufficientStock: `Only ${maxQty} left`,
  };
  return issue && messages[issue];
}

export function describeGroupIssue({ issue, store }: CartGroup): string | null {
  const messages = {
    closed: `Closed until ${formatLocalTime(store.openTime)}`,
    paused: 'Not taking orders right now',
    pickupOnly: 'Pickup only',
  };
  return issue && messages[issue];
}
