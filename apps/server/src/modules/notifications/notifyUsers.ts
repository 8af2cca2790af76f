import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database';
import { matchAnyId } from '../../db/placeholders';
import { notifications, type NotificationRow } from '../../db/schema/notifications';
import { users } from '../../db/schema/users';
import { publishLiveEvent } from '../live/publishLiveEvent';

/** Keeps the audiences of one event within PostgreSQL's 8,000-byte limit for NOTIFY. */
const BATCH_SIZE = 100;

type NewNotification = Pick<NotificationRow, 'topic' | 'title' | 'body' | 'link' | 'createdAt'>;

const insertNotifications = definePreparedQuery(db => {
  const topic = sql.placeholder('topic');
  const recipients = db.$with('recipients', { userId: notifications.userId }).as(sql`
    insert into notifications (user_id, topic, title, body, link, created_at)
    select id, ${topic}, ${sql.placeholder('title')}, ${sql.placeholder('body')},
      ${sql.placeholder('link')}, ${sql.placeholder('createdAt')}
    from users
    where ${matchAnyId(users.id, 'userIds')}
      and ${topic} <> all(muted_topics) and anonymized_at is null
    returning user_id`);
  return db.with(recipients).select().from(recipients).prepare('insert_notifications');
});

/** Stores and pushes `notification` for each of `userIds` who has not muted its topic. */
export async function notifyUsers(
  db: Queryable,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  const recipients = await insertNotifications(db).execute({ userIds, ...notification });

  for (let index = 0; index < recipients.length; index += BATCH_SIZE) {
    const batch = recipients.slice(index, index + BATCH_SIZE);
    const audiences = batch.map(({ userId }) => `user:${userId}` as const);
    await publishLiveEvent(db, audiences, {
      type: 'notificationCreated',
      title: notification.title,
      link: notification.link,
    });
  }
}
