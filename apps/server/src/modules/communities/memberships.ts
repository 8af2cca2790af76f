import { and, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Database, type Queryable, type Transaction } from '../../db/database';
import { communities, memberships, type CommunityRow } from '../../db/schema/communities';
import { requireFound } from '../../errors';

/** Locks in ID order, before any of their memberships changes, to prevent deadlocks. */
function lockCommunities(tx: Transaction, communityIds: string[]): Promise<CommunityRow[]> {
  return tx
    .select()
    .from(communities)
    .where(inArray(communities.id, communityIds))
    .orderBy(communities.id)
    .for('no key update');
}

async function adjustMemberCounts(
  tx: Transaction,
  changedMemberships: { communityId: string }[],
  countChange: 1 | -1,
): Promise<void> {
  const communityIds = changedMemberships.map(membership => membership.communityId);
  await tx
    .update(communities)
    .set({ memberCount: sql`${communities.memberCount} + ${countChange}` })
    .where(inArray(communities.id, communityIds));
}

export async function listJoinedCommunityIds(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db.select().from(memberships).where(eq(memberships.userId, userId));
  return rows.map(row => row.communityId);
}

export function joinCommunity(
  { db, clock }: AppContext,
  userId: string,
  communityId: string,
): Promise<void> {
  return runTransaction(db, async tx => {
    const [community] = await lockCommunities(tx, [communityId]);
    requireFound(community, `communityId ${communityId}`);
    const now = clock.now();
    const newMemberships = await tx
      .insert(memberships)
      .values({ userId, communityId, joinedAt: now, lastReadAt: now })
      .onConflictDoNothing()
      .returning();
    await adjustMemberCounts(tx, newMemberships, 1);
  });
}

export async function deleteMemberships(
  tx: Transaction,
  userId: string,
  communityIds: string[],
): Promise<void> {
  await lockCommunities(tx, communityIds);
  const deletedMemberships = await tx
    .delete(memberships)
    .where(and(eq(memberships.userId, userId), inArray(memberships.communityId, communityIds)))
    .returning();
  await adjustMemberCounts(tx, deletedMemberships, -1);
}

export function leaveCommunity(db: Database, userId: string, communityId: string): Promise<void> {
  return runTransaction(db, tx => deleteMemberships(tx, userId, [communityId]));
}

export async function markCommunityRead(
  { db, clock }: AppContext,
  userId: string,
  communityId: string,
): Promise<void> {
  await db
    .update(memberships)
    .set({ lastReadAt: clock.now() })
    .where(and(eq(memberships.userId, userId), eq(memberships.communityId, communityId)));
}
