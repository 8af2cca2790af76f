import { z } from 'zod';
import { normalizeCode } from '../../rules/text';
import { createTextSchema, enteredCentavosSchema, idSchema, localDateSchema } from '../fields';
import { listRequestFields } from './lists';
import { defineRecordEndpoints, termsFields } from './records';

const statusSchema = z.enum(['active', 'expired']);

const newVoucherSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .regex(/^[A-Z0-9]{4,24}$/, 'Use 4 to 24 letters or digits'),
  title: createTextSchema(80).min(1),
  discountCentavos: enteredCentavosSchema.positive('Enter more than ₱0'),
  /** In centavos. */
  minSpend: enteredCentavosSchema,
  /** The voucher is valid through the end of this day in Manila. */
  validTo: localDateSchema,
  perUserLimit: z.int().min(1).max(1_000),
  ...termsFields,
});

const adminVoucherSchema = newVoucherSchema.extend({ id: idSchema, status: statusSchema });
export type AdminVoucher = z.infer<typeof adminVoucherSchema>;

export const adminVoucherEndpoints = defineRecordEndpoints('/admin/vouchers', 'voucher', {
  listRequest: z.object({
    ...listRequestFields,
    sort: z.enum(['code', 'validTo', 'discountCentavos']).default('code'),
    status: statusSchema.optional(),
  }),
  listItem: adminVoucherSchema,
  record: adminVoucherSchema,
  createRequest: newVoucherSchema,
  updateRequest: newVoucherSchema.extend({ id: idSchema }),
});
