import type {
  ImportAction,
  ImportError,
  ImportKind,
  ImportStatus,
} from '@pasyal/core/contracts/admin/imports';
import { customType, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from './columns';
import { users } from './users';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const imports = pgTable('imports', {
  id: createIdColumn(),
  /** The admin who confirmed the import, or until then the one who created it. */
  actorId: uuid()
    .notNull()
    .references(() => users.id),
  kind: text().$type<ImportKind>().notNull(),
  name: text().notNull(),
  format: text().$type<'csv' | 'xlsx'>().notNull(),
  status: text().$type<ImportStatus>().notNull().default('checking'),
  progressPct: integer().notNull().default(0),
  createCount: integer().notNull().default(0),
  updateCount: integer().notNull().default(0),
  unchangedCount: integer().notNull().default(0),
  errors: json().$type<ImportError[]>().notNull().default([]),
  notices: json().$type<string[]>().notNull().default([]),
  createdAt: createTimestampColumn().notNull(),
});
export type ImportRow = typeof imports.$inferSelect;

/** An import's file, in the database so that any server process can read it. */
export const importChunks = pgTable(
  'import_chunks',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    chunkIndex: integer().notNull(),
    content: bytea().notNull(),
  },
  table => [primaryKey({ columns: [table.importId, table.chunkIndex] })],
);

/** The changes that an import's preview shows and its confirmation applies. */
export const importBatches = pgTable(
  'import_batches',
  {
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    action: text().$type<ImportAction>().notNull(),
    batchIndex: integer().notNull(),
    /** An array of `PlannedChange`. */
    changes: json().notNull(),
  },
  table => [primaryKey({ columns: [table.importId, table.action, table.batchIndex] })],
);
