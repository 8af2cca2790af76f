import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { createTextSchema, idSchema, timestampSchema } from '../fields';
import { createListSchema, listRequestFields } from './lists';

const auditEntrySchema = z.object({
  id: idSchema,
  actorName: z.string(),
  action: z.string(),
  resource: z.string(),
  recordId: idSchema.nullable(),
  recordLabel: z.string(),
  /** Keyed by field. Both values are null for a field that holds personal data or a secret. */
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditEndpoints = {
  list: defineEndpoint({
    method: 'get',
    path: '/admin/audit-entries',
    access: 'admin',
    summary: 'List the changes that admins have made',
    request: z.object({
      ...listRequestFields,
      sort: z.enum(['createdAt']).default('createdAt'),
      actorId: idSchema.optional(),
      resource: createTextSchema(40).optional(),
      recordId: idSchema.optional(),
    }),
    response: createListSchema(auditEntrySchema),
  }),
};
