import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { eventRegistrations } from '../../db/schema/events';
import type { NotificationRow } from '../../db/schema/notifications';
import { notifyUsers } from '../notifications/notifyUsers';

export async function notifyRegistrants(
  tx: Transaction,
  eventId: string,
  notification: Pick<NotificationRow, 'title' | 'body' | 'createdAt'>,
): Promise<void> {
  const registrations = await tx
    .select({ userId: eventRegistrations.userId })
    .from(eventRegistrations)
    .where(eq(eventRegistrations.eventId, eventId));
  const userIds = registrations.map(({ userId }) => userId);
  await notifyUsers(tx, userIds, { ...notification, topic: 'events', link: `events/${eventId}` });
}
