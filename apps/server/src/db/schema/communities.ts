import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from './columns';
import { events } from './events';
import { users } from './users';

export const communities = pgTable('communities', {
  id: createIdColumn(),
  name: text().notNull(),
  description: text().notNull().default(''),
  iconUrl: text(),
  coverUrl: text(),
  /** The number of its memberships. modules/communities/memberships.ts maintains it. */
  memberCount: integer().notNull().default(0),
});
export type CommunityRow = typeof communities.$inferSelect;

export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    communityId: uuid()
      .notNull()
      .references(() => communities.id, { onDelete: 'cascade' }),
    joinedAt: createTimestampColumn().notNull(),
    /** Posts after this instant count as new. */
    lastReadAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.communityId] }),
    index('memberships_community_idx').on(table.communityId),
  ],
);

export const posts = pgTable(
  'posts',
  {
    id: createIdColumn(),
    communityId: uuid()
      .notNull()
      .references(() => communities.id, { onDelete: 'cascade' }),
    body: text().notNull(),
    imageUrl: text(),
    exclusive: boolean().notNull().default(false),
    eventId: uuid().references(() => events.id, { onDelete: 'set null' }),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index('posts_community_idx').on(table.communityId, table.createdAt, table.id),
    index('posts_created_idx').on(table.createdAt, table.id),
    index('posts_event_idx').on(table.eventId),
    index('posts_body_search_idx').using(
      'gin',
      sql`array_to_tsvector(split_search_words(${table.body}))`,
    ),
  ],
);
export type PostRow = typeof posts.$inferSelect;
