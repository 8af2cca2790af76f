import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  imageUrlSchema,
  queryBooleanSchema,
  timestampSchema,
} from '../fields';
import { listRequestFields } from './lists';
import { defineRecordEndpoints } from './records';

const newCommunitySchema = z.object({
  name: createTextSchema(80).min(1),
  description: createTextSchema(500).default(''),
  iconUrl: imageUrlSchema.nullable().default(null),
  coverUrl: imageUrlSchema.nullable().default(null),
});

const adminCommunitySchema = newCommunitySchema.extend({
  id: idSchema,
  memberCount: z.int(),
  postCount: z.int(),
});
export type AdminCommunity = z.infer<typeof adminCommunitySchema>;

export const adminCommunityEndpoints = defineRecordEndpoints('/admin/communities', 'community', {
  listRequest: z.object({ ...listRequestFields, sort: z.enum(['name']).default('name') }),
  listItem: adminCommunitySchema,
  record: adminCommunitySchema,
  createRequest: newCommunitySchema,
  updateRequest: newCommunitySchema.extend({ id: idSchema }),
});

const editablePostSchema = z.object({
  body: createTextSchema(4_000).min(1),
  imageUrl: imageUrlSchema.nullable().default(null),
  exclusive: z.boolean().default(false),
  eventId: idSchema.nullable().default(null),
});
const newPostSchema = editablePostSchema.extend({ communityId: idSchema });

const adminPostSchema = newPostSchema.extend({
  id: idSchema,
  communityName: z.string(),
  createdAt: timestampSchema,
});
export type AdminPost = z.infer<typeof adminPostSchema>;

export const adminPostEndpoints = defineRecordEndpoints('/admin/posts', 'post', {
  listRequest: z.object({
    ...listRequestFields,
    sort: z.enum(['createdAt']).default('createdAt'),
    communityId: idSchema.optional(),
    exclusive: queryBooleanSchema.optional(),
  }),
  listItem: adminPostSchema,
  record: adminPostSchema,
  createRequest: newPostSchema,
  updateRequest: editablePostSchema.extend({ id: idSchema }),
});
