import type { InputOf } from '@pasyal/core/contracts/endpoint';
import {
  GATE_KEY_HEADER,
  type ExitDecision,
  type parkingGateEndpoints,
} from '@pasyal/core/contracts/parkingGate';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Queryable } from '../../db/database';
import { malls, type MallRow } from '../../db/schema/malls';
import { parkingTickets } from '../../db/schema/parking';
import { ApiError } from '../../errors';
import { hashToken } from '../../randomCodes';
import { findLatestTicket, getTicketBalance, lockTicket, recordTicket } from './tickets';

const MAX_CLOCK_SKEW_MINUTES = 5;
const MAX_ENTRY_AGE_DAYS = 30;
/** A gate that lost the response to an exit request gets the same decision for this long. */
const EXIT_RETRY_MINUTES = 2;

async function authenticateGate(db: Queryable, gateKey = ''): Promise<MallRow> {
  const [mall] = await db
    .select()
    .from(malls)
    .where(and(eq(malls.gateKeyHash, hashToken(gateKey)), isNull(malls.archivedAt)));
  if (!mall) throw new ApiError('UNAUTHENTICATED', `${GATE_KEY_HEADER} is missing or unknown`);
  return mall;
}

export async function reportEntry(
  { db, clock }: AppContext,
  gateKey: string | undefined,
  input: InputOf<typeof parkingGateEndpoints.reportEntry>,
): Promise<void> {
  const mall = await authenticateGate(db, gateKey);
  const now = clock.now();
  const entryAt = new Date(input.entryAt);
  if (
    entryAt > addMinutes(now, MAX_CLOCK_SKEW_MINUTES) ||
    entryAt < subDays(now, MAX_ENTRY_AGE_DAYS)
  ) {
    throw new ApiError(
      'VALIDATION_FAILED',
      `entryAt ${input.entryAt} is in the future or more than ${MAX_ENTRY_AGE_DAYS} days old`,
    );
  }
  await runTransaction(db, tx =>
    recordTicket(tx, { mallId: mall.id, ticketNo: input.ticketNo, entryAt }),
  );
}

export async function requestExit(
  { db, clock }: AppContext,
  gateKey: string | undefined,
  { ticketNo, collectedCentavos }: InputOf<typeof parkingGateEndpoints.requestExit>,
): Promise<ExitDecision> {
  const mall = await authenticateGate(db, gateKey);
  const latestTicket = await findLatestTicket(db, { mallId: mall.id, ticketNo });
  if (!latestTicket)
    throw new ApiError('PARKING_TICKET_UNKNOWN', `mallId ${mall.id} has no ticketNo ${ticketNo}`);

  return runTransaction(db, async tx => {
    const ticket = await lockTicket(tx, latestTicket.id);
    const now = clock.now();
    const balance = await getTicketBalance(tx, { mall, ticket, now });
    const summary = { entryAt: ticket.entryAt.toISOString(), paidCentavos: balance.paidCentavos };

    if (ticket.exitAt) {
      const status = now <= addMinutes(ticket.exitAt, EXIT_RETRY_MINUTES) ? 'paid' : 'exited';
      return { ...summary, status, exitAt: ticket.exitAt.toISOString(), amountDueCentavos: 0 };
    }
    const amountDueCentavos = balance.amountDueCentavos - collectedCentavos;
    if (amountDueCentavos > 0)
      return { ...summary, status: 'unpaid', exitAt: null, amountDueCentavos };

    await tx.update(parkingTickets).set({ exitAt: now }).where(eq(parkingTickets.id, ticket.id));
    return { ...summary, status: 'paid', exitAt: now.toISOString(), amountDueCentavos: 0 };
  });
}
