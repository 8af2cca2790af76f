import type { EventSummary } from '@pasyal/core/contracts/events';
import { events, type EventRow } from '../../db/schema/events';
import { malls } from '../../db/schema/malls';

/** A query that selects these must join `malls`. */
export const eventSummaryColumns = {
  id: events.id,
  mallId: events.mallId,
  mallName: malls.name,
  title: events.title,
  venue: events.venue,
  imageUrl: events.imageUrl,
  startsAt: events.startsAt,
  capacity: events.capacity,
  registeredCount: events.registeredCount,
  cancelledAt: events.cancelledAt,
};

type EventSummaryRow = Omit<EventRow, 'description'> & { mallName: string };

export function serializeEventSummary({
  startsAt,
  cancelledAt,
  ...event
}: EventSummaryRow): EventSummary {
  return { ...event, startsAt: startsAt.toISOString(), isCancelled: cancelledAt !== null };
}
