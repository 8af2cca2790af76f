import { communityEndpoints } from '@pasyal/core/contracts/communities';
import { api } from './api';
import { buildMutation, buildPagedQuery, buildQuery } from './buildEndpoints';

const JOINED_LIST_TAG = { type: 'Communities', id: 'joined' } as const;

export const {
  useListCommunitiesInfiniteQuery,
  useListJoinedCommunitiesQuery,
  useGetCommunityQuery,
  useJoinCommunityMutation,
  useLeaveCommunityMutation,
  useMarkCommunityReadMutation,
  useListCommunityPostsInfiniteQuery,
  useListCommunityEventsInfiniteQuery,
  useListFeedPostsInfiniteQuery,
} = api.injectEndpoints({
  endpoints: builder => ({
    listCommunities: buildPagedQuery(builder, communityEndpoints.listCommunities, {
      providesTags: ['Communities'],
    }),
    listJoinedCommunities: buildQuery(builder, communityEndpoints.listJoinedCommunities, {
      providesTags: [JOINED_LIST_TAG],
    }),
    getCommunity: buildQuery(builder, communityEndpoints.getCommunity, {
      providesTags: ['Communities'],
    }),
    joinCommunity: buildMutation(builder, communityEndpoints.joinCommunity, {
      invalidatesTags: ['Communities'],
    }),
    leaveCommunity: buildMutation(builder, communityEndpoints.leaveCommunity, {
      invalidatesTags: ['Communities'],
    }),
    markCommunityRead: buildMutation(builder, communityEndpoints.markCommunityRead, {
      invalidatesTags: [JOINED_LIST_TAG],
    }),
    listCommunityPosts: buildPagedQuery(builder, communityEndpoints.listCommunityPosts, {
      providesTags: ['Communities', 'Events'],
    }),
    listCommunityEvents: buildPagedQuery(builder, communityEndpoints.listCommunityEvents, {
      providesTags: ['Communities', 'Events'],
    }),
    listFeedPosts: buildPagedQuery(builder, communityEndpoints.listFeedPosts, {
      providesTags: ['Communities', 'Events'],
    }),
  }),
});
