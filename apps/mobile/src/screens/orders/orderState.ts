import type { Order } from '@pasyal/core/contracts/orders';
import { formatDay, getInstant, type Instant } from '@pasyal/core/rules/manilaTime';

export function wasCharged({ paymentStatus }: Order): boolean {
  return paymentStatus === 'paid' || paymentStatus === 'refunded';
}

/** Returns, for example, "Arrives today" for an active delivery. */
export function describeArrival({ fulfillmentDate }: Order, now: Instant): string {
  const day = formatDay(getInstant(fulfillmentDate), now);
  return day === 'Today' || day === 'Tomorrow' ? `Arrives ${day.toLowerCase()}` : 'Running late';
}
