import type { List } from '@pasyal/core/contracts/admin/lists';
import {
  adminMemberOfferEndpoints,
  type AdminMemberOffer,
} from '@pasyal/core/contracts/admin/loyalty';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { getEndOfLocalDate } from '@pasyal/core/rules/manilaTime';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { matchWords, selectList, type RowQuery } from '../../db/adminLists';
import { formatLocalDateColumn } from '../../db/dateColumns';
import { brandColumns, brands } from '../../db/schema/catalog';
import { memberOffers } from '../../db/schema/loyalty';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { deleteRecord, insertRecord, lockReference, lockRow, updateRecord } from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminMemberOfferEndpoints;

function buildStatus(now: Date): SQL<AdminMemberOffer['status']> {
  return sql`case when ${memberOffers.validTo} < ${now} then 'expired' else 'active' end`;
}

function selectOffers({ db, clock }: AppContext, condition?: SQL): RowQuery<AdminMemberOffer> {
  const { brandId, validTo, ...columns } = getTableColumns(memberOffers);
  return db
    .select({
      ...columns,
      validTo: formatLocalDateColumn(validTo),
      brand: brandColumns,
      status: buildStatus(clock.now()),
    })
    .from(memberOffers)
    .innerJoin(brands, eq(brands.id, brandId))
    .where(condition);
}

function listOffers({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminMemberOffer>> {
  const condition = and(
    matchWords(input.q, [memberOffers.title, brands.name]),
    input.status && eq(buildStatus(context.clock.now()), input.status),
  );
  return selectList(selectOffers(context, condition), input, [
    memberOffers[input.sort],
    memberOffers.id,
  ]);
}

async function getOffer({
  context,
  input,
}: AdminRequest<Endpoints['get']>): Promise<AdminMemberOffer> {
  const [offer] = await selectOffers(context, eq(memberOffers.id, input.id));
  return requireFound(offer, `memberOfferId ${input.id}`);
}

function createOffer(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const values = { ...request.input, validTo: getEndOfLocalDate(request.input.validTo) };
  return runAuditedChange(request, 'member-offers', async tx => {
    await lockReference(tx, brands, values.brandId, 'brandId');
    const change = await insertRecord(tx, memberOffers, values);
    return { ...change, recordLabel: values.title };
  });
}

function updateOffer(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...fields } = request.input;
  const values = { ...fields, validTo: getEndOfLocalDate(fields.validTo) };
  return runAuditedChange(request, 'member-offers', async tx => {
    const offer = await lockRow(tx, memberOffers, id);
    const change = await updateRecord(tx, memberOffers, offer, values);
    return { ...change, recordLabel: values.title };
  });
}

function deleteOffer(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  return runAuditedChange(request, 'member-offers', async tx => {
    const offer = await lockRow(tx, memberOffers, request.input.id);
    return { ...(await deleteRecord(tx, memberOffers, offer.id)), recordLabel: offer.title };
  });
}

export const memberOfferRoutes: Route[] = [
  defineRoute(adminMemberOfferEndpoints.list, listOffers),
  defineRoute(adminMemberOfferEndpoints.get, getOffer),
  defineRoute(adminMemberOfferEndpoints.create, createOffer),
  defineRoute(adminMemberOfferEndpoints.update, updateOffer),
  defineRoute(adminMemberOfferEndpoints.delete, deleteOffer),
];
