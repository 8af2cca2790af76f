import type { RefundReason } from '@pasyal/core/contracts/payments';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { getExitDeadline } from '@pasyal/core/rules/parkingFee';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../db/database';
import { malls } from '../../db/schema/malls';
import { parkingSessions, type ParkingSessionRow } from '../../db/schema/parking';
import { payments, type PaymentRow } from '../../db/schema/payments';
import { publishLiveEvent } from '../live/publishLiveEvent';
import { notifyUsers } from '../notifications/notifyUsers';
import { queueRefund } from '../payments/queueRefund';
import { getReceiptLink } from './sessions';
import { getTicketBalance, lockTicket } from './tickets';

/** Returns the part of `payment` that pays the ticket, and the reason for refunding any rest. */
function splitPayment(
  { amountCentavos, capturedCentavos }: PaymentRow,
  { hasExited, amountDueCentavos }: { hasExited: boolean; amountDueCentavos: number },
): { feeCentavos: number; refundReason: RefundReason } {
  if (capturedCentavos !== amountCentavos)
    return { feeCentavos: 0, refundReason: 'amountMismatch' };
  if (hasExited) return { feeCentavos: 0, refundReason: 'latePayment' };
  if (amountDueCentavos === 0) return { feeCentavos: 0, refundReason: 'duplicatePayment' };
  return {
    feeCentavos: Math.min(capturedCentavos, amountDueCentavos),
    refundReason: 'overpayment',
  };
}

function describeExitDeadline({ quotedAt }: ParkingSessionRow, paidAt: Date): string {
  const exitBy = getExitDeadline(quotedAt, paidAt);
  return exitBy > paidAt ? `Exit by ${formatTime(exitBy)}.` : 'Check your ticket before you exit.';
}

/** Call once for each change of a parking `payment` to `paid` or `failed`. */
export async function applyParkingPayment(
  tx: Transaction,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  await publishLiveEvent(tx, [`user:${payment.userId}`], { type: 'parkingUpdated' });
  if (payment.status !== 'paid') return;

  const { session, mall } = getOnlyRow(
    await tx
      .select({ session: parkingSessions, mall: malls })
      .from(payments)
      .innerJoin(parkingSessions, eq(parkingSessions.id, payments.parkingSessionId))
      .innerJoin(malls, eq(malls.id, parkingSessions.mallId))
      .where(eq(payments.id, payment.id)),
  );
  const ticket = await lockTicket(tx, session.ticketId);
  const { amountDueCentavos } = await getTicketBalance(tx, { mall, ticket, now });
  const hasExited = ticket.exitAt !== null;
  const { feeCentavos, refundReason } = splitPayment(payment, { hasExited, amountDueCentavos });
  await queueRefund(tx, {
    paymentId: payment.id,
    amountCentavos: payment.capturedCentavos - feeCentavos,
    reason: refundReason,
    createdAt: now,
  });
  if (feeCentavos === 0) return;

  await tx
    .update(parkingSessions)
    .set({ status: 'paid', feeCentavos, paidAt: now })
    .where(eq(parkingSessions.id, session.id));
  await notifyUsers(tx, [payment.userId], {
    topic: 'parking',
    title: 'Parking payment received',
    body: `${formatPesos(feeCentavos)} at ${mall.name}. ${describeExitDeadline(session, now)}`,
    link: getReceiptLink(session.id),
    createdAt: now,
  });
}
