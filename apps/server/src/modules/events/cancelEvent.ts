import { formatInManila } from '@pasyal/core/rules/manilaTime';
import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { eventRegistrations, events } from '../../db/schema/events';
import { notifyUsers } from '../notifications/notifyUsers';

/** Cancels `eventId` and notifies its registrants. Does nothing if it is already cancelled. */
export async function cancelEvent(tx: Transaction, eventId: string, now: Date): Promise<void> {
  const [event] = await tx
    .update(events)
    .set({ cancelledAt: now })
    .where(and(eq(events.id, eventId), isNull(events.cancelledAt)))
    .returning();
  if (!event) return;

  const registrants = await tx
    .select({ userId: eventRegistrations.userId })
    .from(eventRegistrations)
    .where(eq(eventRegistrations.eventId, eventId));
  await notifyUsers(
    tx,
    registrants.map(({ userId }) => userId),
    {
      topic: 'events',
      title: `${event.title} was cancelled`,
      body: `We’re sorry. It won’t go ahead on ${formatInManila(event.startsAt, 'MMM d')}, and your ticket is no longer valid.`,
      link: `events/${eventId}`,
      createdAt: now,
    },
  );
}
