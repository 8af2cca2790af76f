import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { PROMO_KINDS } from './enums';
import {
  createPageSchema,
  idSchema,
  imageUrlSchema,
  pageRequestFields,
  timestampSchema,
} from './fields';

export const promoSummarySchema = z.object({
  id: idSchema,
  /** Null for every mall. */
  mallId: idSchema.nullable(),
  mallName: z.string().nullable(),
  kind: z.enum(PROMO_KINDS),
  title: z.string(),
  /** The first 160 characters of the body. */
  excerpt: z.string(),
  imageUrl: imageUrlSchema.nullable(),
  color: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type PromoSummary = z.infer<typeof promoSummarySchema>;

const promoDetailSchema = promoSummarySchema.extend({
  body: z.string(),
  terms: z.string(),
  permitNumber: z.string().nullable(),
  /** Whether `promoId` selects any brand in the store and product lists. */
  hasBrands: z.boolean(),
});
export type PromoDetail = z.infer<typeof promoDetailSchema>;

export const promoEndpoints = {
  listPromos: defineEndpoint({
    method: 'get',
    path: '/promos',
    access: 'public',
    summary:
      'List the current and announced promos and news of one mall or all, ending soonest first',
    request: z.object({
      mallId: idSchema.optional(),
      kind: z.enum(PROMO_KINDS).optional(),
      ...pageRequestFields,
    }),
    response: createPageSchema(promoSummarySchema),
  }),
  getPromo: defineEndpoint({
    method: 'get',
    path: '/promos/:promoId',
    access: 'public',
    summary: 'Get a promo or a news item, also after it has ended',
    request: z.object({ promoId: idSchema }),
    response: promoDetailSchema,
  }),
};
