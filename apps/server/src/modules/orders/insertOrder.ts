import type { PaymentMethod } from '@pasyal/core/contracts/enums';
import { PICKUP_CODE_LENGTH } from '@pasyal/core/contracts/staffOrders';
import { isAwaitingPayment, type PaymentState } from '@pasyal/core/rules/orderDeadlines';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { buildJsonInsert } from '../../db/buildJsonInsert';
import { definePreparedQuery, type Transaction } from '../../db/database';
import type { InstallmentPlanRow } from '../../db/schema/catalog';
import {
  orderLines,
  orders,
  subOrders,
  type OrderLineRow,
  type SubOrderRow,
} from '../../db/schema/orders';
import { generateDigits, generateReadableCode } from '../../randomCodes';
import type { PricedCart } from '../carts/priceCart';

/** 729 million numbers. With 100 million taken, 20 collisions in a row have a chance below 1e-17. */
const ORDER_NUMBER_LENGTH = 6;
const MAX_NUMBER_ATTEMPT_COUNT = 20;
const DELIVERY_CODE_LENGTH = 4;

export interface Checkout extends PricedCart {
  userId: string;
  mallId: string;
  idempotencyKey: string;
  contact: { contactName: string; contactPhone: string };
  paymentMethod: PaymentMethod;
  plan: InstallmentPlanRow | undefined;
  now: Date;
}

type OrderValues = Omit<typeof orders.$inferInsert, 'number'> & PaymentState & { id: string };

function buildDeliveryValues({ cart }: Checkout): Partial<OrderValues> {
  if (cart.mode === 'pickup' || !cart.address) return {};
  const { id: addressId, ...address } = cart.address;
  const deliveryCode = generateDigits(DELIVERY_CODE_LENGTH);
  return { addressId, address, distanceKm: cart.distanceKm, deliveryCode };
}

function buildOrderValues(checkout: Checkout): OrderValues {
  const { cart, userId, mallId, idempotencyKey, contact, paymentMethod, plan, now } = checkout;
  const coupon = cart.couponDiscount > 0 ? cart.coupon : null;
  const voucher = cart.voucherDiscount > 0 ? cart.voucher : null;
  return {
    id: randomUUID(),
    userId,
    mallId,
    idempotencyKey,
    ...contact,
    status: 'pending',
    mode: cart.mode,
    ...buildDeliveryValues(checkout),
    sameDay: cart.sameDay?.isSameDay ?? true,
    fulfillmentDate: cart.fulfillmentDate,
    subtotal: cart.subtotal,
    deliveryFee: cart.deliveryFee,
    discount: cart.couponDiscount + cart.voucherDiscount,
    total: cart.total,
    cancelledAmount: 0,
    userCouponId: coupon?.userCouponId,
    voucherId: voucher?.voucherId,
    voucherMinSpend: voucher?.minSpend ?? 0,
    paymentMethod,
    paymentStatus: cart.total === 0 ? 'paid' : 'pending',
    installmentPlanId: plan?.id,
    installmentMonths: plan?.months,
    installmentInterestPct: plan?.interestPct,
    installmentMinAmount: plan?.minAmountCentavos ?? 0,
    createdAt: now,
  };
}

/** Inserts and returns nothing if the order's number is taken. */
const insertOrderRows = definePreparedQuery(db => {
  const newOrder = db
    .$with('new_order', { id: orders.id })
    .as(sql`${buildJsonInsert(orders, 'ordersJson')} on conflict (number) do nothing returning id`);
  const newSubOrders = db
    .$with('new_sub_orders', {})
    .as(sql`${buildJsonInsert(subOrders, 'subOrdersJson')} where exists (table new_order)`);
  const newLines = db
    .$with('new_lines', {})
    .as(sql`${buildJsonInsert(orderLines, 'linesJson')} where exists (table new_order)`);
  return db.with(newOrder, newSubOrders, newLines).select().from(newOrder).prepare('insert_order');
});

async function insertWithUniqueNumber(
  tx: Transaction,
  order: OrderValues,
  subOrderRows: SubOrderRow[],
  lineRows: OrderLineRow[],
): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_NUMBER_ATTEMPT_COUNT; attemptCount++) {
    const [insertedOrder] = await insertOrderRows(tx).execute({
      ordersJson: JSON.stringify([{ number: generateReadableCode(ORDER_NUMBER_LENGTH), ...order }]),
      subOrdersJson: JSON.stringify(subOrderRows),
      linesJson: JSON.stringify(lineRows),
    });
    if (insertedOrder) return;
  }
  throw new Error(`no unused order number in ${MAX_NUMBER_ATTEMPT_COUNT} attempts`);
}

/** Writes the order, a sub-order for each store, and a copy of each line. Returns the order's ID. */
export async function insertOrder(tx: Transaction, checkout: Checkout): Promise<string> {
  const { cart, lines, mallId, now } = checkout;
  const order = buildOrderValues(checkout);
  const subOrderValues = cart.groups.map(({ store }, sortIndex) => ({
    id: randomUUID(),
    orderId: order.id,
    mallId,
    storeId: store.id,
    status: order.status,
    pickupCode: order.mode === 'pickup' ? generateReadableCode(PICKUP_CODE_LENGTH) : null,
    queuedAt: isAwaitingPayment(order) ? null : now,
    acceptedAt: null,
    sortIndex,
  }));
  const lineValues = subOrderValues.flatMap(({ id: subOrderId, storeId }) =>
    lines
      .filter(line => line.store.id === storeId)
      .map((line, sortIndex) => ({
        id: randomUUID(),
        subOrderId,
        mallId,
        productId: line.productId,
        variantId: line.variantId,
        productName: line.productName,
        variantName: line.variantName,
        imageUrl: line.imageUrl,
        unitPriceCentavos: line.unitPriceCentavos,
        qty: line.qty,
        note: line.note,
        couponDiscountCentavos: line.couponDiscountCentavos,
        voucherDiscountCentavos: line.voucherDiscountCentavos,
        outOfStock: false,
        sortIndex,
      })),
  );
  await insertWithUniqueNumber(tx, order, subOrderValues, lineValues);
  return order.id;
}
