import type { Post } from '@pasyal/core/contracts/communities';
import type { EventSummary } from '@pasyal/core/contracts/events';
import type { Page, PageRequest } from '@pasyal/core/contracts/fields';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { createPage, matchOlderThanCursor } from '../../db/pagination';
import { communities, posts } from '../../db/schema/communities';
import { events } from '../../db/schema/events';
import { listEventPage, listEventsByIds } from '../events/listEvents';
import { communityLinkColumns, matchJoinedCommunity } from './communities';
import { listJoinedCommunityIds } from './memberships';

type CommunityPageRequest = PageRequest & { communityId: string };

/** A query that uses this condition must join `posts` to `communities`. */
function matchReadablePost(db: Queryable, userId: string): SQL<boolean> {
  return sql`(not ${posts.exclusive} or ${matchJoinedCommunity(db, userId)})`;
}

async function listPostPage(
  db: Queryable,
  userId: string,
  filter: SQL,
  { cursor, limit }: PageRequest,
): Promise<Page<Post>> {
  const rows = await db
    .select({
      post: posts,
      community: communityLinkColumns,
      isReadable: matchReadablePost(db, userId),
    })
    .from(posts)
    .innerJoin(communities, eq(communities.id, posts.communityId))
    .where(and(filter, matchOlderThanCursor(cursor, posts.createdAt, posts.id)))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(limit + 1);
  const eventIds = rows.flatMap(({ post }) => post.eventId ?? []);
  const linkedEvents = await listEventsByIds(db, eventIds);

  const items = rows.map(({ post, community, isReadable }): Post => {
    const event = linkedEvents.find(({ id }) => id === post.eventId) ?? null;
    return {
      id: post.id,
      community,
      createdAt: post.createdAt.toISOString(),
      exclusive: post.exclusive,
      content: isReadable ? { body: post.body, imageUrl: post.imageUrl, event } : null,
    };
  });
  return createPage(items, limit, post => [post.createdAt, post.id]);
}

export function listCommunityPosts(
  db: Queryable,
  userId: string,
  { communityId, ...pageRequest }: CommunityPageRequest,
): Promise<Page<Post>> {
  return listPostPage(db, userId, eq(posts.communityId, communityId), pageRequest);
}

export async function listFeedPosts(
  db: Queryable,
  userId: string,
  pageRequest: PageRequest,
): Promise<Page<Post>> {
  // As a subquery, this would make the planner read every post for a user with no community.
  const communityIds = await listJoinedCommunityIds(db, userId);
  return listPostPage(db, userId, inArray(posts.communityId, communityIds), pageRequest);
}

export function listCommunityEvents(
  context: AppContext,
  userId: string,
  { communityId, ...pageRequest }: CommunityPageRequest,
): Promise<Page<EventSummary>> {
  const linkedEventIds = context.db
    .select({ eventId: posts.eventId })
    .from(posts)
    .innerJoin(communities, eq(communities.id, posts.communityId))
    .where(and(eq(posts.communityId, communityId), matchReadablePost(context.db, userId)));
  return listEventPage(context, inArray(events.id, linkedEventIds), pageRequest);
}
