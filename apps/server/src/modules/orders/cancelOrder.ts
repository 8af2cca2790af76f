import type { InputOf } from '@pasyal/core/contracts/endpoint';
import type { Order, orderEndpoints } from '@pasyal/core/contracts/orders';
import { canShopperCancelSubOrder } from '@pasyal/core/rules/cancellation';
import { getRemainingSubOrders } from '@pasyal/core/rules/orderStatus';
import type { AppContext } from '../../context';
import { runTransaction } from '../../db/database';
import { ApiError } from '../../errors';
import { getOrder } from './listOrders';
import {
  getSubOrder,
  lockOrder,
  requireOwner,
  type OrderRecord,
  type SubOrderRecord,
} from './orderRecords';
import { transitionSubOrders } from './transitionSubOrders';

function selectSubOrders(order: OrderRecord, subOrderId: string | undefined): SubOrderRecord[] {
  const remainingSubOrders = getRemainingSubOrders(order.subOrders);
  if (subOrderId === undefined) return remainingSubOrders;

  const subOrder = getSubOrder(order, subOrderId);
  const leavesOthers = subOrder.status === 'pending' && remainingSubOrders.length > 1;
  if (leavesOthers && !canShopperCancelSubOrder(order, subOrder)) {
    throw new ApiError(
      'SUB_ORDER_NOT_CANCELLABLE',
      `orderId ${order.id} is unpaid, or below its voucher or plan minimum without subOrderId ${subOrderId}`,
    );
  }
  return [subOrder];
}

export async function cancelOrder(
  { db, clock }: AppContext,
  userId: string,
  { orderId, subOrderId }: InputOf<typeof orderEndpoints.cancelOrder>,
): Promise<Order> {
  await runTransaction(db, async tx => {
    const order = requireOwner(await lockOrder(tx, orderId), userId);
    await transitionSubOrders(tx, order, {
      subOrders: selectSubOrders(order, subOrderId),
      status: 'cancelled',
      actor: { role: 'shopper', id: userId },
      reason: 'shopperRequest',
      now: clock.now(),
    });
  });
  return getOrder(db, userId, orderId);
}
