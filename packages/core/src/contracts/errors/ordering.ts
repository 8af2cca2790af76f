export const ORDERING_ERROR_STATUSES = {
  /** The mall is deals-only. */
  ORDERING_UNAVAILABLE: 409,
  STORE_CLOSED: 409,
  STORE_PAUSED: 409,
  /** `details.availableQty` is 0 when the variant is sold out. */
  INSUFFICIENT_STOCK: 409,
  /** `details.mallName` names the cart's mall. Repeat the request with `replaceCart`. */
  CART_MALL_MISMATCH: 409,
  CART_FULL: 409,
  /** The cart has a blocker, or another total or fulfillment date than the request expects. */
  CART_CHANGED: 409,
  TOO_MANY_UNPAID_ORDERS: 409,
  ORDER_NOT_PAYABLE: 409,
  /** `details.status` is the current status, which does not allow the action. */
  ORDER_STATUS_CONFLICT: 409,
  SUB_ORDER_NOT_CANCELLABLE: 409,
  CONTACT_REQUIRED: 422,
  PAYMENT_METHOD_UNAVAILABLE: 422,
  PICKUP_CODE_INVALID: 422,
  DELIVERY_CODE_INVALID: 422,
} as const;
