import { z } from 'zod';
import { recipientSchema } from '../auth';
import { ROLES } from '../enums';
import { createTextSchema, idSchema } from '../fields';
import { listRequestFields } from './lists';
import { defineRecordEndpoints } from './records';

const staffRoleSchema = z.enum(ROLES).exclude(['shopper']);

const editableSchema = z
  .object({
    name: createTextSchema(80).min(1),
    role: staffRoleSchema,
    /** Ignored for an admin. */
    storeId: idSchema.nullable().default(null),
  })
  .refine(({ role, storeId }) => role === 'admin' || storeId !== null, {
    path: ['storeId'],
    error: 'Choose the store where they work',
  });

const staffMemberSchema = z.object({
  id: idSchema,
  authId: z.string(),
  name: z.string().nullable(),
  role: z.enum(ROLES),
  storeId: idSchema.nullable(),
  brandName: z.string().nullable(),
  mallName: z.string().nullable(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

/** Staff and admins. Creating one promotes an existing shopper; deleting one leaves a shopper. */
export const adminStaffEndpoints = defineRecordEndpoints('/admin/staff', 'staff member', {
  listRequest: z.object({
    ...listRequestFields,
    sort: z.enum(['name', 'role']).default('name'),
    role: staffRoleSchema.optional(),
    storeId: idSchema.optional(),
  }),
  listItem: staffMemberSchema,
  record: staffMemberSchema,
  createRequest: editableSchema.safeExtend({ authId: recipientSchema }),
  updateRequest: editableSchema.safeExtend({ id: idSchema }),
});
