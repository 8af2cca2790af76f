import {
  adminInstallmentPlanEndpoints,
  getPlanLabel,
  type AdminInstallmentPlan,
} from '@pasyal/core/contracts/admin/installmentPlans';
import type { List } from '@pasyal/core/contracts/admin/lists';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { matchWords, selectList, type RowQuery } from '../../db/adminLists';
import type { Queryable } from '../../db/database';
import { installmentPlans } from '../../db/schema/catalog';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { archiveRecord, insertRecord, lockRow, updateRecord } from './rows';
import { runAuditedChange, type AdminRequest } from './runAuditedChange';

type Endpoints = typeof adminInstallmentPlanEndpoints;

function selectPlans(db: Queryable, condition?: SQL): RowQuery<AdminInstallmentPlan> {
  const { archivedAt, ...columns } = getTableColumns(installmentPlans);
  return db
    .select(columns)
    .from(installmentPlans)
    .where(and(isNull(archivedAt), condition));
}

function listPlans({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<AdminInstallmentPlan>> {
  const { id, months, interestPct } = installmentPlans;
  const label = sql`concat(${months}, ' months at ', trim_scale(${interestPct}), '%')`;
  const query = selectPlans(context.db, matchWords(input.q, [label]));
  return selectList(query, input, [installmentPlans[input.sort], interestPct, id]);
}

async function getPlan({
  context,
  input,
}: AdminRequest<Endpoints['get']>): Promise<AdminInstallmentPlan> {
  const [plan] = await selectPlans(context.db, eq(installmentPlans.id, input.id));
  return requireFound(plan, `installmentPlanId ${input.id}`);
}

function createPlan(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  return runAuditedChange(request, 'installment-plans', async tx => {
    const change = await insertRecord(tx, installmentPlans, request.input);
    return { ...change, recordLabel: getPlanLabel(request.input) };
  });
}

function updatePlan(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  const { id, ...values } = request.input;
  return runAuditedChange(request, 'installment-plans', async tx => {
    const plan = await lockRow(tx, installmentPlans, id);
    const change = await updateRecord(tx, installmentPlans, plan, values);
    return { ...change, recordLabel: getPlanLabel(values) };
  });
}

/** Products list plans without a foreign key, so a plan is always archived. */
function archivePlan(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  return runAuditedChange(request, 'installment-plans', async (tx, now) => {
    const plan = await lockRow(tx, installmentPlans, request.input.id);
    const change = await archiveRecord(tx, installmentPlans, plan.id, now);
    return { ...change, recordLabel: getPlanLabel(plan) };
  });
}

export const installmentPlanRoutes: Route[] = [
  defineRoute(adminInstallmentPlanEndpoints.list, listPlans),
  defineRoute(adminInstallmentPlanEndpoints.get, getPlan),
  defineRoute(adminInstallmentPlanEndpoints.create, createPlan),
  defineRoute(adminInstallmentPlanEndpoints.update, updatePlan),
  defineRoute(adminInstallmentPlanEndpoints.delete, archivePlan),
];
