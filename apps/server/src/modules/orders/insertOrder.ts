import type { PaymentMethod } from '@pasyal/core/contracts/enums';
import { PICKUP_CODE_LENGTH } from '@pasyal/core/contracts/staffOrders';
import { isAwaitingPayment, type PaymentState } from '@pasyal/core/rules/orderDeadlines';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/database';
import type { InstallmentPlanRow } from '../../db/schema/catalog';
import { orderLines, orders, subOrders } from '../../db/schema/orders';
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

type OrderValues = Omit<typeof orders.$inferInsert, 'number'> & PaymentState;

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
    userCouponId: coupon?.userCouponId,
    voucherId: voucher?.voucherId,
    voucherMinSpend: voucher?.minSpend,
    paymentMethod,
    paymentStatus: cart.total === 0 ? 'paid' : 'pending',
    installmentPlanId: plan?.id,
    installmentMonths: plan?.months,
    installmentInterestPct: plan?.interestPct,
    installmentMinAmount: plan?.minAmountCentavos,
    createdAt: now,
  };
}

async function insertWithUniqueNumber(tx: Transaction, values: OrderValues): Promise<string> {
  for (let attemptCount = 0; attemptCount < MAX_NUMBER_ATTEMPT_COUNT; attemptCount++) {
    const [order] = await tx
      .insert(orders)
      .values({ ...values, number: generateReadableCode(ORDER_NUMBER_LENGTH) })
      .onConflictDoNothing({ target: orders.number })
      .returning({ id: orders.id });
    if (order) return order.id;
  }
  throw new Error(`no unused order number in ${MAX_NUMBER_ATTEMPT_COUNT} attempts`);
}

/** Writes the order, a sub-order for each store, and a copy of each line. Returns the order's ID. */
export async function insertOrder(tx: Transaction, checkout: Checkout): Promise<string> {
  const { cart, lines, mallId, now } = checkout;
  const order = buildOrderValues(checkout);
  const orderId = await insertWithUniqueNumber(tx, order);
  const subOrderValues = cart.groups.map(({ store }, sortIndex) => ({
    id: randomUUID(),
    orderId,
    mallId,
    storeId: store.id,
    pickupCode: order.mode === 'pickup' ? generateReadableCode(PICKUP_CODE_LENGTH) : null,
    queuedAt: isAwaitingPayment(order) ? null : now,
    sortIndex,
  }));
  const lineValues = subOrderValues.flatMap(({ id: subOrderId, storeId }) =>
    lines
      .filter(line => line.store.id === storeId)
      .map((line, sortIndex) => ({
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
        sortIndex,
      })),
  );
  await tx.insert(subOrders).values(subOrderValues);
  await tx.insert(orderLines).values(lineValues);
  return orderId;
}
