import type { OrderMode, OrderStatus, PaymentMethod, PaymentStatus } from '../contracts/enums';
import type { StatusReason } from '../contracts/orders';
import type { RefundReason } from '../contracts/payments';
import { formatCode } from './text';

export const ORDER_MODE_LABELS: Record<OrderMode, string> = {
  delivery: 'Delivery',
  pickup: 'Pickup',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  wallet: 'Mobile wallet',
  banking: 'Online banking',
  cod: 'Cash on delivery',
  installment: 'Installment',
};

export const PAYMENT_STATUS_LABELS: Record<PaymentStatus, string> = {
  pending: 'Unpaid',
  paid: 'Paid',
  failed: 'Payment failed',
  refunded: 'Refunded',
};

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  pending: 'Placed',
  accepted: 'Preparing',
  ready: 'Ready',
  out_for_delivery: 'On the way',
  completed: 'Completed',
  cancelled: 'Cancelled',
  rejected: 'Declined',
};

export const STATUS_REASON_LABELS: Record<StatusReason, string> = {
  storeBusy: 'The store is too busy',
  storeClosing: 'The store is closing',
  cannotFulfill: 'The store can’t prepare this order',
  outOfStock: 'Out of stock',
  acceptTimeout: 'The store didn’t respond in time',
  paymentTimeout: 'Not paid within 30 minutes',
  shopperRequest: 'Cancelled on request',
  deliveryFailed: 'The delivery couldn’t be completed',
  notCollected: 'Not picked up',
  mallCancelled: 'Cancelled by the mall',
};

export const REFUND_REASON_LABELS: Record<RefundReason, string> = {
  cancelled: 'Cancelled',
  rejected: 'Declined by the store',
  outOfStock: 'Out of stock',
  latePayment: 'The payment arrived too late',
  duplicatePayment: 'Paid twice',
  amountMismatch: 'Wrong amount charged',
  overpayment: 'Paid more than was due',
};

/** Formats `7K4M29` as "7K4-M29". */
export function formatOrderNumber(orderNumber: string): string {
  return formatCode(orderNumber, 3, '-');
}

interface LabeledOrder {
  status: OrderStatus;
  mode: OrderMode;
  paymentStatus?: PaymentStatus;
  paymentDueAt?: string | null;
}

/** Returns the status of an order or a sub-order in the shopper's words. */
export function formatOrderStatus(order: LabeledOrder): string {
  const { status, mode, paymentStatus, paymentDueAt } = order;
  if (paymentDueAt) return paymentStatus === 'failed' ? 'Payment failed' : 'Awaiting payment';
  if (status === 'ready' && mode === 'pickup') return 'Ready for pickup';
  if (status === 'completed') return mode === 'pickup' ? 'Picked up' : 'Delivered';
  return ORDER_STATUS_LABELS[status];
}
