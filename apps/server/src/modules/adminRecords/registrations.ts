import {
  adminRegistrationEndpoints,
  type AdminRegistration,
} from '@pasyal/core/contracts/admin/events';
import type { List } from '@pasyal/core/contracts/admin/lists';
import { and, eq, type SQL } from 'drizzle-orm';
import { matchPresence, matchWords, selectList } from '../../db/adminLists';
import { runTransaction, type Transaction } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { eventRegistrations, events } from '../../db/schema/events';
import { ApiError, requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getChanges } from '../audit/changes';
import { recordAuditEntry } from '../audit/recordAuditEntry';
import { notifyUsers } from '../notifications/notifyUsers';
import { lockActiveEvent } from './events';
import { updateRecord } from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';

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

function matchRegistration(eventId: string, registrationId: string): SQL | undefined {
  return and(eq(eventRegistrations.eventId, eventId), eq(eventRegistrations.id, registrationId));
}

async function undoCheckIn(request: AdminRequest<Endpoints['undoCheckIn']>): Promise<void> {
  const { eventId, registrationId } = request.input;
  await runAuditedChange(request, 'events', async tx => {
    const { title } = await lockActiveEvent(tx, eventId);
    const [row] = await tx
      .update(eventRegistrations)
      .set({ checkedInAt: null })
      .where(matchRegistration(eventId, registrationId))
      .returning();
    const { headcount } = requireFound(row, `registrationId ${registrationId}`);
    return {
      action: 'undoCheckIn',
      recordId: eventId,
      recordLabel: title,
      changes: getChanges({}, { headcount }),
    };
  });
}

async function removeRegistration(request: AdminRequest<Endpoints['remove']>): Promise<void> {
  const { eventId, registrationId } = request.input;
  await runAuditedChange(request, 'events', async (tx, now) => {
    const event = await lockActiveEvent(tx, eventId);
    const [row] = await tx
      .delete(eventRegistrations)
      .where(matchRegistration(eventId, registrationId))
      .returning();
    const { userId, headcount } = requireFound(row, `registrationId ${registrationId}`);
    const change = await updateRecord(tx, events, event, {
      registeredCount: event.registeredCount - headcount,
    });
    await notifyUsers(tx, [userId], {
      topic: 'events',
      title: `Your registration for ${event.title} was removed`,
      body: 'Your ticket is no longer valid. The mall desk can tell you more.',
      link: `events/${eventId}`,
      createdAt: now,
    });
    return { ...change, action: 'removeGuest', recordLabel: event.title };
  });
}

export const registrationRoutes: Route[] = [
  defineRoute(adminRegistrationEndpoints.list, listRegistrations),
  defineRoute(adminRegistrationEndpoints.checkIn, checkInTicket),
  defineRoute(adminRegistrationEndpoints.undoCheckIn, undoCheckIn),
  defineRoute(adminRegistrationEndpoints.remove, removeRegistration),
];
