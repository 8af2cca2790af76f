import { z } from 'zod';
import { brandSchema } from '../brands';
import { defineEndpoint } from '../endpoint';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  mobileNumberSchema,
  queryBooleanSchema,
  timestampSchema,
  localDateSchema,
} from '../fields';
import { cardNumberSchema } from '../loyalty';
import { createListSchema, listRequestFields } from './lists';
import { defineRecordEndpoints, recordIdSchema, termsFields } from './records';

export const MAX_ADJUSTMENT_POINTS = 1_000_000;

const holderSchema = z.object({
  holderName: createTextSchema(80).min(1).nullable().default(null),
  holderPhone: mobileNumberSchema.nullable().default(null),
  holderEmail: emailSchema.nullable().default(null),
});
export const newCardSchema = holderSchema.extend({ cardNumber: cardNumberSchema });

const adminCardSchema = newCardSchema.extend({
  id: idSchema,
  pointsBalance: z.int(),
  linked: z.boolean(),
});
export type AdminLoyaltyCard = z.infer<typeof adminCardSchema>;

export const adminLoyaltyCardEndpoints = {
  ...defineRecordEndpoints('/admin/loyalty-cards', 'loyalty card', {
    listRequest: z.object({
      ...listRequestFields,
      sort: z.enum(['cardNumber']).default('cardNumber'),
      linked: queryBooleanSchema.optional(),
    }),
    listItem: adminCardSchema,
    record: adminCardSchema,
    createRequest: newCardSchema,
    updateRequest: holderSchema.extend({ id: idSchema }),
  }),
  unlink: defineEndpoint({
    method: 'delete',
    path: '/admin/loyalty-cards/:id/link',
    access: 'admin',
    summary: 'Unlink one loyalty card from its account',
    request: recordIdSchema,
    response: recordIdSchema,
  }),
};

const adminEntrySchema = z.object({
  id: idSchema,
  points: z.int(),
  description: z.string(),
  createdAt: timestampSchema,
});
export type AdminLoyaltyEntry = z.infer<typeof adminEntrySchema>;

export const adminLoyaltyEntryEndpoints = {
  list: defineEndpoint({
    method: 'get',
    path: '/admin/loyalty-cards/:cardId/entries',
    access: 'admin',
    summary: 'List the ledger of one loyalty card',
    request: z.object({
      ...listRequestFields,
      sort: z.enum(['createdAt']).default('createdAt'),
      cardId: idSchema,
    }),
    response: createListSchema(adminEntrySchema),
  }),
  create: defineEndpoint({
    method: 'post',
    path: '/admin/loyalty-cards/:cardId/entries',
    access: 'admin',
    summary: 'Add points to one loyalty card, or deduct them with a negative number',
    request: z.object({
      cardId: idSchema,
      points: z
        .int()
        .min(-MAX_ADJUSTMENT_POINTS)
        .max(MAX_ADJUSTMENT_POINTS)
        .refine(points => points !== 0, 'Enter a number other than 0'),
      description: createTextSchema(80).min(1),
    }),
    response: recordIdSchema,
  }),
};

const offerStatusSchema = z.enum(['active', 'expired']);

const editableOfferSchema = z.object({
  title: createTextSchema(100).min(1),
  terms: termsFields.terms,
  /** The offer is valid through the end of this day in Manila. */
  validTo: localDateSchema,
});

const adminOfferSchema = editableOfferSchema.extend({
  id: idSchema,
  brand: brandSchema,
  status: offerStatusSchema,
});
export type AdminMemberOffer = z.infer<typeof adminOfferSchema>;

export const adminMemberOfferEndpoints = defineRecordEndpoints(
  '/admin/member-offers',
  'member offer',
  {
    listRequest: z.object({
      ...listRequestFields,
      sort: z.enum(['title', 'validTo']).default('title'),
      status: offerStatusSchema.optional(),
    }),
    listItem: adminOfferSchema,
    record: adminOfferSchema,
    createRequest: editableOfferSchema.extend({ brandId: idSchema }),
    updateRequest: editableOfferSchema.extend({ id: idSchema }),
  },
);
