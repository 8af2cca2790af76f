export const DEAL_ERROR_STATUSES = {} as const;
