import { communityEndpoints } from '@pasyal/core/contracts/communities';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getCommunity, listCommunities, listJoinedCommunities } from './communities';
import { joinCommunity, leaveCommunity, markCommunityRead } from './memberships';
import { listCommunityEvents, listCommunityPosts, listFeedPosts } from './posts';

export const communityRoutes: Route[] = [
  defineRoute(communityEndpoints.listCommunities, ({ context, user, input }) =>
    listCommunities(context.db, user.id, input),
  ),
  defineRoute(communityEndpoints.listJoinedCommunities, ({ context, user }) =>
    listJoinedCommunities(context.db, user.id),
  ),
  defineRoute(communityEndpoints.getCommunity, ({ context, user, input }) =>
    getCommunity(context.db, user.id, input.communityId),
  ),
  defineRoute(communityEndpoints.joinCommunity, ({ context, user, input }) =>
    joinCommunity(context, user.id, input.communityId),
  ),
  defineRoute(communityEndpoints.leaveCommunity, ({ context, user, input }) =>
    leaveCommunity(context.db, user.id, input.communityId),
  ),
  defineRoute(communityEndpoints.markCommunityRead, ({ context, user, input }) =>
    markCommunityRead(context, user.id, input.communityId),
  ),
  defineRoute(communityEndpoints.listCommunityPosts, ({ context, user, input }) =>
    listCommunityPosts(context.db, user.id, input),
  ),
  defineRoute(communityEndpoints.listCommunityEvents, ({ context, user, input }) =>
    listCommunityEvents(context, user.id, input),
  ),
  defineRoute(communityEndpoints.listFeedPosts, ({ context, user, input }) =>
    listFeedPosts(context.db, user.id, input),
  ),
];
