import {
  adminCouponEndpoints,
  getCouponLabel,
  type AdminCoupon,
} from '@pasyal/core/contracts/admin/coupons';
import type { List } from '@pasyal/core/contracts/admin/lists';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { getEndOfLocalDate, getInstant } from '@pasyal/core/rules/manilaTime';
import { formatInteger } from '@pasyal/core/rules/text';
import { and, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { matchFilter, matchWords, selectList, type RowQuery } from '../../db/adminLists';
import { formatLocalDateColumn } from '../../db/dateColumns';
import { brandColumns, brands } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { coupons } from '../../db/schema/promotions';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { archiveRecord, insertRecord, lockReference, lockRow, updateRecord } from './rows';
import { createFieldError, runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminCouponEndpoints;

function buildStatus(now: Date): SQL<AdminCoupon['status']> {
  return sql`case
    when ${coupons.validTo} < ${now} then 'expired'
    when ${coupons.validFrom} > ${now} then 'scheduled'
    when ${coupons.claimedQty} = ${coupons.totalQty} then 'fully_claimed'
    else 'active' end`;
}

function getValidity({ validFrom, validTo }: Pick<AdminCoupon, 'validFrom' | 'validTo'>): {
  validFrom: Date;
  validTo: Date;
} {
  return { validFrom: getInstant(validFrom), validTo: getEndOfLocalDate(validTo) };
}

function selectCoupons({ db, clock }: AppContext, condition?: SQL): RowQuery<AdminCoupon> {
  const { archivedAt, brandId, ...columns } = getTableColumns(coupons);
  return db
    .select({
      ...columns,
      validFrom: formatLocalDateColumn(coupons.validFrom),
      validTo: formatLocalDateColumn(coupons.validTo),
      brand: brandColumns,
      mallName: malls.name,
      status: buildStatus(clock.now()),
    })
    .from(coupons)
    .innerJoin(brands, eq(brands.id, brandId))
    .leftJoin(malls, eq(malls.id, coupons.mallId))
    .where(and(isNull(archivedAt), condition));
}

function listCoupons({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminCoupon>> {
  const condition = and(
    matchWords(input.q, [brands.name, coupons.subject]),
    matchFilter(coupons.brandId, input.brandId),
    input.mallId ? or(eq(coupons.mallId, input.mallId), isNull(coupons.mallId)) : undefined,
    input.status && eq(buildStatus(context.clock.now()), input.status),
  );
  return selectList(selectCoupons(context, condition), input, [coupons[input.sort], coupons.id]);
}

async function getCoupon({ context, input }: AdminRequest<Endpoints['get']>): Promise<AdminCoupon> {
  const [coupon] = await selectCoupons(context, eq(coupons.id, input.id));
  return requireFound(coupon, `couponId ${input.id}`);
}

function createCoupon(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const values = request.input;
  return runAuditedChange(request, 'coupons', async tx => {
    if (values.mallId) await lockReference(tx, malls, values.mallId, 'mallId');
    await lockReference(tx, brands, values.brandId, 'brandId');
    const change = await insertRecord(tx, coupons, { ...values, ...getValidity(values) });
    return { ...change, recordLabel: getCouponLabel(values) };
  });
}

function updateCoupon(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...values } = request.input;
  return runAuditedChange(request, 'coupons', async tx => {
    if (values.mallId) await lockReference(tx, malls, values.mallId, 'mallId');
    const coupon = await lockRow(tx, coupons, id);
    if (values.totalQty < coupon.claimedQty) {
      throw createFieldError(
        'totalQty',
        `Enter at least ${formatInteger(coupon.claimedQty)}, the number already claimed`,
      );
    }
    const change = await updateRecord(tx, coupons, coupon, { ...values, ...getValidity(values) });
    return { ...change, recordLabel: getCouponLabel(values) };
  });
}

function archiveCoupon(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  return runAuditedChange(request, 'coupons', async (tx, now) => {
    const coupon = await lockRow(tx, coupons, request.input.id);
    const change = await archiveRecord(tx, coupons, coupon.id, now);
    return { ...change, recordLabel: getCouponLabel(coupon) };
  });
}

export const couponRoutes: Route[] = [
  defineRoute(adminCouponEndpoints.list, listCoupons),
  defineRoute(adminCouponEndpoints.get, getCoupon),
  defineRoute(adminCouponEndpoints.create, createCoupon),
  defineRoute(adminCouponEndpoints.update, updateCoupon),
  defineRoute(adminCouponEndpoints.delete, archiveCoupon),
];
