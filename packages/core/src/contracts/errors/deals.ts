export const DEAL_ERROR_STATUSES = {
  COUPON_CODE_UNKNOWN: 404,
  COUPON_FULLY_CLAIMED: 409,
  COUPON_ALREADY_CLAIMED: 409,
  COUPON_NOT_STARTED: 409,
  COUPON_EXPIRED: 409,
  /** `details.usedAt` is the time of the first use. */
  COUPON_ALREADY_USED: 409,
  /** `details.brandName` is the brand that accepts the coupon. */
  COUPON_OTHER_BRAND: 409,
  /** `details.mallName` is the mall that accepts the coupon. */
  COUPON_OTHER_MALL: 409,
  VOUCHER_CODE_UNKNOWN: 404,
  VOUCHER_EXPIRED: 409,
  VOUCHER_ALREADY_USED: 409,
  LOYALTY_CARD_UNKNOWN: 404,
  LOYALTY_CARD_IN_USE: 409,
  LOYALTY_LINK_EXISTS: 409,
  LOYALTY_LINK_REQUIRED: 403,
} as const;
