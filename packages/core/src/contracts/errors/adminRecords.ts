export const ADMIN_RECORD_ERROR_STATUSES = {} as const;
