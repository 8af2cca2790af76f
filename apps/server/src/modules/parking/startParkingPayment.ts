import type { InputOf, ResponseOf } from '@pasyal/core/contracts/endpoint';
import type { parkingEndpoints } from '@pasyal/core/contracts/parking';
import {
  EXIT_MINUTES_AFTER_PAYMENT,
  EXIT_MINUTES_AFTER_QUOTE,
} from '@pasyal/core/rules/parkingFee';
import { formatTicketNo } from '@pasyal/core/rules/parkingText';
import { addMinutes } from 'date-fns/addMinutes';
import type { AppContext } from '../../context';
import { getOnlyRow, runTransaction } from '../../db/database';
import { parkingSessions } from '../../db/schema/parking';
import { ApiError } from '../../errors';
import {
  createPaymentAttempt,
  getPaymentGateway,
  requestRedirectUrl,
} from '../payments/paymentAttempts';
import { quoteTicket } from './quotes';
import { getReceiptLink } from './sessions';

/** A shopper who pays before the page expires gets the full EXIT_MINUTES_AFTER_PAYMENT. */
const PAYMENT_PAGE_MINUTES = EXIT_MINUTES_AFTER_QUOTE - EXIT_MINUTES_AFTER_PAYMENT;

type StartPaymentEndpoint = typeof parkingEndpoints.startParkingPayment;

export async function startParkingPayment(
  context: AppContext,
  userId: string,
  { mallId, ticketNo, method, expectedAmountCentavos }: InputOf<StartPaymentEndpoint>,
): Promise<ResponseOf<StartPaymentEndpoint>> {
  // Without a gateway, this throws before any session is stored.
  getPaymentGateway(context);
  const { mall, ticket, balance, quotedAt } = await quoteTicket(context, userId, {
    mallId,
    ticketNo,
  });
  const amountCentavos = balance.amountDueCentavos;
  if (amountCentavos === 0)
    throw new ApiError('PARKING_TICKET_PAID', `ticketNo ${ticketNo} has no amount due`);
  if (amountCentavos !== expectedAmountCentavos) {
    throw new ApiError(
      'PARKING_FEE_CHANGED',
      `amountDueCentavos ${amountCentavos} differs from expectedAmountCentavos ${expectedAmountCentavos}`,
    );
  }

  const { session, payment } = await runTransaction(context.db, async tx => {
    const session = getOnlyRow(
      await tx
        .insert(parkingSessions)
        .values({ userId, mallId, ticketId: ticket.id, feeCentavos: amountCentavos, quotedAt })
        .returning(),
    );
    const payment = await createPaymentAttempt(tx, {
      userId,
      mallId,
      parkingSessionId: session.id,
      method,
      amountCentavos,
      createdAt: quotedAt,
    });
    return { session, payment };
  });
  const redirectUrl = await requestRedirectUrl(context, payment, {
    description: `Parking ticket ${formatTicketNo(ticketNo)} at ${mall.name}`,
    returnLink: getReceiptLink(session.id),
    expiresAt: addMinutes(quotedAt, PAYMENT_PAGE_MINUTES),
  });
  return { sessionId: session.id, redirectUrl };
}
