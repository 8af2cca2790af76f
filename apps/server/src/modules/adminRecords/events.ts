import { adminEventEndpoints, type AdminEvent } from '@pasyal/core/contracts/admin/events';
import type { List } from '@pasyal/core/contracts/admin/lists';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { hasEventEnded } from '@pasyal/core/rules/eventState';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import { formatInteger } from '@pasyal/core/rules/text';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { matchFilter, matchWords, selectList, type RowQuery } from '../../db/adminLists';
import type { Transaction } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { eventRegistrations, events, type EventRow } from '../../db/schema/events';
import { malls } from '../../db/schema/malls';
import { ApiError, requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { cancelEvent } from '../events/cancelEvent';
import { notifyRegistrants } from '../events/notifyRegistrants';
import {
  deleteRecord,
  insertRecord,
  lockReference,
  lockRow,
  requireNoDependent,
  updateRecord,
} from './rows';
import { createFieldError, runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminEventEndpoints;

function buildStatus(now: Date): SQL<AdminEvent['status']> {
  return sql`case
    when ${events.cancelledAt} is not null then 'cancelled'
    when ${events.startsAt} > ${now} then 'upcoming'
    else 'started' end`;
}

function selectEvents({ db, clock }: AppContext, condition?: SQL): RowQuery<AdminEvent> {
  const { cancelledAt, startsAt, ...columns } = getTableColumns(events);
  const { headcount, eventId, checkedInAt } = eventRegistrations;
  return db
    .select({
      ...columns,
      startsAt: formatTimestampColumn(startsAt),
      mallName: malls.name,
      checkedInCount: sql<number>`(
        select coalesce(sum(${headcount}), 0) from ${eventRegistrations}
        where ${eventId} = ${events.id} and ${checkedInAt} is not null)`,
      status: buildStatus(clock.now()),
    })
    .from(events)
    .innerJoin(malls, eq(malls.id, events.mallId))
    .where(condition);
}

function listEvents({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminEvent>> {
  const condition = and(
    matchWords(input.q, [events.title, events.venue, malls.name]),
    matchFilter(events.mallId, input.mallId),
    input.status && eq(buildStatus(context.clock.now()), input.status),
  );
  return selectList(selectEvents(context, condition), input, [events[input.sort], events.id]);
}

async function getEvent({ context, input }: AdminRequest<Endpoints['get']>): Promise<AdminEvent> {
  const [event] = await selectEvents(context, eq(events.id, input.id));
  return requireFound(event, `eventId ${input.id}`);
}

function requireFutureStart(startsAt: Date, now: Date): void {
  if (startsAt <= now) throw createFieldError('startsAt', 'Choose a time in the future');
}

/** Throws EVENT_CANCELLED for a cancelled event. */
export async function lockActiveEvent(tx: Transaction, eventId: string): Promise<EventRow> {
  const event = await lockRow(tx, events, eventId);
  if (event.cancelledAt) throw new ApiError('EVENT_CANCELLED', `eventId ${eventId} is cancelled`);
  return event;
}

async function notifyOfNewSchedule(tx: Transaction, event: EventRow, now: Date): Promise<void> {
  await notifyRegistrants(tx, event.id, {
    title: `${event.title} has a new time or place`,
    body: `It’s now on ${formatInManila(event.startsAt, 'MMM d, h:mm a')} at ${event.venue}. Your ticket is still valid.`,
    createdAt: now,
  });
}

function createEvent(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const values = { ...request.input, startsAt: new Date(request.input.startsAt) };
  return runAuditedChange(request, 'events', async (tx, now) => {
    requireFutureStart(values.startsAt, now);
    await lockReference(tx, malls, values.mallId, 'mallId');
    const change = await insertRecord(tx, events, values);
    return { ...change, recordLabel: values.title };
  });
}

function updateEvent(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...fields } = request.input;
  const values = { ...fields, startsAt: new Date(fields.startsAt) };
  return runAuditedChange(request, 'events', async (tx, now) => {
    const event = await lockActiveEvent(tx, id);
    if (values.capacity < event.registeredCount) {
      throw createFieldError(
        'capacity',
        `Enter at least ${formatInteger(event.registeredCount)}, the number already registered`,
      );
    }
    const isRescheduled = values.startsAt.getTime() !== event.startsAt.getTime();
    if (isRescheduled) requireFutureStart(values.startsAt, now);

    const change = await updateRecord(tx, events, event, values);
    if (isRescheduled || (values.venue !== event.venue && event.startsAt > now))
      await notifyOfNewSchedule(tx, { ...event, ...values }, now);
    return { ...change, recordLabel: values.title };
  });
}

function cancelActiveEvent(request: AdminRequest<Endpoints['cancel']>): Promise<RecordId> {
  return runAuditedChange(request, 'events', async (tx, now) => {
    const event = await lockActiveEvent(tx, request.input.id);
    if (hasEventEnded(event.startsAt, now))
      throw new ApiError('EVENT_ENDED', `eventId ${event.id} has ended`);
    await cancelEvent(tx, event.id, now);
    return { action: 'cancel', recordId: event.id, recordLabel: event.title, changes: {} };
  });
}

function deleteEvent(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  const { id } = request.input;
  return runAuditedChange(request, 'events', async tx => {
    const event = await lockRow(tx, events, id);
    await requireNoDependent(
      tx,
      'registrations',
      eventRegistrations,
      eq(eventRegistrations.eventId, id),
    );
    return { ...(await deleteRecord(tx, events, id)), recordLabel: event.title };
  });
}

export const eventRoutes: Route[] = [
  defineRoute(adminEventEndpoints.list, listEvents),
  defineRoute(adminEventEndpoints.get, getEvent),
  defineRoute(adminEventEndpoints.create, createEvent),
  defineRoute(adminEventEndpoints.update, updateEvent),
  defineRoute(adminEventEndpoints.cancel, cancelActiveEvent),
  defineRoute(adminEventEndpoints.delete, deleteEvent),
];
