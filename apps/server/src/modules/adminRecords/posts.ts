import { adminPostEndpoints, type AdminPost } from '@pasyal/core/contracts/admin/communities';
import type { List } from '@pasyal/core/contracts/admin/lists';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import {
  getSearchSortKeys,
  matchFilter,
  matchIndexedWords,
  selectList,
  type RowQuery,
} from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { formatTimestampColumn } from '../../db/dateColumns';
import { communities, posts } from '../../db/schema/communities';
import { events } from '../../db/schema/events';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { deleteRecord, insertRecord, lockReference, lockRow, updateRecord } from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminPostEndpoints;

const LABEL_LENGTH = 60;

function getPostLabel({ body }: { body: string }): string {
  const characters = Array.from(body);
  return characters.length > LABEL_LENGTH ? `${characters.slice(0, LABEL_LENGTH).join('')}…` : body;
}

function selectPosts(db: Queryable, condition?: SQL): RowQuery<AdminPost> {
  return db
    .select({
      ...getTableColumns(posts),
      communityName: communities.name,
      createdAt: formatTimestampColumn(posts.createdAt),
    })
    .from(posts)
    .innerJoin(communities, eq(communities.id, posts.communityId))
    .where(condition);
}

function listPosts({ context, input }: AdminRequest<Endpoints['list']>): Promise<List<AdminPost>> {
  const condition = and(
    input.q ? matchIndexedWords(input.q, posts.body) : undefined,
    matchFilter(posts.communityId, input.communityId),
    matchFilter(posts.exclusive, input.exclusive),
  );
  return selectList(
    selectPosts(context.db, condition),
    input,
    getSearchSortKeys(input.q, [posts.createdAt, posts.id]),
  );
}

async function getPost({ context, input }: AdminRequest<Endpoints['get']>): Promise<AdminPost> {
  const [post] = await selectPosts(context.db, eq(posts.id, input.id));
  return requireFound(post, `postId ${input.id}`);
}

function createPost(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const values = request.input;
  return runAuditedChange(request, 'posts', async (tx, now) => {
    await lockReference(tx, communities, values.communityId, 'communityId');
    if (values.eventId) await lockReference(tx, events, values.eventId, 'eventId');
    const change = await insertRecord(tx, posts, { ...values, createdAt: now });
    return { ...change, recordLabel: getPostLabel(values) };
  });
}

function updatePost(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...values } = request.input;
  return runAuditedChange(request, 'posts', async tx => {
    if (values.eventId) await lockReference(tx, events, values.eventId, 'eventId');
    const change = await updateRecord(tx, posts, await lockRow(tx, posts, id), values);
    return { ...change, recordLabel: getPostLabel(values) };
  });
}

function deletePost(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  return runAuditedChange(request, 'posts', async tx => {
    const post = await lockRow(tx, posts, request.input.id);
    return { ...(await deleteRecord(tx, posts, post.id)), recordLabel: getPostLabel(post) };
  });
}

export const postRoutes: Route[] = [
  defineRoute(adminPostEndpoints.list, listPosts),
  defineRoute(adminPostEndpoints.get, getPost),
  defineRoute(adminPostEndpoints.create, createPost),
  defineRoute(adminPostEndpoints.update, updatePost),
  defineRoute(adminPostEndpoints.delete, deletePost),
];
