import type { OrderStatus, PaymentMethod } from '../contracts/enums';
import type { Order, OrderLine } from '../contracts/orders';
import { sumCentavos } from './money';
import { getRemainingSubOrders, isVoidedStatus } from './orderStatus';

type PricedLine = Pick<
  OrderLine,
  'unitPriceCentavos' | 'qty' | 'couponDiscountCentavos' | 'voucherDiscountCentavos'
>;

export interface PricedSubOrder {
  status: OrderStatus;
  lines: (PricedLine & { outOfStock: boolean })[];
}

export interface PricedOrder {
  paymentMethod: PaymentMethod;
  deliveryFee: number;
  dispatchedAt: Date | string | null;
  subOrders: PricedSubOrder[];
}

/** In centavos. */
interface LineTotals {
  subtotal: number;
  couponDiscount: number;
  voucherDiscount: number;
  /** `subtotal` less both discounts. */
  netAmount: number;
}

export function sumLines(lines: PricedLine[]): LineTotals {
  const subtotal = sumCentavos(lines.map(line => line.unitPriceCentavos * line.qty));
  const couponDiscount = sumCentavos(lines.map(line => line.couponDiscountCentavos));
  const voucherDiscount = sumCentavos(lines.map(line => line.voucherDiscountCentavos));
  const netAmount = subtotal - couponDiscount - voucherDiscount;
  return { subtotal, couponDiscount, voucherDiscount, netAmount };
}

export function getInStockLines<Line extends { outOfStock: boolean }>(
  subOrders: { lines: Line[] }[],
): Line[] {
  return subOrders.flatMap(subOrder => subOrder.lines).filter(line => !line.outOfStock);
}

/**
 * Returns what the shopper owes for `order` in its current state, in centavos. The fee is owed
 * while any sub-order remains, and a prepaid fee is kept once the order has been dispatched.
 */
export function calculateAmountOwed(order: PricedOrder): number {
  const remainingSubOrders = getRemainingSubOrders(order.subOrders);
  const isFeeKept = order.dispatchedAt !== null && order.paymentMethod !== 'cod';
  const fee = remainingSubOrders.length > 0 || isFeeKept ? order.deliveryFee : 0;
  return sumLines(getInStockLines(remainingSubOrders)).netAmount + fee;
}

/** Returns the amount that a list shows: what is owed, or the original total of a voided order. */
export function getListedTotal(order: Pick<Order, 'status' | 'total' | 'netTotal'>): number {
  return isVoidedStatus(order.status) ? order.total : order.netTotal;
}
