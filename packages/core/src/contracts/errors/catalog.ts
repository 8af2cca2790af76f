export const CATALOG_ERROR_STATUSES = {
  FAVORITES_FULL: 409,
  /** `details.stock` is the current stock. */
  STOCK_CHANGED: 409,
} as const;
