import type { Community, JoinedCommunity } from '@pasyal/core/contracts/communities';
import {
  createTextSchema,
  idSchema,
  type Page,
  type PageRequest,
} from '@pasyal/core/contracts/fields';
import { and, eq, exists, getTableColumns, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../db/pagination';
import { communities, memberships, posts } from '../../db/schema/communities';
import { requireFound } from '../../errors';

const sortKeySchema = z.tuple([createTextSchema(500), idSchema]);

export const communityLinkColumns = {
  id: communities.id,
  name: communities.name,
  iconUrl: communities.iconUrl,
};

/** True for the rows of `communities` that `userId` has joined. */
export function matchJoinedCommunity(db: Queryable, userId: string): SQL<boolean> {
  return exists(
    db
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(and(eq(memberships.userId, userId), eq(memberships.communityId, communities.id))),
  ).mapWith(Boolean);
}

function selectCommunities(
  db: Queryable,
  userId: string,
  { filter, limit }: { filter: SQL | undefined; limit: number },
): Promise<Community[]> {
  return db
    .select({
      ...getTableColumns(communities),
      isMember: matchJoinedCommunity(db, userId),
    })
    .from(communities)
    .where(filter)
    .orderBy(communities.name, communities.id)
    .limit(limit);
}

export async function listCommunities(
  db: Queryable,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Community>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const filter =
    sortKey && sql`(${communities.name}, ${communities.id}) > (${sortKey[0]}, ${sortKey[1]})`;
  const rows = await selectCommunities(db, userId, { filter, limit: limit + 1 });
  return createPage(rows, limit, community => [community.name, community.id]);
}

export async function getCommunity(
  db: Queryable,
  userId: string,
  communityId: string,
): Promise<Community> {
  const filter = eq(communities.id, communityId);
  const [community] = await selectCommunities(db, userId, { filter, limit: 1 });
  return requireFound(community, `communityId ${communityId}`);
}

export function listJoinedCommunities(db: Queryable, userId: string): Promise<JoinedCommunity[]> {
  return db
    .select({
      ...communityLinkColumns,
      newPostCount: db.$count(
        posts,
        and(eq(posts.communityId, communities.id), gt(posts.createdAt, memberships.lastReadAt)),
      ),
    })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .where(eq(memberships.userId, userId))
    .orderBy(communities.name, communities.id);
}
