import { subMinutes } from 'date-fns/subMinutes';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database';
import { parkingTickets, type ParkingTicketRow } from '../../src/db/schema/parking';
import { payments } from '../../src/db/schema/payments';
import { getParkingQuote } from '../../src/modules/parking/quotes';
import { startParkingPayment } from '../../src/modules/parking/startParkingPayment';
import type { PaymentOutcome } from '../FakePaymentGateway';
import { getNextSequenceNumber, insertRow } from '../insertRow';
import { getTestContext } from '../testServer';
import { createMall } from './catalog';

/** Creates a ticket that was issued `parkedMinutes` ago. The default, 3 h 42 min, costs ₱70. */
export async function createParkingTicket({
  parkedMinutes = 222,
  ...overrides
}: Partial<ParkingTicketRow> & { parkedMinutes?: number } = {}) {
  return insertRow(parkingTickets, {
    ticketNo: `PK${300_000 + getNextSequenceNumber()}`,
    entryAt: subMinutes(getTestContext().clock.now(), parkedMinutes),
    ...overrides,
    mallId: overrides.mallId ?? (await createMall()).id,
  });
}

/** Starts a payment of the amount due on `ticket`, and submits its payment page with `outcome`. */
export async function payParkingTicket(
  ticket: ParkingTicketRow,
  { userId, outcome = 'succeed' }: { userId: string; outcome?: PaymentOutcome },
) {
  const context = getTestContext();
  const quote = await getParkingQuote(context, userId, ticket);
  const { sessionId } = await startParkingPayment(context, userId, {
    ...ticket,
    method: 'wallet',
    expectedAmountCentavos: quote.amountDueCentavos,
  });
  const payment = getOnlyRow(
    await context.db.select().from(payments).where(eq(payments.parkingSessionId, sessionId)),
  );
  await context.paymentGateway.submitPayment(payment.id, outcome);
  return { sessionId, paymentId: payment.id };
}

/** Submits the page of a payment that `payParkingTicket` left pending. */
export function completeParkingPayment(
  { paymentId }: { paymentId: string },
  outcome: PaymentOutcome = 'succeed',
) {
  return getTestContext().paymentGateway.submitPayment(paymentId, outcome);
}
