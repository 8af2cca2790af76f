import { IDLE_IMPORT_STATUSES, IMPORT_RETENTION_DAYS } from '@pasyal/core/contracts/admin/imports';
import { DELETION_GRACE_DAYS } from '@pasyal/core/contracts/privacy';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, inArray, isNull, lte, notExists, or, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { queryBuilder, runTransaction, type Transaction } from '../../db/database';
import { imports } from '../../db/schema/imports';
import { ACTIVE_STATUSES_SQL, orders } from '../../db/schema/orders';
import { users } from '../../db/schema/users';
import { EVERY_HOUR, type Job } from '../../jobs/Job';
import { processItems } from '../../jobs/processItems';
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

function matchDueAccounts(now: Date): SQL | undefined {
  const activeOrders = queryBuilder
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.userId, users.id), inArray(orders.status, ACTIVE_STATUSES_SQL)));
  return and(
    isNull(users.anonymizedAt),
    lte(users.deletionRequestedAt, subDays(now, DELETION_GRACE_DAYS)),
    or(
      notExists(activeOrders),
      lte(users.deletionRequestedAt, subDays(now, DELETION_DEADLINE_DAYS)),
    ),
  );
}

/** Does nothing if the user has kept the account meanwhile, or another process has removed it. */
async function removeAccount(tx: Transaction, userId: string, now: Date): Promise<void> {
  const [user] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), matchDueAccounts(now)))
    .for('no key update');
  if (!user?.deletionRequestedAt) return;

  await removePersonalData(tx, user, now);
  await discardCardImports(tx, addDays(user.deletionRequestedAt, DELETION_DEADLINE_DAYS));
}

async function removeDeletedAccounts({ db, logger }: AppContext, now: Date): Promise<void> {
  const dueUsers = await db.select({ id: users.id }).from(users).where(matchDueAccounts(now));
  await processItems(dueUsers, ({ id }) => runTransaction(db, tx => removeAccount(tx, id, now)), {
    logger,
    concurrency: 1,
    failureMessage: 'account removal failed',
  });
}

export const privacyJobs: Job[] = [
  { name: 'removeDeletedAccounts', schedule: EVERY_HOUR, run: removeDeletedAccounts },
];
