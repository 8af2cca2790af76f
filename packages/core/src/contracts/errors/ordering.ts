export const ORDERING_ERROR_STATUSES = {} as const;
