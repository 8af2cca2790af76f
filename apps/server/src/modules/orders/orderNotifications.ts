import type { OrderStatus } from '@pasyal/core/contracts/enums';
import type { StatusReason } from '@pasyal/core/contracts/orders';
import { formatOrderNumber, STATUS_REASON_LABELS } from '@pasyal/core/rules/orderLabels';
import { formatNameList } from '@pasyal/core/rules/text';
import type { Transaction } from '../../db/database';
import { publishLiveEvent } from '../live/publishLiveEvent';
import { notifyUsers } from '../notifications/notifyUsers';
import type { OrderRecord, SubOrderRecord } from './orderRecords';

interface OrderMessage {
  title: string;
  detail: string;
}

/** Refreshes the order for its shopper, and the queues that hold `changedSubOrders`. */
export async function publishOrderChange(
  tx: Transaction,
  order: OrderRecord,
  changedSubOrders: SubOrderRecord[],
): Promise<void> {
  await publishLiveEvent(tx, [`user:${order.userId}`], { type: 'orderUpdated', orderId: order.id });
  const storeAudiences = changedSubOrders.map(({ store }) => `store:${store.id}` as const);
  if (storeAudiences.length > 0)
    await publishLiveEvent(tx, storeAudiences, { type: 'queueUpdated' });
}

export function notifyShopper(
  tx: Transaction,
  order: OrderRecord,
  { title, detail }: OrderMessage,
  now: Date,
): Promise<void> {
  return notifyUsers(tx, [order.userId], {
    topic: 'orders',
    title,
    body: `Order ${formatOrderNumber(order.number)} · ${detail}`,
    link: `orders/${order.id}`,
    createdAt: now,
  });
}

export function describeTransition(
  order: OrderRecord,
  {
    subOrders,
    status,
    reason,
  }: {
    subOrders: SubOrderRecord[];
    status: Exclude<OrderStatus, 'pending'>;
    reason?: StatusReason;
  },
): OrderMessage {
  const storeNames = formatNameList(subOrders.map(({ store }) => store.brand.name));
  const reasonLabel = reason ? STATUS_REASON_LABELS[reason] : '';
  const isPickup = order.mode === 'pickup';
  switch (status) {
    case 'accepted':
      return { title: `${storeNames} accepted your order`, detail: 'It’s being prepared' };
    case 'ready':
      return isPickup
        ? { title: `Ready for pickup at ${storeNames}`, detail: 'Show your code at the counter' }
        : { title: `${storeNames} packed your order`, detail: 'We’ll tell you when it leaves' };
    case 'out_for_delivery':
      return { title: 'Your order is on the way', detail: 'Have your delivery code ready' };
    case 'completed':
      return {
        title: isPickup ? `Picked up from ${storeNames}` : 'Your order was delivered',
        detail: 'Salamat, and enjoy!',
      };
    case 'rejected':
      return { title: `${storeNames} couldn’t take your order`, detail: reasonLabel };
    case 'cancelled':
      return { title: `Your order from ${storeNames} was cancelled`, detail: reasonLabel };
  }
}
