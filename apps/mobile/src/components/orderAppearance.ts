import type { OrderStatus } from '@pasyal/core/contracts/enums';
import type { Tone } from '../design-system/tokens/colors';
import type { IllustrationName } from '../design-system/tokens/illustrations';

interface OrderAppearance {
  tone: Tone;
  illustration: IllustrationName;
}

const APPEARANCES: Record<OrderStatus, OrderAppearance> = {
  pending: { tone: 'info', illustration: 'hourglass' },
  accepted: { tone: 'info', illustration: 'parcel' },
  ready: { tone: 'success', illustration: 'bags' },
  out_for_delivery: { tone: 'success', illustration: 'scooter' },
  completed: { tone: 'neutral', illustration: 'confetti' },
  cancelled: { tone: 'error', illustration: 'receipt' },
  rejected: { tone: 'error', illustration: 'receipt' },
};

/** Returns the badge tone and the artwork for the status of an order or a sub-order. */
export function getOrderAppearance(order: {
  status: OrderStatus;
  paymentDueAt?: string | null;
}): OrderAppearance {
  return order.paymentDueAt ? { tone: 'warning', illustration: 'card' } : APPEARANCES[order.status];
}
