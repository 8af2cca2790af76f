import type { OrderStatus, PaymentMethod, PaymentStatus } from '@pasyal/core/contracts/enums';
import type { StatusReason } from '@pasyal/core/contracts/orders';
import { calculateDeliveryFee } from '@pasyal/core/rules/deliveryFee';
import { calculateRoadDistanceKm } from '@pasyal/core/rules/distance';
import { getInstant } from '@pasyal/core/rules/manilaTime';
import { calculateAmountOwed, sumLines } from '@pasyal/core/rules/orderAmounts';
import { deriveOrderStatus, isVoidedStatus } from '@pasyal/core/rules/orderStatus';
import { evaluateSameDay, getFulfillmentDate } from '@pasyal/core/rules/sameDay';
import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'node:crypto';
import type { MallRow } from '../../../src/db/schema/malls';
import type {
  OrderLineRow,
  OrderRow,
  orders,
  statusEvents,
  SubOrderRow,
} from '../../../src/db/schema/orders';
import type { payments, refunds } from '../../../src/db/schema/payments';
import type { UserRow } from '../../../src/db/schema/users';
import { TEST_RIDER } from '../../advanceLatestOrder';
import type { DemoItem } from './listStoresWithItems';

export type FinalStatus = Extract<OrderStatus, 'completed' | 'cancelled' | 'rejected'>;

export interface DemoOrder {
  number: string;
  user: UserRow;
  mall: MallRow;
  /** Null for pickup. */
  address: OrderRow['address'];
  paymentMethod: PaymentMethod;
  createdAt: Date;
  groups: { storeId: string; status: FinalStatus; lines: (DemoItem & { qty: number })[] }[];
}

type NewOrder = typeof orders.$inferInsert & Pick<OrderRow, 'id' | 'cancelledAmount'>;
type SubOrderWithLines = SubOrderRow & { lines: OrderLineRow[] };

interface OrderRows {
  order: NewOrder;
  subOrders: SubOrderRow[];
  lines: OrderLineRow[];
  events: (typeof statusEvents.$inferInsert)[];
  payments: (typeof payments.$inferInsert)[];
  refunds: (typeof refunds.$inferInsert)[];
}

/** Minutes from the start of preparation to each status. */
const STATUS_MINUTES: Record<OrderStatus, number> = {
  pending: 0,
  cancelled: 2,
  accepted: 3,
  rejected: 5,
  ready: 21,
  out_for_delivery: 29,
  completed: 54,
};
const VOID_REASONS: Partial<Record<OrderStatus, StatusReason>> = {
  cancelled: 'shopperRequest',
  rejected: 'storeBusy',
};

function buildSubOrders(
  { groups, mall, createdAt }: DemoOrder,
  orderId: string,
): SubOrderWithLines[] {
  return groups.map(({ storeId, status, lines }, sortIndex) => {
    const id = randomUUID();
    const lineRows = lines.map(({ category, sameDayEligible, ...line }, lineIndex) => ({
      ...line,
      id: randomUUID(),
      subOrderId: id,
      mallId: mall.id,
      note: '',
      couponDiscountCentavos: 0,
      voucherDiscountCentavos: 0,
      outOfStock: false,
      sortIndex: lineIndex,
    }));
    const subOrder = { id, orderId, mallId: mall.id, storeId, status, sortIndex };
    return {
      ...subOrder,
      pickupCode: null,
      queuedAt: createdAt,
      acceptedAt: null,
      lines: lineRows,
    };
  });
}

function getPaymentStatus(paymentMethod: PaymentMethod, status: OrderStatus): PaymentStatus {
  if (status === 'completed') return 'paid';
  return paymentMethod === 'cod' ? 'pending' : 'refunded';
}

function getStatusTime(
  order: Pick<NewOrder, 'createdAt' | 'sameDay' | 'fulfillmentDate'>,
  status: OrderStatus,
): Date {
  const isOnOrderDate = order.sameDay || STATUS_MINUTES[status] < STATUS_MINUTES.ready;
  const startAt = isOnOrderDate ? order.createdAt : getInstant(order.fulfillmentDate, '10:00');
  return addMinutes(startAt, STATUS_MINUTES[status]);
}

