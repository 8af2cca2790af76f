import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from './columns';
import { users } from './users';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: createIdColumn(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    /** A verb, such as `update` or `dispatch`. */
    action: text().notNull(),
    /** The admin console's resource name, such as `products`. */
    resource: text().notNull(),
    recordId: uuid(),
    /** The record's name or number at the time of the change. */
    recordLabel: text().notNull(),
    changes: jsonb().$type<Record<string, { from: unknown; to: unknown }>>().notNull().default({}),
    createdAt: createTimestampColumn().notNull(),
    /** Orders the entries of one instant. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  table => [
    index('audit_entries_created_idx').on(table.createdAt, table.sequenceNumber),
    index('audit_entries_actor_idx').on(table.actorId, table.createdAt),
    index('audit_entries_resource_idx').on(table.resource, table.createdAt),
    index('audit_entries_label_search_idx').using(
      'gin',
      sql`array_to_tsvector(split_search_words(${table.recordLabel}))`,
    ),
    index('audit_entries_record_idx').on(table.recordId),
  ],
);
