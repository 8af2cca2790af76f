import { NOTIFICATION_TOPICS, ROLES } from '@pasyal/core/contracts/enums';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { stores } from './catalog';
import { createIdColumn, createTimestampColumn } from './columns';
import { malls } from './malls';

/** Replaces the name of an anonymized user. */
export const DELETED_USER_LABEL = 'Deleted account';

export const roleEnum = pgEnum('user_role', ROLES);
export const notificationTopicEnum = pgEnum('notification_topic', NOTIFICATION_TOPICS);

export const users = pgTable(
  'users',
  {
    id: createIdColumn(),
    /** The verified email address or E.164 mobile number. */
    authId: text().notNull().unique('users_auth_id_key'),
    name: text(),
    email: text(),
    /** The contact number, not verified. */
    phone: text(),
    role: roleEnum().notNull().default('shopper'),
    storeId: uuid().references(() => stores.id),
    preferredMallId: uuid().references(() => malls.id, { onDelete: 'set null' }),
    mutedTopics: notificationTopicEnum().array().notNull().default([]),
    createdAt: createTimestampColumn().notNull(),
    deletionRequestedAt: createTimestampColumn(),
    anonymizedAt: createTimestampColumn(),
  },
  table => [
    index('users_staff_idx')
      .on(table.role, table.storeId)
      .where(sql`role <> 'shopper'`),
    index('users_deletion_idx')
      .on(table.deletionRequestedAt)
      .where(sql`deletion_requested_at is not null and anonymized_at is null`),
    check('users_store_check', sql`(role = 'staff') = (store_id is not null)`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const addresses = pgTable(
  'addresses',
  {
    id: createIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    label: text().notNull(),
    unit: text().notNull().default(''),
    /** House number and street. */
    line: text().notNull(),
    barangay: text().notNull(),
    city: text().notNull(),
    landmark: text().notNull().default(''),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    isDefault: boolean().notNull().default(false),
  },
  table => [
    index('addresses_user_idx').on(table.userId),
    uniqueIndex('addresses_default_key')
      .on(table.userId)
      .where(sql`is_default`),
  ],
);
export type AddressRow = typeof addresses.$inferSelect;
