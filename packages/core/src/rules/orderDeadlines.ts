import type { OrderStatus, PaymentMethod, PaymentStatus } from '../contracts/enums';

const MINUTE_MS = 60_000;

export const PAYMENT_TIMEOUT_MINUTES = 30;
export const SAME_DAY_ACCEPT_TIMEOUT_MINUTES = 30;
export const NEXT_DAY_ACCEPT_TIMEOUT_MINUTES = 24 * 60;

export const UNPAID_STATUSES: PaymentStatus[] = ['pending', 'failed'];

export interface PaymentState {
  status: OrderStatus;
  paymentMethod: PaymentMethod;
  paymentStatus: PaymentStatus;
}

/** True while an order needs an online payment. Its stores do not see it until then. */
export function isAwaitingPayment({ status, paymentMethod, paymentStatus }: PaymentState): boolean {
  return status === 'pending' && paymentMethod !== 'cod' && UNPAID_STATUSES.includes(paymentStatus);
}

/** Returns when the order is cancelled for lack of payment, or null if it awaits none. */
export function getPaymentDueAt(order: PaymentState & { createdAt: Date }): Date | null {
  if (!isAwaitingPayment(order)) return null;
  return new Date(order.createdAt.getTime() + PAYMENT_TIMEOUT_MINUTES * MINUTE_MS);
}

/** Returns when a sub-order that entered its store's queue at `queuedAt` is rejected if still pending. */
export function getAcceptDueAt(queuedAt: Date, isSameDay: boolean): Date {
  const minutes = isSameDay ? SAME_DAY_ACCEPT_TIMEOUT_MINUTES : NEXT_DAY_ACCEPT_TIMEOUT_MINUTES;
  return new Date(queuedAt.getTime() + minutes * MINUTE_MS);
}
