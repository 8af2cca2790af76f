import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { createTimestampColumn } from './columns';
import { users } from './users';

export const codePurposeEnum = pgEnum('code_purpose', ['sign_in', 'loyalty_link']);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    recipient: text().notNull(),
    purpose: codePurposeEnum().notNull(),
    /** Null after a lockout has voided the code. */
    codeHash: text(),
    expiresAt: createTimestampColumn().notNull(),
    resendAllowedAt: createTimestampColumn().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    lockedUntil: createTimestampColumn(),
  },
  table => [primaryKey({ columns: [table.recipient, table.purpose] })],
);
export type OneTimeCodeRow = typeof oneTimeCodes.$inferSelect;

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: createTimestampColumn().notNull(),
  },
  table => [
    index('auth_tokens_user_idx').on(table.userId),
    index('auth_tokens_expiry_idx').on(table.expiresAt),
  ],
);

/** The table layout that rate-limiter-flexible's PostgreSQL store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
