import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { products } from './catalog';
import { createTimestampColumn } from './columns';
import { users } from './users';

export const favorites = pgTable(
  'favorites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.productId] }),
    index('favorites_product_idx').on(table.productId),
  ],
);
