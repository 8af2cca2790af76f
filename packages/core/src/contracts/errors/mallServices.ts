export const MALL_SERVICE_ERROR_STATUSES = {} as const;
