import type { List } from '@pasyal/core/contracts/admin/lists';
import { adminMallEndpoints, type AdminMall } from '@pasyal/core/contracts/admin/malls';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { and, eq, getTableColumns, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { matchFilter, matchWords, selectList, type RowQuery } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { stores } from '../../db/schema/catalog';
import { events } from '../../db/schema/events';
import { malls } from '../../db/schema/malls';
import { promos } from '../../db/schema/promos';
import { coupons } from '../../db/schema/promotions';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { generateToken, hashToken } from '../../randomCodes';
import { REDACTED_CHANGE } from '../audit/changes';
import { archiveRecord, insertRecord, lockRow, requireNoDependent, updateRecord } from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminMallEndpoints;

function selectMalls(db: Queryable, condition?: SQL): RowQuery<AdminMall> {
  const { gateKeyHash, archivedAt, ...columns } = getTableColumns(malls);
  return db
    .select({
      ...columns,
      hasGateKey: sql<boolean>`${gateKeyHash} is not null`,
      storeCount: db.$count(stores, and(eq(stores.mallId, malls.id), isNull(stores.archivedAt))),
    })
    .from(malls)
    .where(and(isNull(archivedAt), condition));
}

function listMalls({ context, input }: AdminRequest<Endpoints['list']>): Promise<List<AdminMall>> {
  const condition = and(
    matchWords(input.q, [malls.name, malls.city, malls.region]),
    matchFilter(malls.fullService, input.fullService),
  );
  return selectList(selectMalls(context.db, condition), input, [malls[input.sort], malls.id]);
}

async function getMall({ context, input }: AdminRequest<Endpoints['get']>): Promise<AdminMall> {
  const [mall] = await selectMalls(context.db, eq(malls.id, input.id));
  return requireFound(mall, `mallId ${input.id}`);
}

function createMall(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const values = request.input;
  return runAuditedChange(request, 'malls', async tx => {
    const change = await insertRecord(tx, malls, values);
    return { ...change, recordLabel: values.name };
  });
}

function updateMall(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...values } = request.input;
  return runAuditedChange(request, 'malls', async tx => {
    const change = await updateRecord(tx, malls, await lockRow(tx, malls, id), values);
    return { ...change, recordLabel: values.name };
  });
}

function archiveMall(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  const { id } = request.input;
  return runAuditedChange(request, 'malls', async (tx, now) => {
    const mall = await lockRow(tx, malls, id);
    await requireNoDependent(tx, 'stores', stores, eq(stores.mallId, id));
    await requireNoDependent(tx, 'coupons', coupons, eq(coupons.mallId, id));
    await requireNoDependent(tx, 'promos', promos, eq(promos.mallId, id));
    await requireNoDependent(
      tx,
      'upcomingEvents',
      events,
      eq(events.mallId, id),
      gt(events.startsAt, now),
      isNull(events.cancelledAt),
    );
    const change = await archiveRecord(tx, malls, id, now);
    return { ...change, recordLabel: mall.name };
  });
}

async function issueGateKey(
  request: AdminRequest<Endpoints['issueGateKey']>,
): Promise<{ gateKey: string }> {
  const { id } = request.input;
  const gateKey = generateToken();
  await runAuditedChange(request, 'malls', async tx => {
    const mall = await lockRow(tx, malls, id);
    const change = await updateRecord(tx, malls, mall, { gateKeyHash: hashToken(gateKey) });
    return { ...change, recordLabel: mall.name, changes: { gateKey: REDACTED_CHANGE } };
  });
  return { gateKey };
}

export const mallRoutes: Route[] = [
  defineRoute(adminMallEndpoints.list, listMalls),
  defineRoute(adminMallEndpoints.get, getMall),
  defineRoute(adminMallEndpoints.create, createMall),
  defineRoute(adminMallEndpoints.update, updateMall),
  defineRoute(adminMallEndpoints.delete, archiveMall),
  defineRoute(adminMallEndpoints.issueGateKey, issueGateKey),
];
