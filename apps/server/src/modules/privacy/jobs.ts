import { IDLE_IMPORT_STATUSES, IMPORT_RETENTION_DAYS } from '@pasyal/core/contracts/admin/imports';
import { DELETION_GRACE_DAYS } from '@pasyal/core/contracts/privacy';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, inArray, isNull, lte, notExists, or } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { imports } from '../../db/schema/imports';
import { ACTIVE_STATUSES_SQL, orders } from '../../db/schema/orders';
import { users } from '../../db/schema/users';
import { EVERY_HOUR, type Job } from '../../jobs/Job';
import { removePersonalData } from './removePersonalData';

/** A day short of the promised 30, so that a missed run does not break the promise. */
const DELETION_DEADLINE_DAYS = 29;

/** Deletes the unimported card files that would be kept past `deadline`. Any can list the user. */
async function discardCardImports(tx: Transaction, deadline: Date): Promise<void> {
  await tx
    .delete(imports)
    .where(
      and(
        eq(imports.kind, 'loyaltyCards'),
        inArray(imports.status, IDLE_IMPORT_STATUSES),
        gt(imports.createdAt, subDays(deadline, IMPORT_RETENTION_DAYS)),
      ),
    );
}

/** Returns false if no account is due. */
async function removeNextAccount(tx: Transaction, now: Date): Promise<boolean> {
  const activeOrders = tx
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.userId, users.id), inArray(orders.status, ACTIVE_STATUSES_SQL)));
  const [user] = await tx
    .select()
    .from(users)
    .where(
      and(
        isNull(users.anonymizedAt),
        lte(users.deletionRequestedAt, subDays(now, DELETION_GRACE_DAYS)),
        or(
          notExists(activeOrders),
          lte(users.deletionRequestedAt, subDays(now, DELETION_DEADLINE_DAYS)),
        ),
      ),
    )
    .limit(1)
    .for('no key update', { skipLocked: true });
  if (!user?.deletionRequestedAt) return false;

  await removePersonalData(tx, user, now);
  await discardCardImports(tx, addDays(user.deletionRequestedAt, DELETION_DEADLINE_DAYS));
  return true;
}

async function removeDeletedAccounts({ db }: AppContext, now: Date): Promise<void> {
  let hasMoreAccounts = true;
  while (hasMoreAccounts)
    hasMoreAccounts = await runTransaction(db, tx => removeNextAccount(tx, now));
}

export const privacyJobs: Job[] = [
  { name: 'removeDeletedAccounts', schedule: EVERY_HOUR, run: removeDeletedAccounts },
];
