import { z } from 'zod';
import { ACCOUNT_ERROR_STATUSES } from './errors/account';
import { ADMIN_RECORD_ERROR_STATUSES } from './errors/adminRecords';
import { CATALOG_ERROR_STATUSES } from './errors/catalog';
import { COMMON_ERROR_STATUSES } from './errors/common';
import { DEAL_ERROR_STATUSES } from './errors/deals';
import { IMPORT_ERROR_STATUSES } from './errors/imports';
import { MALL_SERVICE_ERROR_STATUSES } from './errors/mallServices';
import { ORDERING_ERROR_STATUSES } from './errors/ordering';

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  ...COMMON_ERROR_STATUSES,
  ...ACCOUNT_ERROR_STATUSES,
  ...CATALOG_ERROR_STATUSES,
  ...ORDERING_ERROR_STATUSES,
  ...DEAL_ERROR_STATUSES,
  ...MALL_SERVICE_ERROR_STATUSES,
  ...ADMIN_RECORD_ERROR_STATUSES,
  ...IMPORT_ERROR_STATUSES,
};
export type ErrorCode = keyof typeof ERROR_STATUSES;

const errorDetailsSchema = z.looseObject({
  /** A message in the user's words for each invalid field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  retryAfterSeconds: z.int().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  /** For developers. Clients derive the text that users see from `code`. */
  message: z.string(),
  details: errorDetailsSchema.optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
