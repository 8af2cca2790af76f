import { MAX_CART_LINE_COUNT } from '@pasyal/core/contracts/carts';
import type { OrderStatus } from '@pasyal/core/contracts/enums';
import type { ORDERING_ERROR_STATUSES } from '@pasyal/core/contracts/errors/ordering';
import type { ErrorMessages } from '../RequestError';

/** Shoppers and staff both read these. */
const STATUS_CONFLICT_MESSAGES: Record<OrderStatus, string> = {
  pending: 'This order hasn’t been accepted yet.',
  accepted: 'This order is already being prepared.',
  ready: 'This order is already packed and ready.',
  out_for_delivery: 'This order is already on the way.',
  completed: 'This order has already been completed.',
  cancelled: 'This order has been cancelled.',
  rejected: 'This order has been declined.',
};

export const ORDERING_ERROR_MESSAGES: ErrorMessages<keyof typeof ORDERING_ERROR_STATUSES> = {
  ORDERING_UNAVAILABLE: 'This mall doesn’t offer delivery or pickup yet.',
  STORE_CLOSED: 'This store is closed right now.',
  STORE_PAUSED: 'This store isn’t taking orders right now.',
  INSUFFICIENT_STOCK: ({ availableQty }) =>
    availableQty ? `Only ${Number(availableQty)} left` : 'Sorry, that just sold out.',
  CART_MALL_MISMATCH: ({ mallName }) => `Your cart has items from ${String(mallName)}.`,
  CART_FULL: `Your cart holds up to ${MAX_CART_LINE_COUNT} different items.`,
  CART_CHANGED: 'Your cart changed, so we didn’t place the order',
  TOO_MANY_UNPAID_ORDERS: 'You have too many unpaid orders. Pay for or cancel one first.',
  ORDER_NOT_PAYABLE: 'This order is no longer waiting for a payment.',
  ORDER_STATUS_CONFLICT: ({ status }) => STATUS_CONFLICT_MESSAGES[status as OrderStatus],
  SUB_ORDER_NOT_CANCELLABLE: 'This part of your order can’t be cancelled on its own.',
  CONTACT_REQUIRED: 'Add your name and mobile number first.',
  PAYMENT_METHOD_UNAVAILABLE: 'That way to pay isn’t available for this order. Choose another.',
  PICKUP_CODE_INVALID: 'No order at this store has that pickup code.',
  DELIVERY_CODE_INVALID: 'That delivery code doesn’t match.',
};
