import type { AuditEntry } from '@pasyal/core/contracts/admin/audit';
import type { adminFulfillmentEndpoints } from '@pasyal/core/contracts/admin/fulfillment';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import { formatPesos } from '@pasyal/core/rules/money';
import { isAwaitingPayment } from '@pasyal/core/rules/orderDeadlines';
import { formatOrderNumber, STATUS_REASON_LABELS } from '@pasyal/core/rules/orderLabels';
import { isActiveStatus } from '@pasyal/core/rules/orderStatus';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { orders } from '../../db/schema/orders';
import { refunds } from '../../db/schema/payments';
import { ApiError, requireFound } from '../../errors';
import { recordAuditEntry } from '../audit/recordAuditEntry';
import type { AuthenticatedUser } from '../auth/authTokens';
import {
  getSubOrder,
  lockOrder,
  type OrderRecord,
  type SubOrderRecord,
} from '../orders/orderRecords';
import {
  createStatusConflict,
  transitionSubOrders,
  type Transition,
} from '../orders/transitionSubOrders';
import { sendRefund } from '../payments/sendRefunds';

type Input<Name extends keyof typeof adminFulfillmentEndpoints> = InputOf<
  (typeof adminFulfillmentEndpoints)[Name]
>;

interface AdminTransition extends Transition {
  actor: AuthenticatedUser;
  auditAction: 'dispatch' | 'complete' | 'cancel';
}

function getActiveSubOrders(order: OrderRecord): SubOrderRecord[] {
  return order.subOrders.filter(subOrder => isActiveStatus(subOrder.status));
}

/** Omits the note, which can hold personal data. The order's status events keep it. */
function getAuditChanges({ subOrders, status, reason }: Transition): AuditEntry['changes'] {
  const changes: AuditEntry['changes'] = {};
  for (const subOrder of subOrders)
    changes[`${subOrder.store.brand.name}.status`] = { from: subOrder.status, to: status };
  if (reason) changes.reason = { from: null, to: STATUS_REASON_LABELS[reason] };
  return changes;
}

async function transitionWithAudit(
  tx: Transaction,
  order: OrderRecord,
  transition: AdminTransition,
): Promise<void> {
  await transitionSubOrders(tx, order, transition);
  await recordAuditEntry(tx, {
    actorId: transition.actor.id,
    action: transition.auditAction,
    resource: 'orders',
    recordId: order.id,
    recordLabel: formatOrderNumber(order.number),
    changes: getAuditChanges(transition),
    createdAt: transition.now,
  });
}

export function dispatchOrder(
  { db, clock }: AppContext,
  admin: AuthenticatedUser,
  { orderId, riderName, riderPhone }: Input<'dispatchOrder'>,
): Promise<void> {
  return runTransaction(db, async tx => {
    const order = await lockOrder(tx, orderId);
    if (order.mode === 'pickup') throw createStatusConflict(order.status, 'out_for_delivery');
    const now = clock.now();
    await transitionWithAudit(tx, order, {
      subOrders: getActiveSubOrders(order),
      status: 'out_for_delivery',
      actor: admin,
      auditAction: 'dispatch',
      now,
    });
    await tx
      .update(orders)
      .set({ riderName, riderPhone, dispatchedAt: now })
      .where(eq(orders.id, orderId));
  });
}

export function completeDelivery(
  { db, clock }: AppContext,
  admin: AuthenticatedUser,
  { orderId, deliveryCode, note }: Input<'completeDelivery'>,
): Promise<void> {
  return runTransaction(db, async tx => {
    const order = await lockOrder(tx, orderId);
    if (deliveryCode !== undefined && deliveryCode !== order.deliveryCode)
      throw new ApiError('DELIVERY_CODE_INVALID', `deliveryCode does not match orderId ${orderId}`);
    await transitionWithAudit(tx, order, {
      subOrders: getActiveSubOrders(order),
      status: 'completed',
      actor: admin,
      auditAction: 'complete',
      note,
      now: clock.now(),
    });
  });
}

export function cancelOrderAsAdmin(
  { db, clock }: AppContext,
  admin: AuthenticatedUser,
  { orderId, subOrderId, reason, note }: Input<'cancelOrder'>,
): Promise<void> {
  return runTransaction(db, async tx => {
    const order = await lockOrder(tx, orderId);
    const subOrders = subOrderId ? [getSubOrder(order, subOrderId)] : getActiveSubOrders(order);
    // The shopper may have the payment page open for the full total.
    if (isAwaitingPayment(order) && subOrders.length < order.subOrders.length)
      throw new ApiError(
        'SUB_ORDER_NOT_CANCELLABLE',
        `orderId ${orderId} is unpaid, so it can only be cancelled whole`,
      );
    await transitionWithAudit(tx, order, {
      subOrders,
      status: 'cancelled',
      actor: admin,
      auditAction: 'cancel',
      reason,
      note,
      now: clock.now(),
    });
  });
}

/** Does nothing for a completed refund. Throws GATEWAY_UNAVAILABLE if the gateway fails again. */
export async function retryRefund(
  context: AppContext,
  admin: AuthenticatedUser,
  refundId: string,
): Promise<void> {
  const now = context.clock.now();
  const [row] = await context.db.select().from(refunds).where(eq(refunds.id, refundId));
  const refund = requireFound(row, `refundId ${refundId}`);
  if (refund.status === 'completed') return;

  await runTransaction(context.db, tx =>
    recordAuditEntry(tx, {
      actorId: admin.id,
      action: 'retry',
      resource: 'refunds',
      recordId: refundId,
      recordLabel: formatPesos(refund.amountCentavos),
      createdAt: now,
    }),
  );
  await sendRefund(context, refund, now);
}
