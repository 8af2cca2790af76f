import type { reportEndpoints } from '@pasyal/core/contracts/admin/reports';
import type { InputOf } from '@pasyal/core/contracts/endpoint';
import {
  and,
  count,
  countDistinct,
  eq,
  inArray,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { matchFilter } from '../../db/adminLists';
import { runTransaction, type Database, type Queryable } from '../../db/database';
import { brands, stores } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { orderLines, orders, subOrders } from '../../db/schema/orders';
import { IS_CONFIRMED_ORDER, matchOrderDates } from '../adminOrders/conditions';

export type StoreReportRequest = InputOf<typeof reportEndpoints.exportStoreReport>;

/**
 * In centavos. Both of these equal `netSales`:
 * grossSales - couponDiscounts - voucherDiscounts - refunds - cancelledCash, and
 * paidOnline + cashCollected + cashDue.
 */
export interface SalesAmounts {
  grossSales: number;
  couponDiscounts: number;
  voucherDiscounts: number;
  /** Includes refunds that the gateway has yet to accept. */
  refunds: number;
  /** Removed from cash-on-delivery orders, and therefore never charged. */
  cancelledCash: number;
  netSales: number;
  paidOnline: number;
  cashCollected: number;
  cashDue: number;
}

export interface StoreSales extends SalesAmounts {
  mallName: string;
  /** Null in the row of a mall's delivery fees, which belong to no store. */
  brandName: string | null;
  orderCount: number;
}

/** An order line or a delivery fee. */
interface Charge {
  amount: SQLWrapper;
  couponDiscount: SQLWrapper;
  voucherDiscount: SQLWrapper;
  isVoided: SQL;
}

const LINE_CHARGE: Charge = {
  amount: sql`${orderLines.unitPriceCentavos} * ${orderLines.qty}`,
  couponDiscount: orderLines.couponDiscountCentavos,
  voucherDiscount: orderLines.voucherDiscountCentavos,
  isVoided: sql`(${orderLines.outOfStock} or ${inArray(subOrders.status, ['cancelled', 'rejected'])})`,
};

const FEE_CHARGE: Charge = {
  amount: orders.deliveryFee,
  couponDiscount: sql`0`,
  voucherDiscount: sql`0`,
  // The fee is owed for as long as anything is. See calculateAmountOwed.
  isVoided: eq(orders.cancelledAmount, orders.total),
};

function sumAmount(amount: SQLWrapper, condition: SQL = sql`true`): SQL<number> {
  return sql<number>`coalesce(sum(${amount}) filter (where ${condition}), 0)::bigint`;
}

function sumCharges(charge: Charge): Record<keyof SalesAmounts, SQL<number>> {
  const { amount, couponDiscount, voucherDiscount, isVoided } = charge;
  const netAmount = sql`${amount} - ${couponDiscount} - ${voucherDiscount}`;
  const isOwed = not(isVoided);
  const isCash = eq(orders.paymentMethod, 'cod');
  const isPaid = eq(orders.paymentStatus, 'paid');
  return {
    grossSales: sumAmount(amount),
    couponDiscounts: sumAmount(couponDiscount),
    voucherDiscounts: sumAmount(voucherDiscount),
    refunds: sumAmount(netAmount, and(isVoided, not(isCash))),
    cancelledCash: sumAmount(netAmount, and(isVoided, isCash)),
    netSales: sumAmount(netAmount, isOwed),
    paidOnline: sumAmount(netAmount, and(isOwed, not(isCash))),
    cashCollected: sumAmount(netAmount, and(isOwed, isCash, isPaid)),
    cashDue: sumAmount(netAmount, and(isOwed, isCash, not(isPaid))),
  };
}

function listLineSales(db: Queryable, condition: SQL | undefined): Promise<StoreSales[]> {
  return db
    .select({
      mallName: malls.name,
      brandName: brands.name,
      orderCount: countDistinct(orders.id),
      ...sumCharges(LINE_CHARGE),
    })
    .from(orders)
    .innerJoin(subOrders, eq(subOrders.orderId, orders.id))
    .innerJoin(orderLines, eq(orderLines.subOrderId, subOrders.id))
    .innerJoin(stores, eq(stores.id, subOrders.storeId))
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .innerJoin(malls, eq(malls.id, orders.mallId))
    .where(condition)
    .groupBy(malls.name, brands.name, stores.id)
    .orderBy(malls.name, brands.name);
}

function listFeeSales(db: Queryable, condition: SQL | undefined): Promise<StoreSales[]> {
  return db
    .select({
      mallName: malls.name,
      brandName: sql<null>`null`,
      orderCount: count(),
      ...sumCharges(FEE_CHARGE),
    })
    .from(orders)
    .innerJoin(malls, eq(malls.id, orders.mallId))
    .where(and(condition, eq(orders.mode, 'delivery')))
    .groupBy(malls.id)
    .orderBy(malls.name);
}

/** Returns a row for each store with orders and, without `storeId`, one for each mall's fees. */
export async function listStoreSales(
  db: Database,
  { mallId, storeId, ...period }: StoreReportRequest,
): Promise<StoreSales[]> {
  const condition = and(
    IS_CONFIRMED_ORDER,
    matchOrderDates(period),
    matchFilter(orders.mallId, mallId ?? undefined),
  );
  if (storeId) return listLineSales(db, and(condition, eq(subOrders.storeId, storeId)));
  return runTransaction(db, async tx => {
    // One snapshot, so that an order is in both parts or in neither.
    await tx.execute(sql`set transaction isolation level repeatable read`);
    return [...(await listLineSales(tx, condition)), ...(await listFeeSales(tx, condition))];
  });
}
