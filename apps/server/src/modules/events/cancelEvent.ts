import { formatInManila } from '@pasyal/core/rules/manilaTime';
import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { events } from '../../db/schema/events';
import { notifyRegistrants } from './notifyRegistrants';

/** Cancels `eventId` and notifies its registrants. Does nothing if it is already cancelled. */
export async function cancelEvent(tx: Transaction, eventId: string, now: Date): Promise<void> {
  const [event] = await tx
    .update(events)
    .set({ cancelledAt: now })
    .where(and(eq(events.id, eventId), isNull(events.cancelledAt)))
    .returning();
  if (!event) return;

  await notifyRegistrants(tx, eventId, {
    title: `${event.title} was cancelled`,
    body: `We’re sorry. It won’t go ahead on ${formatInManila(event.startsAt, 'MMM d')}, and your ticket is no longer valid.`,
    createdAt: now,
  });
}
