import type { Order, SubOrder } from '@pasyal/core/contracts/orders';
import { canShopperCancelOrder, canShopperCancelSubOrder } from '@pasyal/core/rules/cancellation';
import { calculateInstallment, type InstallmentTerms } from '@pasyal/core/rules/installments';
import type { Instant } from '@pasyal/core/rules/manilaTime';
import { sumLines } from '@pasyal/core/rules/orderAmounts';
import { getPaymentDueAt, isAwaitingPayment } from '@pasyal/core/rules/orderDeadlines';
import { isActiveStatus } from '@pasyal/core/rules/orderStatus';
import type { OrderRecord, SubOrderRecord } from './orderRecords';

export function getInstallmentTerms(order: OrderRecord): InstallmentTerms | undefined {
  const { installmentMonths: months, installmentInterestPct: interestPct } = order;
  return months === null || interestPct === null ? undefined : { months, interestPct };
}

export function serializePaymentDueAt(
  order: Pick<OrderRecord, 'status' | 'paymentMethod' | 'paymentStatus'> & { createdAt: Instant },
): string | null {
  const { status, paymentMethod, paymentStatus } = order;
  const createdAt = new Date(order.createdAt);
  return (
    getPaymentDueAt({ status, paymentMethod, paymentStatus, createdAt })?.toISOString() ?? null
  );
}

function serializeSubOrder(order: OrderRecord, subOrder: SubOrderRecord): SubOrder {
  const { id, store, status, lines, events } = subOrder;
  return {
    id,
    store,
    status,
    reason: events.at(-1)?.reason ?? null,
    pickupCode: isActiveStatus(status) && !isAwaitingPayment(order) ? subOrder.pickupCode : null,
    subtotal: sumLines(lines).subtotal,
    canCancel: canShopperCancelSubOrder(order, subOrder),
    lines,
    events: events.map(event => ({ status: event.status, createdAt: event.createdAt })),
  };
}

/** Returns `order` as its shopper sees it. */
export function serializeOrder(order: OrderRecord): Order {
  const { couponDiscount, voucherDiscount } = sumLines(
    order.subOrders.flatMap(({ lines }) => lines),
  );
  const installmentTerms = getInstallmentTerms(order);
  return {
    id: order.id,
    number: order.number,
    status: order.status,
    mode: order.mode,
    mall: order.mall,
    address: order.address,
    distanceKm: order.distanceKm,
    contactName: order.contactName,
    contactPhone: order.contactPhone,
    sameDay: order.sameDay,
    fulfillmentDate: order.fulfillmentDate,
    subtotal: order.subtotal,
    deliveryFee: order.deliveryFee,
    couponDiscount,
    voucherDiscount,
    discount: order.discount,
    total: order.total,
    cancelledAmount: order.cancelledAmount,
    netTotal: order.total - order.cancelledAmount,
    paymentMethod: order.paymentMethod,
    paymentStatus: order.paymentStatus,
    paymentDueAt: serializePaymentDueAt(order),
    installment: installmentTerms ? calculateInstallment(order.total, installmentTerms) : null,
    deliveryCode:
      isActiveStatus(order.status) && !isAwaitingPayment(order) ? order.deliveryCode : null,
    riderName: order.riderName,
    riderPhone: order.riderPhone,
    dispatchedAt: order.dispatchedAt?.toISOString() ?? null,
    canCancel: canShopperCancelOrder(order),
    subOrders: order.subOrders.map(subOrder => serializeSubOrder(order, subOrder)),
    refunds: order.refunds,
    createdAt: order.createdAt.toISOString(),
  };
}
