import type { List } from '@pasyal/core/contracts/admin/lists';
import { adminPromoEndpoints, type AdminPromo } from '@pasyal/core/contracts/admin/promos';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { getEndOfLocalDate, getInstant } from '@pasyal/core/rules/manilaTime';
import { and, eq, getTableColumns, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { matchFilter, matchWords, selectList, type RowQuery } from '../../db/adminLists';
import type { Transaction } from '../../db/database';
import { formatLocalDateColumn } from '../../db/dateColumns';
import { brands } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { promos, type PromoRow } from '../../db/schema/promos';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { deleteRecord, insertRecord, lockReference, lockRow, updateRecord } from './rows';
import { createFieldError, runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminPromoEndpoints;

function buildStatus(now: Date): SQL<AdminPromo['status']> {
  return sql`case
    when ${promos.endsAt} < ${now} then 'expired'
    when ${promos.startsAt} > ${now} then 'scheduled'
    else 'active' end`;
}

function selectPromos({ db, clock }: AppContext, condition?: SQL): RowQuery<AdminPromo> {
  const { startsAt, endsAt, ...columns } = getTableColumns(promos);
  return db
    .select({
      ...columns,
      startDate: formatLocalDateColumn(startsAt),
      endDate: formatLocalDateColumn(endsAt),
      mallName: malls.name,
      status: buildStatus(clock.now()),
    })
    .from(promos)
    .leftJoin(malls, eq(malls.id, promos.mallId))
    .where(condition);
}

function listPromos({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminPromo>> {
  const condition = and(
    matchWords(input.q, [promos.title]),
    matchFilter(promos.kind, input.kind),
    input.mallId ? or(eq(promos.mallId, input.mallId), isNull(promos.mallId)) : undefined,
    input.status && eq(buildStatus(context.clock.now()), input.status),
  );
  return selectList(selectPromos(context, condition), input, [promos[input.sort], promos.id]);
}

async function getPromo({ context, input }: AdminRequest<Endpoints['get']>): Promise<AdminPromo> {
  const [promo] = await selectPromos(context, eq(promos.id, input.id));
  return requireFound(promo, `promoId ${input.id}`);
}

/** Locks the promo's mall and brands, and converts its dates to instants. */
async function prepareValues(
  tx: Transaction,
  { startDate, endDate, ...fields }: AdminRequest<Endpoints['create']>['input'],
): Promise<Omit<PromoRow, 'id'>> {
  if (fields.mallId) await lockReference(tx, malls, fields.mallId, 'mallId');
  const brandIds = [...new Set(fields.brandIds)];
  const existingBrands = await tx
    .select({ id: brands.id })
    .from(brands)
    .where(and(inArray(brands.id, brandIds), isNull(brands.archivedAt)))
    .for('share');
  if (existingBrands.length < brandIds.length)
    throw createFieldError('brandIds', 'One of these brands was deleted');
  return {
    ...fields,
    brandIds,
    startsAt: getInstant(startDate),
    endsAt: getEndOfLocalDate(endDate),
  };
}

function createPromo(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  return runAuditedChange(request, 'promos', async tx => {
    const change = await insertRecord(tx, promos, await prepareValues(tx, request.input));
    return { ...change, recordLabel: request.input.title };
  });
}

function updatePromo(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...fields } = request.input;
  return runAuditedChange(request, 'promos', async tx => {
    const values = await prepareValues(tx, fields);
    const change = await updateRecord(tx, promos, await lockRow(tx, promos, id), values);
    return { ...change, recordLabel: values.title };
  });
}

function deletePromo(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  return runAuditedChange(request, 'promos', async tx => {
    const promo = await lockRow(tx, promos, request.input.id);
    return { ...(await deleteRecord(tx, promos, promo.id)), recordLabel: promo.title };
  });
}

export const promoRoutes: Route[] = [
  defineRoute(adminPromoEndpoints.list, listPromos),
  defineRoute(adminPromoEndpoints.get, getPromo),
  defineRoute(adminPromoEndpoints.create, createPromo),
  defineRoute(adminPromoEndpoints.update, updatePromo),
  defineRoute(adminPromoEndpoints.delete, deletePromo),
];
