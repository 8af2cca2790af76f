import type { List } from '@pasyal/core/contracts/admin/lists';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { adminVoucherEndpoints, type AdminVoucher } from '@pasyal/core/contracts/admin/vouchers';
import { getEndOfLocalDate } from '@pasyal/core/rules/manilaTime';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { matchWords, selectList, type RowQuery } from '../../db/adminLists';
import { formatLocalDateColumn } from '../../db/dateColumns';
import { vouchers } from '../../db/schema/promotions';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { archiveRecord, insertRecord, lockRow, updateRecord } from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminVoucherEndpoints;

function buildStatus(now: Date): SQL<AdminVoucher['status']> {
  return sql`case when ${vouchers.validTo} < ${now} then 'expired' else 'active' end`;
}

function selectVouchers({ db, clock }: AppContext, condition?: SQL): RowQuery<AdminVoucher> {
  const { archivedAt, validTo, ...columns } = getTableColumns(vouchers);
  return db
    .select({
      ...columns,
      validTo: formatLocalDateColumn(validTo),
      status: buildStatus(clock.now()),
    })
    .from(vouchers)
    .where(and(isNull(archivedAt), condition));
}

function listVouchers({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminVoucher>> {
  const condition = and(
    matchWords(input.q, [vouchers.code, vouchers.title]),
    input.status && eq(buildStatus(context.clock.now()), input.status),
  );
  return selectList(selectVouchers(context, condition), input, [vouchers[input.sort], vouchers.id]);
}

async function getVoucher({
  context,
  input,
}: AdminRequest<Endpoints['get']>): Promise<AdminVoucher> {
  const [voucher] = await selectVouchers(context, eq(vouchers.id, input.id));
  return requireFound(voucher, `voucherId ${input.id}`);
}

function createVoucher(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  const values = { ...request.input, validTo: getEndOfLocalDate(request.input.validTo) };
  return runAuditedChange(request, 'vouchers', async tx => {
    const change = await insertRecord(tx, vouchers, values);
    return { ...change, recordLabel: values.code };
  });
}

function updateVoucher(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...fields } = request.input;
  const values = { ...fields, validTo: getEndOfLocalDate(fields.validTo) };
  return runAuditedChange(request, 'vouchers', async tx => {
    const change = await updateRecord(tx, vouchers, await lockRow(tx, vouchers, id), values);
    return { ...change, recordLabel: values.code };
  });
}

function archiveVoucher(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  return runAuditedChange(request, 'vouchers', async (tx, now) => {
    const voucher = await lockRow(tx, vouchers, request.input.id);
    const change = await archiveRecord(tx, vouchers, voucher.id, now);
    return { ...change, recordLabel: voucher.code };
  });
}

export const voucherRoutes: Route[] = [
  defineRoute(adminVoucherEndpoints.list, listVouchers),
  defineRoute(adminVoucherEndpoints.get, getVoucher),
  defineRoute(adminVoucherEndpoints.create, createVoucher),
  defineRoute(adminVoucherEndpoints.update, updateVoucher),
  defineRoute(adminVoucherEndpoints.delete, archiveVoucher),
];
