import { and, arrayContains, isNull, not, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { notifications, type NotificationRow } from '../../db/schema/notifications';
import { users } from '../../db/schema/users';
import { publishLiveEvent } from '../live/publishLiveEvent';

/** Keeps the audiences of one event within PostgreSQL's 8,000-byte limit for NOTIFY. */
const BATCH_SIZE = 100;

type NewNotification = Pick<NotificationRow, 'topic' | 'title' | 'body' | 'link' | 'createdAt'>;

/** Stores and pushes `notification` for each of `userIds` who has not muted its topic. */
export async function notifyUsers(
  db: Queryable,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  const recipients = await db
    .select({ userId: users.id })
    .from(users)
    .where(
      and(
        sql`${users.id} = any(${sql.param(userIds)})`,
        not(arrayContains(users.mutedTopics, [notification.topic])),
        isNull(users.anonymizedAt),
      ),
    );

  for (let index = 0; index < recipients.length; index += BATCH_SIZE) {
    const batch = recipients.slice(index, index + BATCH_SIZE);
    await db.insert(notifications).values(batch.map(({ userId }) => ({ ...notification, userId })));
    const audiences = batch.map(({ userId }) => `user:${userId}` as const);
    await publishLiveEvent(db, audiences, {
      type: 'notificationCreated',
      title: notification.title,
      link: notification.link,
    });
  }
}
