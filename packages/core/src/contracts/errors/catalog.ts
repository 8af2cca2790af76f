export const CATALOG_ERROR_STATUSES = {} as const;
