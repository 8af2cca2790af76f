import { eq, sql } from 'drizzle-orm';
import { runTransaction, type Database, type Transaction } from '../../db/database';
import { users, type UserRow } from '../../db/schema/users';
import { ApiError } from '../../errors';
import { getChanges } from '../audit/changes';
import { recordAuditEntry } from '../audit/recordAuditEntry';
import { revokeAllTokens } from '../auth/authTokens';
import { findOrCreateUser } from '../auth/signIn';

/** Serializes role changes, so that two admins who remove each other cannot both succeed. */
export async function lockAdmins(tx: Transaction): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('admins'))`);
}

/** Signs `user` out everywhere if their role or store changes. Call `lockAdmins` first. */
export async function changeRole(
  tx: Transaction,
  user: UserRow,
  { role, storeId }: Pick<UserRow, 'role' | 'storeId'>,
): Promise<void> {
  if (role === user.role && storeId === user.storeId) return;
  if (user.role === 'admin' && (await tx.$count(users, eq(users.role, 'admin'))) === 1)
    throw new ApiError('LAST_ADMIN', `userId ${user.id} is the only admin`);
  await tx.update(users).set({ role, storeId }).where(eq(users.id, user.id));
  await revokeAllTokens(tx, user.id);
}

/** Makes `authId` an admin, creating the account or cancelling its deletion if needed. */
export function grantAdminRole(db: Database, authId: string, now: Date): Promise<void> {
  return runTransaction(db, async tx => {
    await lockAdmins(tx);
    const user = await findOrCreateUser(tx, authId, now);
    if (user.role === 'admin') return;
    await tx.update(users).set({ deletionRequestedAt: null }).where(eq(users.id, user.id));
    await changeRole(tx, user, { role: 'admin', storeId: null });
    await recordAuditEntry(tx, {
      actorId: user.id,
      action: 'create',
      resource: 'staff',
      recordId: user.id,
      recordLabel: 'Admin added from the command line',
      changes: getChanges(user, { role: 'admin' }),
      createdAt: now,
    });
  });
}
