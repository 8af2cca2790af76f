import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from './columns';
import { notificationTopicEnum, users } from './users';

export const notifications = pgTable(
  'notifications',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    topic: notificationTopicEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The deep link path that a tap opens, such as `orders/<orderId>`. */
    link: text().notNull(),
    readAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index('notifications_user_idx').on(table.userId, table.createdAt, table.id),
    index('notifications_unread_idx')
      .on(table.userId)
      .where(sql`read_at is null`),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;
