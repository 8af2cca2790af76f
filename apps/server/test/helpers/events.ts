import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, runTransaction } from '../../src/db/database';
import {
  eventRegistrations,
  events,
  type EventRegistrationRow,
  type EventRow,
} from '../../src/db/schema/events';
import { cancelEvent } from '../../src/modules/events/cancelEvent';
import { generateTicketCode } from '../../src/modules/events/registrations';
import { getNextSequenceNumber, insertRow } from '../insertRow';
import { getTestContext } from '../testServer';
import { createMall } from './catalog';

/** Creates an event for 50 people on Jan 16, at a new mall unless `mallId` is given. */
export async function createEvent(overrides: Partial<EventRow> = {}) {
  return insertRow(events, {
    title: `Event ${getNextSequenceNumber()}`,
    venue: 'Main Atrium',
    startsAt: new Date('2027-01-16T15:00:00+08:00'),
    capacity: 50,
    ...overrides,
    mallId: overrides.mallId ?? (await createMall()).id,
  });
}

/** Creates a registration and adds its headcount to the event's `registeredCount`. */
export async function createRegistration(
  values: Pick<EventRegistrationRow, 'eventId' | 'userId'> & Partial<EventRegistrationRow>,
) {
  const { db, clock } = getTestContext();
  const registration = await insertRow(eventRegistrations, {
    name: 'Test Shopper',
    headcount: 1,
    ticketCode: generateTicketCode(),
    createdAt: clock.now(),
    ...values,
  });
  await db
    .update(events)
    .set({ registeredCount: sql`${events.registeredCount} + ${registration.headcount}` })
    .where(eq(events.id, registration.eventId));
  return registration;
}

export function cancelEventById(eventId: string) {
  const { db, clock } = getTestContext();
  return runTransaction(db, tx => cancelEvent(tx, eventId, clock.now()));
}

export async function getEventByTitle(mallId: string, title: string) {
  const filter = and(eq(events.mallId, mallId), eq(events.title, title));
  return getOnlyRow(await getTestContext().db.select().from(events).where(filter));
}
