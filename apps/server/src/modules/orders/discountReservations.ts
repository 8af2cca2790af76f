import { sumLines } from '@pasyal/core/rules/orderAmounts';
import { getRemainingSubOrders } from '@pasyal/core/rules/orderStatus';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import type { OrderRow } from '../../db/schema/orders';
import { userCoupons, userVouchers } from '../../db/schema/promotions';
import { ApiError } from '../../errors';
import type { OrderRecord, SubOrderRecord } from './orderRecords';

async function addVoucherUses(
  tx: Transaction,
  { userId, voucherId }: OrderRow,
  delta: number,
): Promise<void> {
  if (!voucherId) return;
  await tx
    .update(userVouchers)
    .set({ usedCount: sql`${userVouchers.usedCount} + ${delta}` })
    .where(and(eq(userVouchers.userId, userId), eq(userVouchers.voucherId, voucherId)));
}

/**
 * The cart's lock keeps the voucher within its per-user limit. It does not cover the coupon, which
 * staff can redeem at the counter at any moment, so that update is conditional.
 */
export async function reserveDiscounts(tx: Transaction, order: OrderRow): Promise<void> {
  const { userCouponId } = order;
  if (userCouponId) {
    const { rowCount } = await tx
      .update(userCoupons)
      .set({ status: 'used', usedAt: order.createdAt })
      .where(and(eq(userCoupons.id, userCouponId), eq(userCoupons.status, 'claimed')));
    if (rowCount === 0)
      throw new ApiError('CART_CHANGED', `userCouponId ${userCouponId} is already used`);
  }
  await addVoucherUses(tx, order, 1);
}

/**
 * Releases the coupon with the sub-order that it discounts, and the voucher with the last remaining
 * one. `order` is the state before `voidedSubOrders` were cancelled or rejected.
 */
export async function releaseDiscounts(
  tx: Transaction,
  order: OrderRecord,
  voidedSubOrders: SubOrderRecord[],
): Promise<void> {
  const { couponDiscount } = sumLines(voidedSubOrders.flatMap(subOrder => subOrder.lines));
  if (order.userCouponId && couponDiscount > 0) {
    await tx
      .update(userCoupons)
      .set({ status: 'claimed', usedAt: null })
      .where(eq(userCoupons.id, order.userCouponId));
  }
  if (voidedSubOrders.length === getRemainingSubOrders(order.subOrders).length)
    await addVoucherUses(tx, order, -1);
}
