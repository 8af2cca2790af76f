import {
  adminRegistrationEndpoints,
  type AdminRegistration,
} from '@pasyal/core/contracts/admin/events';
import type { List } from '@pasyal/core/contracts/admin/lists';
import { and, eq } from 'drizzle-orm';
import { matchPresence, matchWords, selectList } from '../../db/adminLists';
import { runTransaction, type Transaction } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { eventRegistrations, events } from '../../db/schema/events';
import { ApiError } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getChanges } from '../audit/changes';
import { recordAuditEntry } from '../audit/recordAuditEntry';
import type { AdminRequest } from './runAuditedChange';
import { lockActiveEvent } from './events';

type Endpoints = typeof adminRegistrationEndpoints;

const registrationColumns = {
  id: eventRegistrations.id,
  name: eventRegistrations.name,
  headcount: eventRegistrations.headcount,
  ticketCode: eventRegistrations.ticketCode,
  checkedInAt: formatTimestampColumn(eventRegistrations.checkedInAt),
  createdAt: formatTimestampColumn(eventRegistrations.createdAt),
};

function listRegistrations({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminRegistration>> {
  const query = context.db
    .select(registrationColumns)
    .from(eventRegistrations)
    .where(
      and(
        eq(eventRegistrations.eventId, input.eventId),
        matchWords(input.q, [eventRegistrations.name, eventRegistrations.ticketCode]),
        matchPresence(eventRegistrations.checkedInAt, input.checkedIn),
      ),
    );
  return selectList(query, input, [eventRegistrations[input.sort], eventRegistrations.id]);
}

async function getUnusedTicket(
  tx: Transaction,
  eventId: string,
  ticketCode: string,
): Promise<AdminRegistration> {
  const [row] = await tx
    .select({ registration: registrationColumns, event: { id: events.id, title: events.title } })
    .from(eventRegistrations)
    .innerJoin(events, eq(events.id, eventRegistrations.eventId))
    .where(eq(eventRegistrations.ticketCode, ticketCode));
  if (!row) throw new ApiError('EVENT_TICKET_UNKNOWN', 'no registration has this ticketCode');

  const { registration, event } = row;
  if (event.id !== eventId) {
    throw new ApiError('EVENT_TICKET_OTHER_EVENT', `ticketCode belongs to eventId ${event.id}`, {
      eventTitle: event.title,
    });
  }
  if (registration.checkedInAt) {
    throw new ApiError(
      'REGISTRATION_CHECKED_IN',
      `registrationId ${registration.id} is already checked in`,
      { checkedInAt: registration.checkedInAt },
    );
  }
  return registration;
}

function checkInTicket({
  context,
  user,
  input,
}: AdminRequest<Endpoints['checkIn']>): Promise<AdminRegistration> {
  const now = context.clock.now();
  return runTransaction(context.db, async tx => {
    // The event's lock serializes check-ins with each other and with changes by the registrant.
    const event = await lockActiveEvent(tx, input.eventId);
    const registration = await getUnusedTicket(tx, event.id, input.ticketCode);
    await tx
      .update(eventRegistrations)
      .set({ checkedInAt: now })
      .where(eq(eventRegistrations.id, registration.id));
    await recordAuditEntry(tx, {
      actorId: user.id,
      action: 'checkIn',
      resource: 'events',
      recordId: event.id,
      recordLabel: event.title,
      changes: getChanges({}, { headcount: registration.headcount }),
      createdAt: now,
    });
    return { ...registration, checkedInAt: now.toISOString() };
  });
}

export const registrationRoutes: Route[] = [
  defineRoute(adminRegistrationEndpoints.list, listRegistrations),
  defineRoute(adminRegistrationEndpoints.checkIn, checkInTicket),
];
