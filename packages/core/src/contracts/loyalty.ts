import { z } from 'zod';
import { hasValidCheckDigit } from '../rules/loyalty';
import { normalizeCode } from '../rules/text';
import { oneTimeCodeSchema } from './auth';
import { brandSchema } from './brands';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  pageRequestFields,
  timestampSchema,
} from './fields';

/** 16 digits with a Luhn check digit, typed with or without spaces. */
export const cardNumberSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^\d{16}$/, { error: 'Enter all 16 digits of the card number', abort: true })
  .refine(hasValidCheckDigit, 'That number doesn’t look right. Check each digit');

const linkedCardSchema = z.object({
  cardNumber: z.string(),
  holderName: z.string().nullable(),
  /** The sum of the card's ledger entries. */
  pointsBalance: z.int(),
});
export type LinkedCard = z.infer<typeof linkedCardSchema>;

const loyaltySummarySchema = z.object({ card: linkedCardSchema.nullable(), offerCount: z.int() });
export type LoyaltySummary = z.infer<typeof loyaltySummarySchema>;

const linkResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('linked') }),
  z.object({ status: z.literal('codeSent'), maskedRecipient: z.string() }),
]);
export type LinkResult = z.infer<typeof linkResultSchema>;

const loyaltyEntrySchema = z.object({
  id: idSchema,
  /** Negative for a debit. */
  points: z.int(),
  description: z.string(),
  createdAt: timestampSchema,
});
export type LoyaltyEntry = z.infer<typeof loyaltyEntrySchema>;

const memberOfferSchema = z.object({
  id: idSchema,
  brand: brandSchema,
  title: z.string(),
  terms: z.string(),
  validTo: timestampSchema,
});
export type MemberOffer = z.infer<typeof memberOfferSchema>;

export const loyaltyEndpoints = {
  getLoyaltyCard: defineEndpoint({
    method: 'get',
    path: '/loyalty/card',
    access: 'signedIn',
    summary: 'Get the caller’s linked card, if any, with the number of current member offers',
    request: emptySchema,
    response: loyaltySummarySchema,
  }),
  linkLoyaltyCard: defineEndpoint({
    method: 'post',
    path: '/loyalty/link',
    access: 'signedIn',
    summary: 'Link a card, or send a one-time code to its holder if that is not the caller',
    request: z.object({ cardNumber: cardNumberSchema }),
    response: linkResultSchema,
  }),
  verifyLoyaltyLink: defineEndpoint({
    method: 'post',
    path: '/loyalty/link/verify',
    access: 'signedIn',
    summary: 'Link a card with the one-time code that its holder received',
    request: z.object({ cardNumber: cardNumberSchema, code: oneTimeCodeSchema }),
    response: z.void(),
  }),
  unlinkLoyaltyCard: defineEndpoint({
    method: 'delete',
    path: '/loyalty/link',
    access: 'signedIn',
    summary: 'Unlink the caller’s card. The card keeps its points',
    request: emptySchema,
    response: z.void(),
  }),
  listLoyaltyEntries: defineEndpoint({
    method: 'get',
    path: '/loyalty/entries',
    access: 'signedIn',
    summary: 'List the ledger entries of the caller’s card, newest first',
    request: z.object(pageRequestFields),
    response: createPageSchema(loyaltyEntrySchema),
  }),
  listMemberOffers: defineEndpoint({
    method: 'get',
    path: '/loyalty/offers',
    access: 'signedIn',
    summary: 'List the current member offers by expiry, for a caller with a linked card',
    request: z.object(pageRequestFields),
    response: createPageSchema(memberOfferSchema),
  }),
};
