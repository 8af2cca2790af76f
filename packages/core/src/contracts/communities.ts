import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { eventSummarySchema } from './events';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  imageUrlSchema,
  pageRequestFields,
  timestampSchema,
} from './fields';

const communityLinkSchema = z.object({
  id: idSchema,
  name: z.string(),
  iconUrl: imageUrlSchema.nullable(),
});

const joinedCommunitySchema = communityLinkSchema.extend({
  /** Posts since the member joined or last opened the community. */
  newPostCount: z.int(),
});
export type JoinedCommunity = z.infer<typeof joinedCommunitySchema>;

const communitySchema = communityLinkSchema.extend({
  description: z.string(),
  coverUrl: imageUrlSchema.nullable(),
  memberCount: z.int(),
  isMember: z.boolean(),
});
export type Community = z.infer<typeof communitySchema>;

const postSchema = z.object({
  id: idSchema,
  community: communityLinkSchema,
  createdAt: timestampSchema,
  exclusive: z.boolean(),
  /** Null for an exclusive post unless the caller is a member. */
  content: z
    .object({
      body: z.string(),
      imageUrl: imageUrlSchema.nullable(),
      event: eventSummarySchema.nullable(),
    })
    .nullable(),
});
export type Post = z.infer<typeof postSchema>;

const communityRequestSchema = z.object({ communityId: idSchema });

export const communityEndpoints = {
  listCommunities: defineEndpoint({
    method: 'get',
    path: '/communities',
    access: 'signedIn',
    summary: 'List all communities by name',
    request: z.object(pageRequestFields),
    response: createPageSchema(communitySchema),
  }),
  listJoinedCommunities: defineEndpoint({
    method: 'get',
    path: '/me/communities',
    access: 'signedIn',
    summary: 'List the caller’s communities by name',
    request: emptySchema,
    response: z.array(joinedCommunitySchema),
  }),
  getCommunity: defineEndpoint({
    method: 'get',
    path: '/communities/:communityId',
    access: 'signedIn',
    summary: 'Get a community',
    request: communityRequestSchema,
    response: communitySchema,
  }),
  joinCommunity: defineEndpoint({
    method: 'put',
    path: '/communities/:communityId/membership',
    access: 'signedIn',
    summary: 'Join a community',
    request: communityRequestSchema,
    response: z.void(),
  }),
  leaveCommunity: defineEndpoint({
    method: 'delete',
    path: '/communities/:communityId/membership',
    access: 'signedIn',
    summary: 'Leave a community',
    request: communityRequestSchema,
    response: z.void(),
  }),
  markCommunityRead: defineEndpoint({
    method: 'post',
    path: '/communities/:communityId/read',
    access: 'signedIn',
    summary: 'Reset the caller’s count of new posts in a community',
    request: communityRequestSchema,
    response: z.void(),
  }),
  listCommunityPosts: defineEndpoint({
    method: 'get',
    path: '/communities/:communityId/posts',
    access: 'signedIn',
    summary: 'List the posts of a community, newest first',
    request: communityRequestSchema.extend(pageRequestFields),
    response: createPageSchema(postSchema),
  }),
  listCommunityEvents: defineEndpoint({
    method: 'get',
    path: '/communities/:communityId/events',
    access: 'signedIn',
    summary: 'List the upcoming events in the posts that the caller can read',
    request: communityRequestSchema.extend(pageRequestFields),
    response: createPageSchema(eventSummarySchema),
  }),
  listFeedPosts: defineEndpoint({
    method: 'get',
    path: '/me/feed',
    access: 'signedIn',
    summary: 'List the posts of all the caller’s communities, newest first',
    request: z.object(pageRequestFields),
    response: createPageSchema(postSchema),
  }),
};
