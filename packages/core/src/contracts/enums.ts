export const ROLES = ['shopper', 'staff', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const STORE_CATEGORIES = [
  'food',
  'grocery',
  'gadgets',
  'fashion',
  'essentials',
  'services',
] as const;
export type StoreCategory = (typeof STORE_CATEGORIES)[number];

export const PROMO_KINDS = ['banner', 'sale', 'news'] as const;
export type PromoKind = (typeof PROMO_KINDS)[number];

export const ORDER_MODES = ['delivery', 'pickup'] as const;
export type OrderMode = (typeof ORDER_MODES)[number];

export const PAYMENT_METHODS = ['card', 'wallet', 'banking', 'cod', 'installment'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_STATUSES = ['pending', 'paid', 'failed', 'refunded'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_ATTEMPT_STATUSES = ['pending', 'paid', 'failed'] as const;
export type PaymentAttemptStatus = (typeof PAYMENT_ATTEMPT_STATUSES)[number];

export const REFUND_STATUSES = ['pending', 'completed'] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

/** The status of a sub-order. An order's status is derived from those of its sub-orders. */
export const ORDER_STATUSES = [
  'pending',
  'accepted',
  'ready',
  'out_for_delivery',
  'completed',
  'cancelled',
  'rejected',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const DEAL_CATEGORIES = ['shopping', 'dining', 'entertainment', 'wellness'] as const;
export type DealCategory = (typeof DEAL_CATEGORIES)[number];

export const USER_COUPON_STATUSES = ['claimed', 'used', 'expired'] as const;
export type UserCouponStatus = (typeof USER_COUPON_STATUSES)[number];

export const PARKING_STATUSES = ['unpaid', 'paid'] as const;

export const NOTIFICATION_TOPICS = ['orders', 'parking', 'events', 'rewards'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];
