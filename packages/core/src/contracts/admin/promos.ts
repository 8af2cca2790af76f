import { z } from 'zod';
import { PROMO_KINDS } from '../enums';
import { createTextSchema, idSchema, imageUrlSchema, localDateSchema } from '../fields';
import { listRequestFields } from './lists';
import { backgroundColorSchema, defineRecordEndpoints, termsFields } from './records';

const statusSchema = z.enum(['scheduled', 'active', 'expired']);

const newPromoSchema = z
  .object({
    /** Null for every mall. */
    mallId: idSchema.nullable().default(null),
    kind: z.enum(PROMO_KINDS),
    title: createTextSchema(100).min(1),
    body: createTextSchema(4_000).min(1),
    imageUrl: imageUrlSchema.nullable().default(null),
    color: backgroundColorSchema,
    brandIds: z.array(idSchema).max(30, 'Choose up to 30 brands').default([]),
    startDate: localDateSchema,
    /** The promo runs through the end of this day in Manila. */
    endDate: localDateSchema,
    ...termsFields,
  })
  .refine(promo => promo.endDate >= promo.startDate, {
    path: ['endDate'],
    error: 'Choose the first day or a later one',
  });

const adminPromoSchema = z.object({
  ...newPromoSchema.shape,
  id: idSchema,
  mallName: z.string().nullable(),
  status: statusSchema,
});
export type AdminPromo = z.infer<typeof adminPromoSchema>;

export const adminPromoEndpoints = defineRecordEndpoints('/admin/promos', 'promo', {
  listRequest: z.object({
    ...listRequestFields,
    sort: z.enum(['title', 'startsAt', 'endsAt']).default('title'),
    mallId: idSchema.optional(),
    kind: z.enum(PROMO_KINDS).optional(),
    status: statusSchema.optional(),
  }),
  listItem: adminPromoSchema,
  record: adminPromoSchema,
  createRequest: newPromoSchema,
  updateRequest: newPromoSchema.safeExtend({ id: idSchema }),
});
