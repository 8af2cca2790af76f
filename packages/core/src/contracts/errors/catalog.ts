export const CATALOG_ERROR_STATUSES = { FAVORITES_FULL: 409 } as const;
