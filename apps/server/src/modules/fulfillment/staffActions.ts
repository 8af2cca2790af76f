import type { InputOf } from '@pasyal/core/contracts/endpoint';
import type { OrderLine } from '@pasyal/core/contracts/orders';
import type { StaffOrder, staffOrderEndpoints } from '@pasyal/core/contracts/staffOrders';
import { getInStockLines } from '@pasyal/core/rules/orderAmounts';
import { canTransition } from '@pasyal/core/rules/orderStatus';
import { formatNameList } from '@pasyal/core/rules/text';
import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Database, type Transaction } from '../../db/database';
import { variants } from '../../db/schema/catalog';
import { orderLines, subOrders, type SubOrderRow } from '../../db/schema/orders';
import { ApiError, requireFound } from '../../errors';
import type { AuthenticatedStaff } from '../auth/authTokens';
import { notifyShopper, publishOrderChange } from '../orders/orderNotifications';
import {
  getSubOrder,
  lockOrder,
  type OrderRecord,
  type SubOrderRecord,
} from '../orders/orderRecords';
import { settleOrder } from '../orders/settleOrder';
import { restoreStock } from '../orders/stock';
import {
  createStatusConflict,
  transitionSubOrders,
  type Transition,
} from '../orders/transitionSubOrders';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { getStaffOrder } from './staffQueue';

const PICKUP_RATE_LIMIT: RateLimit = { name: 'pickupCode', maxCount: 120, windowSeconds: 60 };

type PickupInput = InputOf<typeof staffOrderEndpoints.completePickup>;

interface LockedSubOrder {
  tx: Transaction;
  order: OrderRecord;
  subOrder: SubOrderRecord;
  now: Date;
}

/** Prefers an active sub-order, in case a finished one has the same pickup code. */
async function findQueuedSubOrder(
  db: Database,
  storeId: string,
  filter: SQL | undefined,
): Promise<SubOrderRow | undefined> {
  const [subOrder] = await db
    .select()
    .from(subOrders)
    .where(and(filter, eq(subOrders.storeId, storeId), isNotNull(subOrders.queuedAt)))
    .orderBy(subOrders.status);
  return subOrder;
}

/** Runs `applyChange` under the order's lock, if `subOrderId` is in the queue of `storeId`. */
async function changeSubOrder(
  context: AppContext,
  { storeId }: AuthenticatedStaff,
  subOrderId: string,
  applyChange: (lockedSubOrder: LockedSubOrder) => Promise<void>,
): Promise<StaffOrder> {
  const row = await findQueuedSubOrder(context.db, storeId, eq(subOrders.id, subOrderId));
  const { id, orderId } = requireFound(row, `subOrderId ${subOrderId}`);
  await runTransaction(context.db, async tx => {
    const order = await lockOrder(tx, orderId);
    await applyChange({ tx, order, subOrder: getSubOrder(order, id), now: context.clock.now() });
  });
  return getStaffOrder(context, id);
}

export function setSubOrderStatus(
  context: AppContext,
  staff: AuthenticatedStaff,
  { subOrderId, status, reason }: { subOrderId: string } & Pick<Transition, 'status' | 'reason'>,
): Promise<StaffOrder> {
  return changeSubOrder(context, staff, subOrderId, ({ tx, order, subOrder, now }) =>
    transitionSubOrders(tx, order, { subOrders: [subOrder], status, actor: staff, reason, now }),
  );
}

/** Settles `lines`, already flagged out of stock, of a sub-order that continues without them. */
async function removeLines(
  { tx, order, subOrder, now }: LockedSubOrder,
  lines: OrderLine[],
): Promise<void> {
  await settleOrder(tx, order.id, {
    reason: 'outOfStock',
    subOrderId: subOrder.id,
    createdAt: now,
  });
  await publishOrderChange(tx, order, [subOrder]);
  const productNames = formatNameList(lines.map(line => line.productName));
  const title = `${subOrder.store.brand.name} ran out of ${productNames}`;
  await notifyShopper(tx, order, { title, detail: 'You pay only for the other items' }, now);
  await restoreStock(tx, lines);
}

/** Returns the lines with `lineIds` that are not yet out of stock. */
function selectInStockLines(subOrder: SubOrderRecord, lineIds: string[]): OrderLine[] {
  for (const lineId of lineIds)
    requireFound(
      subOrder.lines.find(line => line.id === lineId),
      `lineId ${lineId}`,
    );
  return getInStockLines([subOrder]).filter(line => lineIds.includes(line.id));
}

export function markOutOfStock(
  context: AppContext,
  staff: AuthenticatedStaff,
  { subOrderId, lineIds }: InputOf<typeof staffOrderEndpoints.markOutOfStock>,
): Promise<StaffOrder> {
  return changeSubOrder(context, staff, subOrderId, async lockedSubOrder => {
    const { tx, order, subOrder, now } = lockedSubOrder;
    if (!canTransition(subOrder.status, 'rejected', 'staff'))
      throw createStatusConflict(subOrder.status, 'rejected');
    const lines = selectInStockLines(subOrder, lineIds);
    if (lines.length === 0) return;

    await tx.update(orderLines).set({ outOfStock: true }).where(inArray(orderLines.id, lineIds));
    if (lines.length < getInStockLines([subOrder]).length) {
      await removeLines(lockedSubOrder, lines);
    } else {
      await transitionSubOrders(tx, order, {
        subOrders: [subOrder],
        status: 'rejected',
        actor: staff,
        reason: 'outOfStock',
        now,
      });
    }
    // Both branches have locked these variants in ID order, to restore their stock.
    const variantIds = lines.map(line => line.variantId);
    await tx.update(variants).set({ soldOut: true }).where(inArray(variants.id, variantIds));
  });
}

export async function previewPickup(
  context: AppContext,
  staff: AuthenticatedStaff,
  { pickupCode, subOrderId }: PickupInput,
): Promise<StaffOrder> {
  await consumeRateLimit(context.db, PICKUP_RATE_LIMIT, staff.id);
  const subOrder = await findQueuedSubOrder(
    context.db,
    staff.storeId,
    and(
      eq(subOrders.pickupCode, pickupCode),
      subOrderId ? eq(subOrders.id, subOrderId) : undefined,
    ),
  );
  if (!subOrder)
    throw new ApiError(
      'PICKUP_CODE_INVALID',
      `pickupCode matches no sub-order of storeId ${staff.storeId}`,
    );
  return getStaffOrder(context, subOrder.id);
}

export async function completePickup(
  context: AppContext,
  staff: AuthenticatedStaff,
  input: PickupInput,
): Promise<StaffOrder> {
  const { id: subOrderId } = await previewPickup(context, staff, input);
  return setSubOrderStatus(context, staff, { subOrderId, status: 'completed' });
}
