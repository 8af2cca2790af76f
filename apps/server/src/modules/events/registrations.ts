import type {
  ListedRegistration,
  Registration,
  RegistrationForm,
} from '@pasyal/core/contracts/events';
import { getRemainingCount } from '@pasyal/core/rules/eventState';
import { and, desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, runTransaction, type Queryable, type Transaction } from '../../db/database';
import {
  eventRegistrations,
  events,
  type EventRegistrationRow,
  type EventRow,
} from '../../db/schema/events';
import { malls } from '../../db/schema/malls';
import { ApiError, requireFound } from '../../errors';
import { generateReadableCode } from '../../randomCodes';
import { eventSummaryColumns, serializeEventSummary } from './eventSummary';

const TICKET_CODE_LENGTH = 12;
/** The app stores the whole list, so that every ticket opens offline. */
const MAX_LISTED_REGISTRATIONS = 100;

export function generateTicketCode(): string {
  return generateReadableCode(TICKET_CODE_LENGTH);
}

export function serializeRegistration(registration: EventRegistrationRow): Registration {
  const { id, name, headcount, ticketCode, checkedInAt } = registration;
  return { id, name, headcount, ticketCode, checkedInAt: checkedInAt?.toISOString() ?? null };
}

/** Locks the event, which serializes its registrations. Throws if the user's can no longer change. */
async function lockRegistration(
  tx: Transaction,
  { userId, eventId, now }: { userId: string; eventId: string; now: Date },
): Promise<{ event: EventRow; registration?: EventRegistrationRow }> {
  const [row] = await tx.select().from(events).where(eq(events.id, eventId)).for('no key update');
  const event = requireFound(row, `eventId ${eventId}`);
  if (event.cancelledAt) throw new ApiError('EVENT_CANCELLED', `eventId ${eventId} is cancelled`);
  if (event.startsAt <= now) throw new ApiError('EVENT_STARTED', `eventId ${eventId} has started`);

  const [registration] = await tx
    .select()
    .from(eventRegistrations)
    .where(and(eq(eventRegistrations.eventId, eventId), eq(eventRegistrations.userId, userId)))
    .for('update');
  if (registration?.checkedInAt)
    throw new ApiError(
      'REGISTRATION_CHECKED_IN',
      `registrationId ${registration.id} is checked in`,
    );
  return { event, registration };
}

async function adjustRegisteredCount(
  tx: Transaction,
  event: EventRow,
  headcountChange: number,
): Promise<void> {
  const remainingCount = getRemainingCount(event);
  if (headcountChange > remainingCount) {
    throw new ApiError(
      'EVENT_CAPACITY_EXCEEDED',
      `additional headcount ${headcountChange} exceeds remainingCount ${remainingCount} for eventId ${event.id}`,
      { remainingCount },
    );
  }
  await tx
    .update(events)
    .set({ registeredCount: event.registeredCount + headcountChange })
    .where(eq(events.id, event.id));
}

/** Creates the user's registration, or changes it and keeps its ticket code. */
export function saveRegistration(
  { db, clock }: AppContext,
  userId: string,
  { eventId, name, headcount }: RegistrationForm & { eventId: string },
): Promise<Registration> {
  return runTransaction(db, async tx => {
    const now = clock.now();
    const { event, registration } = await lockRegistration(tx, { userId, eventId, now });
    await adjustRegisteredCount(tx, event, headcount - (registration?.headcount ?? 0));
    const rows = await tx
      .insert(eventRegistrations)
      .values({
        eventId,
        userId,
        name,
        headcount,
        ticketCode: generateTicketCode(),
        createdAt: now,
      })
      .onConflictDoUpdate({
        target: [eventRegistrations.eventId, eventRegistrations.userId],
        set: { name, headcount },
      })
      .returning();
    return serializeRegistration(getOnlyRow(rows));
  });
}

export function cancelRegistration(
  { db, clock }: AppContext,
  userId: string,
  eventId: string,
): Promise<void> {
  return runTransaction(db, async tx => {
    const { event, registration } = await lockRegistration(tx, {
      userId,
      eventId,
      now: clock.now(),
    });
    if (!registration) return;
    await adjustRegisteredCount(tx, event, -registration.headcount);
    await tx.delete(eventRegistrations).where(eq(eventRegistrations.id, registration.id));
  });
}

export async function listRegistrations(
  db: Queryable,
  userId: string,
): Promise<ListedRegistration[]> {
  const rows = await db
    .select({ registration: eventRegistrations, event: eventSummaryColumns })
    .from(eventRegistrations)
    .innerJoin(events, eq(events.id, eventRegistrations.eventId))
    .innerJoin(malls, eq(malls.id, events.mallId))
    .where(eq(eventRegistrations.userId, userId))
    .orderBy(desc(events.startsAt), desc(events.id))
    .limit(MAX_LISTED_REGISTRATIONS);
  return rows.map(({ registration, event }) => ({
    ...serializeRegistration(registration),
    event: serializeEventSummary(event),
  }));
}
