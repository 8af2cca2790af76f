import type { EventSummary } from '@pasyal/core/contracts/events';
import type { Page, PageRequest } from '@pasyal/core/contracts/fields';
import { and, eq, gt, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { buildJsonArray, selectJson } from '../../db/json';
import { createPage, matchLaterThanCursor } from '../../db/pagination';
import { events } from '../../db/schema/events';
import { malls } from '../../db/schema/malls';
import { eventSummaryColumns, serializeEventSummary } from './eventSummary';

const UPCOMING_EVENT_COUNT = 3;

const { cancelledAt, ...upcomingEventColumns } = eventSummaryColumns;

/** A mall's next events. Placeholders: `mallId`, `now`. */
export const upcomingEventsJson = buildJsonArray(
  selectJson({ ...upcomingEventColumns, isCancelled: sql<boolean>`false` })
    .from(events)
    .innerJoin(malls, eq(malls.id, events.mallId))
    .where(
      and(
        eq(events.mallId, sql.placeholder('mallId')),
        gt(events.startsAt, sql.placeholder('now')),
        isNull(cancelledAt),
      ),
    )
    .orderBy(events.startsAt, events.id)
    .limit(UPCOMING_EVENT_COUNT),
);

/** Pages the events that match `filter` and are neither started nor cancelled, soonest first. */
export async function listEventPage(
  { db, clock }: AppContext,
  filter: SQL,
  { cursor, limit }: PageRequest,
): Promise<Page<EventSummary>> {
  const rows = await db
    .select(eventSummaryColumns)
    .from(events)
    .innerJoin(malls, eq(malls.id, events.mallId))
    .where(
      and(
        filter,
        gt(events.startsAt, clock.now()),
        isNull(events.cancelledAt),
        isNull(malls.archivedAt),
        matchLaterThanCursor(cursor, events.startsAt, events.id),
      ),
    )
    .orderBy(events.startsAt, events.id)
    .limit(limit + 1);
  return createPage(rows.map(serializeEventSummary), limit, event => [event.startsAt, event.id]);
}

export function listMallEvents(
  context: AppContext,
  { mallId, ...pageRequest }: PageRequest & { mallId: string },
): Promise<Page<EventSummary>> {
  return listEventPage(context, eq(events.mallId, mallId), pageRequest);
}

export async function listEventsByIds(db: Queryable, eventIds: string[]): Promise<EventSummary[]> {
  const rows = await db
    .select(eventSummaryColumns)
    .from(events)
    .innerJoin(malls, eq(malls.id, events.mallId))
    .where(inArray(events.id, eventIds));
  return rows.map(serializeEventSummary);
}
