import type { List } from '@pasyal/core/contracts/admin/lists';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { adminStaffEndpoints, type StaffMember } from '@pasyal/core/contracts/admin/staff';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { matchFilter, matchWords, selectList, type RowQuery } from '../../db/adminLists';
import type { Queryable, Transaction } from '../../db/database';
import { brands, stores } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { users, type UserRow } from '../../db/schema/users';
import { requireFound } from '../../errors';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getChanges, redactChanges, type Changes } from '../audit/changes';
import { findOrCreateUser } from '../auth/signIn';
import { lockReference, lockRow, updateRecord } from './rows';
import { changeRole, lockAdmins } from './roles';
import { createFieldError, runAuditedChange, type AdminRequest } from './runAuditedChange';
import { loadStoreLabel } from './stores';

type Endpoints = typeof adminStaffEndpoints;

/** The audit log joins the account's current name. It stores none, as the account may be deleted. */
const RECORD_LABEL = 'Staff account';

function selectMembers(db: Queryable, condition?: SQL): RowQuery<StaffMember> {
  const { id, authId, name, role, storeId } = users;
  return db
    .select({ id, authId, name, role, storeId, brandName: brands.name, mallName: malls.name })
    .from(users)
    .leftJoin(stores, eq(stores.id, storeId))
    .leftJoin(brands, eq(brands.id, stores.brandId))
    .leftJoin(malls, eq(malls.id, stores.mallId))
    .where(and(ne(role, 'shopper'), condition));
}

function listMembers({
  context,
  input,
}: AdminRequest<Endpoints['list']>): Promise<List<StaffMember>> {
  const localNumber = sql`replace(${users.authId}, '+63', '0')`;
  const condition = and(
    matchWords(input.q, [users.name, users.authId, localNumber, brands.name, malls.name]),
    matchFilter(users.role, input.role),
    matchFilter(users.storeId, input.storeId),
  );
  return selectList(selectMembers(context.db, condition), input, [users[input.sort], users.id]);
}

async function getMember({ context, input }: AdminRequest<Endpoints['get']>): Promise<StaffMember> {
  const [member] = await selectMembers(context.db, eq(users.id, input.id));
  return requireFound(member, `staff userId ${input.id}`);
}

async function lockMember(tx: Transaction, id: string): Promise<UserRow> {
  await lockAdmins(tx);
  const user = await lockRow(tx, users, id);
  return requireFound(user.role === 'shopper' ? undefined : user, `staff userId ${id}`);
}

async function describeAccess(
  tx: Transaction,
  { role, storeId }: Pick<UserRow, 'role' | 'storeId'>,
): Promise<object> {
  return { role, store: storeId && (await loadStoreLabel(tx, storeId)) };
}

async function saveMember(
  tx: Transaction,
  user: UserRow,
  { name, role, storeId }: Pick<UserRow, 'name' | 'role' | 'storeId'>,
): Promise<Changes> {
  const access = { role, storeId: role === 'staff' ? storeId : null };
  if (access.storeId) await lockReference(tx, stores, access.storeId, 'storeId');
  await changeRole(tx, user, access);
  const nameChange = await updateRecord(tx, users, user, { name });
  return {
    ...redactChanges(nameChange.changes),
    ...getChanges(await describeAccess(tx, user), await describeAccess(tx, access)),
  };
}

function createMember(request: AdminRequest<Endpoints['create']>): Promise<RecordId> {
  return runAuditedChange(request, 'staff', async (tx, now) => {
    await lockAdmins(tx);
    const user = await findOrCreateUser(tx, request.input.authId, now);
    if (user.role !== 'shopper')
      throw createFieldError('authId', 'This person is already on the staff list');
    if (user.deletionRequestedAt)
      throw createFieldError(
        'authId',
        'This account is being deleted. Ask them to sign in to the app and keep it first',
      );
    const changes = await saveMember(tx, user, request.input);
    return { action: 'create', recordId: user.id, recordLabel: RECORD_LABEL, changes };
  });
}

function updateMember(request: AdminRequest<Endpoints['update']>): Promise<RecordId> {
  return runAuditedChange(request, 'staff', async tx => {
    const user = await lockMember(tx, request.input.id);
    const changes = await saveMember(tx, user, request.input);
    return { action: 'update', recordId: user.id, recordLabel: RECORD_LABEL, changes };
  });
}

/** The account remains, as a shopper's. */
function removeMember(request: AdminRequest<Endpoints['delete']>): Promise<RecordId> {
  return runAuditedChange(request, 'staff', async tx => {
    const user = await lockMember(tx, request.input.id);
    const changes = await saveMember(tx, user, { ...user, role: 'shopper' });
    return { action: 'delete', recordId: user.id, recordLabel: RECORD_LABEL, changes };
  });
}

export const staffRoutes: Route[] = [
  defineRoute(adminStaffEndpoints.list, listMembers),
  defineRoute(adminStaffEndpoints.get, getMember),
  defineRoute(adminStaffEndpoints.create, createMember),
  defineRoute(adminStaffEndpoints.update, updateMember),
  defineRoute(adminStaffEndpoints.delete, removeMember),
];
