import type { Page, PageRequest } from '@pasyal/core/contracts/fields';
import type { Notification, NotificationPreferences } from '@pasyal/core/contracts/notifications';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, type Queryable } from '../../db/database';
import { createPage, matchOlderThanCursor } from '../../db/pagination';
import { notifications, type NotificationRow } from '../../db/schema/notifications';
import { users } from '../../db/schema/users';

function serializeNotification({
  id,
  topic,
  title,
  body,
  link,
  readAt,
  createdAt,
}: NotificationRow): Notification {
  return {
    id,
    topic,
    title,
    body,
    link,
    isRead: readAt !== null,
    createdAt: createdAt.toISOString(),
  };
}

export async function listNotifications(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Notification>> {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        matchOlderThanCursor(cursor, notifications.createdAt, notifications.id),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(limit + 1);
  return createPage(rows.map(serializeNotification), limit, item => [item.createdAt, item.id]);
}

export async function markNotificationsRead(
  { db, clock }: AppContext,
  userId: string,
  notificationId: string | undefined,
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        notificationId ? eq(notifications.id, notificationId) : undefined,
      ),
    );
}

export async function getNotificationPreferences(
  db: Queryable,
  userId: string,
): Promise<NotificationPreferences> {
  return getOnlyRow(
    await db.select({ mutedTopics: users.mutedTopics }).from(users).where(eq(users.id, userId)),
  );
}

export async function setNotificationPreferences(
  db: Queryable,
  userId: string,
  { mutedTopics }: NotificationPreferences,
): Promise<void> {
  await db.update(users).set({ mutedTopics }).where(eq(users.id, userId));
}
