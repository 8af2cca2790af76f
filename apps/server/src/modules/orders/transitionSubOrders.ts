import type { OrderStatus } from '@pasyal/core/contracts/enums';
import type { StatusReason } from '@pasyal/core/contracts/orders';
import type { RefundReason } from '@pasyal/core/contracts/payments';
import { getInStockLines, sumLines } from '@pasyal/core/rules/orderAmounts';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { canTransition, isVoidedStatus, type ActorRole } from '@pasyal/core/rules/orderStatus';
import { inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { statusEvents, subOrders } from '../../db/schema/orders';
import { ApiError } from '../../errors';
import { awardPoints } from '../loyalty/awardPoints';
import { releaseDiscounts } from './discountReservations';
import { describeTransition, notifyShopper, publishOrderChange } from './orderNotifications';
import type { OrderRecord, SubOrderRecord } from './orderRecords';
import { settleOrder } from './settleOrder';
import { restoreStock } from './stock';

export interface Transition {
  subOrders: SubOrderRecord[];
  status: Exclude<OrderStatus, 'pending'>;
  /** A job has no `id`. */
  actor: { role: ActorRole; id?: string };
  reason?: StatusReason;
  note?: string;
  now: Date;
}

export function createStatusConflict(status: OrderStatus, nextStatus: OrderStatus): ApiError {
  return new ApiError('ORDER_STATUS_CONFLICT', `status ${status} cannot change to ${nextStatus}`, {
    status,
  });
}

function assertAllowed(order: OrderRecord, transition: Transition): void {
  if (transition.subOrders.length === 0)
    throw createStatusConflict(order.status, transition.status);
  for (const { status } of transition.subOrders) {
    if (!canTransition(status, transition.status, transition.actor.role))
      throw createStatusConflict(status, transition.status);
  }
}

async function recordStatus(
  tx: Transaction,
  { mallId }: OrderRecord,
  transition: Transition,
): Promise<void> {
  const { status, actor, reason, note, now } = transition;
  const subOrderIds = transition.subOrders.map(subOrder => subOrder.id);
  const event = { mallId, status, reason, note, actorId: actor.id, createdAt: now };
  const acceptedAt = status === 'accepted' ? now : undefined;
  await tx.update(subOrders).set({ status, acceptedAt }).where(inArray(subOrders.id, subOrderIds));
  await tx.insert(statusEvents).values(subOrderIds.map(subOrderId => ({ ...event, subOrderId })));
}

function getRefundReason({ status, reason }: Transition): RefundReason {
  if (reason === 'outOfStock') return 'outOfStock';
  return status === 'rejected' ? 'rejected' : 'cancelled';
}

async function awardSubOrderPoints(
  tx: Transaction,
  order: OrderRecord,
  transition: Transition,
): Promise<void> {
  for (const subOrder of transition.subOrders) {
    await awardPoints(tx, {
      userId: order.userId,
      subOrderId: subOrder.id,
      amountCentavos: sumLines(getInStockLines([subOrder])).netAmount,
      description: `${subOrder.store.brand.name}, order ${formatOrderNumber(order.number)}`,
      now: transition.now,
    });
  }
}

/**
 * Changes the status of sub-orders of the locked `order`, with every consequence. No other function
 * changes a status. Throws ORDER_STATUS_CONFLICT unless the actor may change each of them.
 */
export async function transitionSubOrders(
  tx: Transaction,
  order: OrderRecord,
  transition: Transition,
): Promise<void> {
  const { subOrders: changedSubOrders, status, actor, now } = transition;
  assertAllowed(order, transition);
  await recordStatus(tx, order, transition);
  await settleOrder(tx, order.id, {
    reason: getRefundReason(transition),
    subOrderId: changedSubOrders.length === 1 ? changedSubOrders[0]?.id : undefined,
    createdAt: now,
  });

  await publishOrderChange(
    tx,
    order,
    changedSubOrders.filter(subOrder => subOrder.queuedAt !== null),
  );
  if (actor.role !== 'shopper')
    await notifyShopper(tx, order, describeTransition(order, transition), now);

  if (status === 'completed') await awardSubOrderPoints(tx, order, transition);
  if (isVoidedStatus(status)) {
    await releaseDiscounts(tx, order, changedSubOrders);
    if (!order.dispatchedAt) await restoreStock(tx, getInStockLines(changedSubOrders));
  }
}
