import { OVERDUE_MINUTES } from '@pasyal/core/contracts/admin/orders';
import { mobileNumberSchema } from '@pasyal/core/contracts/fields';
import { getEndOfLocalDate, getInstant } from '@pasyal/core/rules/manilaTime';
import { UNPAID_STATUSES } from '@pasyal/core/rules/orderDeadlines';
import { normalizeCode } from '@pasyal/core/rules/text';
import { subMinutes } from 'date-fns/subMinutes';
import { and, between, eq, gte, lt, lte, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { orders, subOrders } from '../../db/schema/orders';
import { users } from '../../db/schema/users';

/** Sorts after the rest of any order number. */
const MAX_NUMBER_SUFFIX = 'ZZZZZZZZ';

/** Matches the orders that reached their stores: paid online, or cash on delivery. */
export const IS_CONFIRMED_ORDER = sql`(${eq(orders.paymentMethod, 'cod')}
  or ${notInArray(orders.paymentStatus, UNPAID_STATUSES)})`;

/** `q` is the order's contact number, its shopper's sign-in number, or the start of its number. */
export function matchOrderSearch(db: Queryable, q: string): SQL | undefined {
  if (q === '') return undefined;
  const mobileNumber = mobileNumberSchema.safeParse(q).data;
  if (mobileNumber) {
    const userId = db.select({ id: users.id }).from(users).where(eq(users.authId, mobileNumber));
    return or(eq(orders.contactPhone, mobileNumber), eq(orders.userId, userId));
  }
  const prefix = normalizeCode(q).replace(/^(ORDER)?#?/, '');
  // LIKE would use the index only in a database with the C collation.
  return between(orders.number, prefix, prefix + MAX_NUMBER_SUFFIX);
}

/** Matches the orders placed from `startDate` through `endDate` in Manila. */
export function matchOrderDates(period: { startDate?: string; endDate?: string }): SQL | undefined {
  return and(
    period.startDate ? gte(orders.createdAt, getInstant(period.startDate)) : undefined,
    period.endDate ? lte(orders.createdAt, getEndOfLocalDate(period.endDate)) : undefined,
  );
}

/** Needs both `subOrders` and `orders` in the query. */
export function matchOverdueSubOrders(now: Date): SQL | undefined {
  return and(
    eq(orders.status, 'pending'),
    eq(orders.sameDay, true),
    eq(subOrders.status, 'pending'),
    lt(subOrders.queuedAt, subMinutes(now, OVERDUE_MINUTES)),
  );
}
