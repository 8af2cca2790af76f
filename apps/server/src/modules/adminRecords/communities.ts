import {
  adminCommunityEndpoints,
  type AdminCommunity,
} from '@pasyal/core/contracts/admin/communities';
import type { List } from '@pasyal/core/contracts/admin/lists';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { matchWords, selectList, type RowQuery } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { communities, posts } from '../../db/schema/communities';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { deleteRecord, insertRecord, lockRow, updateRecord } from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminCommunityEndpoints;

function selectCommunities(db: Queryable, condition?: SQL): RowQuery<AdminCommunity> {
  return db
    .select({
      ...getTableColumns(communities),
      postCount: db.$count(posts, eq(posts.communityId, communities.id)),
    })
    .from(communities)
    .where(condition);
}

function listCommunities({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminCommunity>> {
  const query = selectCommunities(context.db, matchWords(input.q, [communities.name]));
  return selectList(query, input, [communities.name, communities.id]);
}

async function getCommunity({
  context,
  input,
}: AdminRequest<Endpoints['get']>): Promise<AdminCommunity> {
  const [community] = await selectCommunities(context.db, eq(communities.id, input.id));
  return requireFound(community, `communityId ${input.id}`);
}

function createCommunity(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  return runAuditedChange(request, 'communities', async tx => {
    const change = await insertRecord(tx, communities, request.input);
    return { ...change, recordLabel: request.input.name };
  });
}

function updateCommunity(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...values } = request.input;
  return runAuditedChange(request, 'communities', async tx => {
    const change = await updateRecord(tx, communities, await lockRow(tx, communities, id), values);
    return { ...change, recordLabel: values.name };
  });
}

/** The foreign keys delete the community's posts and memberships with it. */
function deleteCommunity(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  return runAuditedChange(request, 'communities', async tx => {
    const community = await lockRow(tx, communities, request.input.id);
    return { ...(await deleteRecord(tx, communities, community.id)), recordLabel: community.name };
  });
}

export const communityRoutes: Route[] = [
  defineRoute(adminCommunityEndpoints.list, listCommunities),
  defineRoute(adminCommunityEndpoints.get, getCommunity),
  defineRoute(adminCommunityEndpoints.create, createCommunity),
  defineRoute(adminCommunityEndpoints.update, updateCommunity),
  defineRoute(adminCommunityEndpoints.delete, deleteCommunity),
];
