import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import { MAX_FAVORITE_COUNT } from '@pasyal/core/contracts/favorites';
import type { Page, PageRequest } from '@pasyal/core/contracts/fields';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { getOnlyRow, queryBuilder, runTransaction, type Queryable } from '../../db/database';
import { buildJsonArray } from '../../db/json';
import { createPage, matchOlderThanCursor } from '../../db/pagination';
import { stores } from '../../db/schema/catalog';
import { favorites } from '../../db/schema/favorites';
import { productListings } from '../../db/schema/listings';
import { users } from '../../db/schema/users';
import { ApiError, requireFound } from '../../errors';
import { serializeSummary, summaryJson } from '../catalog/productSummaries';
import { lockUser } from '../users/lockUser';

// The join on listings omits hidden products. Their favorites return when they are visible again.
const isListingOfFavorite = eq(productListings.productId, favorites.productId);

/** The favorite products of the placeholder `userId`. */
export const favoriteIdsJson = buildJsonArray(
  queryBuilder
    .select({ item: favorites.productId })
    .from(favorites)
    .innerJoin(productListings, isListingOfFavorite)
    .where(eq(favorites.userId, sql.placeholder('userId'))),
);

export async function listFavoriteIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db
    .select({ productIds: favoriteIdsJson })
    .from(users)
    .where(eq(users.id, userId))
    .execute({ userId });
  return getOnlyRow(rows).productIds;
}

export async function listFavorites(
  context: AppContext,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<ProductSummary>> {
  const { productId, createdAt } = favorites;
  const rows = await context.db
    .select({ productId, createdAt, summary: summaryJson })
    .from(favorites)
    .innerJoin(productListings, isListingOfFavorite)
    .innerJoin(stores, eq(stores.id, productListings.storeId))
    .where(and(eq(favorites.userId, userId), matchOlderThanCursor(cursor, createdAt, productId)))
    .orderBy(desc(createdAt), desc(productId))
    .limit(limit + 1)
    .execute({ localTime: getLocalTime(context.clock.now()) });
  const { items, nextCursor } = createPage(rows, limit, row => [row.createdAt, row.productId]);
  return { items: items.map(item => serializeSummary(item.summary)), nextCursor };
}

export async function addFavorite(
  { db, clock }: AppContext,
  userId: string,
  productId: string,
): Promise<void> {
  const [row] = await db
    .select({ productId: productListings.productId })
    .from(productListings)
    .where(eq(productListings.productId, productId));
  const listing = requireFound(row, `productId ${productId}`);

  await runTransaction(db, async tx => {
    await lockUser(tx, userId);
    const favoriteIds = await listFavoriteIds(tx, userId);
    if (favoriteIds.includes(listing.productId)) return;
    if (favoriteIds.length >= MAX_FAVORITE_COUNT) {
      throw new ApiError('FAVORITES_FULL', `userId ${userId} has ${MAX_FAVORITE_COUNT} favorites`);
    }
    await tx
      .insert(favorites)
      .values({ userId, productId, createdAt: clock.now() })
      .onConflictDoNothing();
  });
}

export async function removeFavorite(
  db: Queryable,
  userId: string,
  productId: string,
): Promise<void> {
  await db
    .delete(favorites)
    .where(and(eq(favorites.userId, userId), eq(favorites.productId, productId)));
}
