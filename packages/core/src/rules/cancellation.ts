import {
  calculateAmountOwed,
  getInStockLines,
  sumLines,
  type PricedOrder,
  type PricedSubOrder,
} from './orderAmounts';
import { isAwaitingPayment, type PaymentState } from './orderDeadlines';
import { getRemainingSubOrders } from './orderStatus';

interface CancellableOrder extends PricedOrder, PaymentState {
  /** The minimums at placement, in centavos; 0 without a voucher or a plan. */
  voucherMinSpend: number;
  installmentMinAmount: number;
}

export function canShopperCancelOrder({ subOrders }: PricedOrder): boolean {
  const remainingSubOrders = getRemainingSubOrders(subOrders);
  return (
    remainingSubOrders.length > 0 && remainingSubOrders.every(({ status }) => status === 'pending')
  );
}

/** Whether `subOrder`, an element of `order.subOrders`, can be cancelled while the others continue. */
export function canShopperCancelSubOrder(
  order: CancellableOrder,
  subOrder: PricedSubOrder,
): boolean {
  if (subOrder.status !== 'pending' || isAwaitingPayment(order)) return false;

  const otherSubOrders = getRemainingSubOrders(order.subOrders).filter(other => other !== subOrder);
  const { subtotal, couponDiscount } = sumLines(getInStockLines(otherSubOrders));
  return (
    otherSubOrders.length > 0 &&
    subtotal - couponDiscount >= order.voucherMinSpend &&
    calculateAmountOwed({ ...order, subOrders: otherSubOrders }) >= order.installmentMinAmount
  );
}
