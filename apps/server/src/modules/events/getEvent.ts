import type { EventDetail } from '@pasyal/core/contracts/events';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { eventRegistrations, events } from '../../db/schema/events';
import { malls } from '../../db/schema/malls';
import { requireFound } from '../../errors';
import { eventSummaryColumns, serializeEventSummary } from './eventSummary';
import { serializeRegistration } from './registrations';

export async function getEvent(
  db: Queryable,
  userId: string,
  eventId: string,
): Promise<EventDetail> {
  const [row] = await db
    .select({
      event: eventSummaryColumns,
      description: events.description,
      registration: eventRegistrations,
    })
    .from(events)
    .innerJoin(malls, eq(malls.id, events.mallId))
    .leftJoin(
      eventRegistrations,
      and(eq(eventRegistrations.eventId, events.id), eq(eventRegistrations.userId, userId)),
    )
    .where(eq(events.id, eventId));
  const { event, description, registration } = requireFound(row, `eventId ${eventId}`);
  return {
    ...serializeEventSummary(event),
    description,
    registration: registration && serializeRegistration(registration),
  };
}
