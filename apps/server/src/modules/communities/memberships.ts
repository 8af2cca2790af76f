import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { communities, memberships } from '../../db/schema/communities';
import { requireFound } from '../../errors';

function matchMembership(userId: string, communityId: string): SQL | undefined {
  return and(eq(memberships.userId, userId), eq(memberships.communityId, communityId));
}

export async function joinCommunity(
  { db, clock }: AppContext,
  userId: string,
  communityId: string,
): Promise<void> {
  const [community] = await db.select().from(communities).where(eq(communities.id, communityId));
  requireFound(community, `communityId ${communityId}`);
  const now = clock.now();
  await db
    .insert(memberships)
    .values({ userId, communityId, joinedAt: now, lastReadAt: now })
    .onConflictDoNothing();
}

export async function leaveCommunity(
  db: Queryable,
  userId: string,
  communityId: string,
): Promise<void> {
  await db.delete(memberships).where(matchMembership(userId, communityId));
}

export async function markCommunityRead(
  { db, clock }: AppContext,
  userId: string,
  communityId: string,
): Promise<void> {
  await db
    .update(memberships)
    .set({ lastReadAt: clock.now() })
    .where(matchMembership(userId, communityId));
}
