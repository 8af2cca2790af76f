import { z } from 'zod';
import { normalizeCode } from '../rules/text';
import { defineEndpoint } from './endpoint';
import { PARKING_STATUSES, PAYMENT_METHODS, PAYMENT_STATUSES } from './enums';
import {
  centavosSchema,
  createPageSchema,
  idSchema,
  pageRequestFields,
  timestampSchema,
} from './fields';
import { DIRECT_PAYMENT_METHODS } from './payments';

export type ParkingPaymentMethod = (typeof DIRECT_PAYMENT_METHODS)[number];

const TICKET_NO_MESSAGE = 'Enter the 4 to 32 letters and digits on the ticket';

/** Ignores case, spaces and dashes: `bc-204817` becomes `BC204817`. */
export const ticketNoSchema = z
  .string()
  .max(64, { error: TICKET_NO_MESSAGE, abort: true })
  .overwrite(normalizeCode)
  .regex(/^[A-Z0-9]{4,32}$/, TICKET_NO_MESSAGE);

const parkingTariffSchema = z.object({
  baseFeeCentavos: centavosSchema,
  baseHours: z.int(),
  hourlyFeeCentavos: centavosSchema,
});
export type ParkingTariff = z.infer<typeof parkingTariffSchema>;

const parkingQuoteSchema = z.object({
  ticketNo: z.string(),
  entryAt: timestampSchema,
  quotedAt: timestampSchema,
  tariff: parkingTariffSchema,
  extraHours: z.int(),
  extraFeeCentavos: centavosSchema,
  paidCentavos: centavosSchema,
  amountDueCentavos: centavosSchema,
  /** Set while an earlier payment covers the exit. */
  exitBy: timestampSchema.nullable(),
  /** Empty when the server has no payment gateway. */
  paymentMethods: z.array(z.enum(DIRECT_PAYMENT_METHODS)),
});
export type ParkingQuote = z.infer<typeof parkingQuoteSchema>;

const parkingSessionSchema = z.object({
  id: idSchema,
  mallId: idSchema,
  mallName: z.string(),
  ticketNo: z.string(),
  entryAt: timestampSchema,
  exitAt: timestampSchema.nullable(),
  quotedAt: timestampSchema,
  feeCentavos: centavosSchema,
  refundedCentavos: centavosSchema,
  status: z.enum(PARKING_STATUSES),
  paymentMethod: z.enum(PAYMENT_METHODS),
  /** `refunded` means that none of the payment was due. */
  paymentStatus: z.enum(PAYMENT_STATUSES),
  paidAt: timestampSchema.nullable(),
  exitBy: timestampSchema.nullable(),
});
export type ParkingSession = z.infer<typeof parkingSessionSchema>;

export const parkingEndpoints = {
  getParkingTariff: defineEndpoint({
    method: 'get',
    path: '/malls/:mallId/parking/tariff',
    access: 'signedIn',
    summary: 'Get the parking tariff of a mall',
    request: z.object({ mallId: idSchema }),
    response: parkingTariffSchema,
  }),
  getParkingQuote: defineEndpoint({
    method: 'get',
    path: '/malls/:mallId/parking/tickets/:ticketNo',
    access: 'signedIn',
    summary: 'Get the amount due on a parking ticket',
    request: z.object({ mallId: idSchema, ticketNo: ticketNoSchema }),
    response: parkingQuoteSchema,
  }),
  startParkingPayment: defineEndpoint({
    method: 'post',
    path: '/parking/sessions',
    access: 'signedIn',
    summary: 'Start paying a parking ticket',
    request: z.object({
      mallId: idSchema,
      ticketNo: ticketNoSchema,
      method: z.enum(DIRECT_PAYMENT_METHODS),
      /** The amount that the shopper saw. Another amount due is refused as PARKING_FEE_CHANGED. */
      expectedAmountCentavos: centavosSchema,
    }),
    response: z.object({ sessionId: idSchema, redirectUrl: z.string() }),
  }),
  getParkingSession: defineEndpoint({
    method: 'get',
    path: '/parking/sessions/:sessionId',
    access: 'signedIn',
    summary: 'Get one of the caller’s parking payments',
    request: z.object({ sessionId: idSchema }),
    response: parkingSessionSchema,
  }),
  listParkingReceipts: defineEndpoint({
    method: 'get',
    path: '/parking/receipts',
    access: 'signedIn',
    summary: 'List the caller’s paid and refunded parking payments, newest first',
    request: z.object(pageRequestFields),
    response: createPageSchema(parkingSessionSchema),
  }),
};