function buildOrder(demoOrder: DemoOrder, id: string, subOrders: SubOrderWithLines[]): NewOrder {
  const { number, user, mall, address, paymentMethod, createdAt, groups } = demoOrder;
  const status = deriveOrderStatus(groups.map(group => group.status));
  const distanceKm = address && calculateRoadDistanceKm(mall, address);
  const items = groups.flatMap(group => group.lines);
  const sameDay = distanceKm === null || evaluateSameDay(items, distanceKm, createdAt).isSameDay;
  const schedule = { createdAt, sameDay, fulfillmentDate: getFulfillmentDate(sameDay, createdAt) };
  const dispatch =
    address && status === 'completed'
      ? { ...TEST_RIDER, dispatchedAt: getStatusTime(schedule, 'out_for_delivery') }
      : { riderName: null, riderPhone: null, dispatchedAt: null };
  const deliveryFee = distanceKm === null ? 0 : calculateDeliveryFee(distanceKm);
  const { subtotal } = sumLines(subOrders.flatMap(subOrder => subOrder.lines));
  const total = subtotal + deliveryFee;
  return {
    id,
    number,
    userId: user.id,
    mallId: mall.id,
    idempotencyKey: id,
    status,
    mode: address ? 'delivery' : 'pickup',
    address,
    distanceKm,
    contactName: user.name,
    contactPhone: user.phone,
    subtotal,
    deliveryFee,
    discount: 0,
    total,
    cancelledAmount:
      total - calculateAmountOwed({ ...dispatch, paymentMethod, deliveryFee, subOrders }),
    paymentMethod,
    paymentStatus: getPaymentStatus(paymentMethod, status),
    ...schedule,
    ...dispatch,
  };
}

function buildEvents(order: NewOrder, subOrder: SubOrderRow): OrderRows['events'] {
  const fulfilledStatuses: OrderStatus[] =
    order.mode === 'pickup'
      ? ['accepted', 'ready', 'completed']
      : ['accepted', 'ready', 'out_for_delivery', 'completed'];
  return (isVoidedStatus(subOrder.status) ? [subOrder.status] : fulfilledStatuses).map(status => ({
    subOrderId: subOrder.id,
    mallId: order.mallId,
    status,
    reason: VOID_REASONS[status] ?? null,
    createdAt: getStatusTime(order, status),
  }));
}

function buildPaymentRows(
  order: NewOrder,
  subOrders: SubOrderRow[],
): Pick<OrderRows, 'payments' | 'refunds'> {
  if (order.paymentMethod === 'cod') return { payments: [], refunds: [] };
  const payment = {
    id: randomUUID(),
    userId: order.userId,
    mallId: order.mallId,
    orderId: order.id,
    method: order.paymentMethod,
    status: 'paid',
    amountCentavos: order.total,
    capturedCentavos: order.total,
    refundedCentavos: order.cancelledAmount,
    createdAt: order.createdAt,
    paidAt: order.createdAt,
  } as const;

  const [voidedSubOrder, ...otherVoidedSubOrders] = subOrders.filter(({ status }) =>
    isVoidedStatus(status),
  );
  if (!voidedSubOrder || order.cancelledAmount === 0) return { payments: [payment], refunds: [] };
  const refundedAt = getStatusTime(order, voidedSubOrder.status);
  const refund = {
    paymentId: payment.id,
    subOrderId: otherVoidedSubOrders.length === 0 ? voidedSubOrder.id : null,
    amountCentavos: order.cancelledAmount,
    reason: voidedSubOrder.status === 'rejected' ? 'rejected' : 'cancelled',
    status: 'completed',
    nextAttemptAt: refundedAt,
    createdAt: refundedAt,
    completedAt: refundedAt,
  } as const;
  return { payments: [payment], refunds: [refund] };
}

/** Returns the rows that a finished order leaves, priced by the same rules as a real one. */
export function buildOrderRows(demoOrder: DemoOrder): OrderRows {
  const orderId = randomUUID();
  const subOrders = buildSubOrders(demoOrder, orderId);
  const order = buildOrder(demoOrder, orderId, subOrders);
  return {
    order,
    subOrders: subOrders.map(({ lines, ...subOrder }) => ({
      ...subOrder,
      acceptedAt: subOrder.status === 'completed' ? getStatusTime(order, 'accepted') : null,
    })),
    lines: subOrders.flatMap(subOrder => subOrder.lines),
    events: subOrders.flatMap(subOrder => buildEvents(order, subOrder)),
    ...buildPaymentRows(order, subOrders),
  };
}
