import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database';
import {
  communities,
  posts,
  type CommunityRow,
  type PostRow,
} from '../../src/db/schema/communities';
import { joinCommunity } from '../../src/modules/communities/memberships';
import { getNextSequenceNumber, insertRow } from '../insertRow';
import { getTestContext } from '../testServer';

export function createCommunity(overrides: Partial<CommunityRow> = {}) {
  return insertRow(communities, { name: `Community ${getNextSequenceNumber()}`, ...overrides });
}

export function createMembership({ userId, communityId }: { userId: string; communityId: string }) {
  return joinCommunity(getTestContext(), userId, communityId);
}

export function createPost(values: Pick<PostRow, 'communityId'> & Partial<PostRow>) {
  return insertRow(posts, {
    body: `Post ${getNextSequenceNumber()}`,
    createdAt: getTestContext().clock.now(),
    ...values,
  });
}

export async function getCommunityByName(name: string) {
  return getOnlyRow(
    await getTestContext().db.select().from(communities).where(eq(communities.name, name)),
  );
}
