import { describe, expect, it } from 'vitest';
import type { TestClient } from '../../../test/clients';
import { createInstallmentPlan, createProduct, createStore } from '../../../test/helpers/catalog';
import {
  acceptSubOrder,
  createOrder,
  fillCart,
  placeOrder,
  rejectSubOrder,
} from '../../../test/helpers/orders';
import {
  createAddedVoucher,
  createClaimedCoupon,
  createOrderFixture,
  createOrderingFixture,
  getStock,
} from '../../../test/orderFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

async function requestCancellation(
  client: TestClient,
  order: { id: string },
  subOrder?: { id: string },
) {
  return (await client.post(`/orders/${order.id}/cancellations`).send({ subOrderId: subOrder?.id }))
    .body;
}

describe('cancelling a whole order', () => {
  it('refunds it in full, the fee included', async () => {
    const { client, order } = await createOrderFixture();

    expect(await requestCancellation(client, order)).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountCentavos: 107_900, reason: 'cancelled' }],
    });
  });

  it('refunds nothing when it is unpaid', async () => {
    const { client, userId, lines } = await createOrderingFixture();
    const order = await placeOrder({ userId, lines });

    expect(await requestCancellation(client, order)).toMatchObject({ netTotal: 0, refunds: [] });
  });

  it('refunds the rest after a rejection', async () => {
    const { client, order, subOrderB } = await createOrderFixture();
    await rejectSubOrder(subOrderB.id);

    expect((await requestCancellation(client, order)).refunds).toMatchObject([
      { amountCentavos: 40_000 },
      { amountCentavos: 67_900 },
    ]);
  });

  it('restores the stock once when repeated', async () => {
    const { client, order, lineA } = await createOrderFixture();

    await requestCancellation(client, order);
    await requestCancellation(client, order);

    expect(await getStock(lineA)).toBe(100);
  });

  it('is refused once a store has accepted', async () => {
    const { client, order, subOrderB } = await createOrderFixture();
    await acceptSubOrder(subOrderB.id);

    expect(await requestCancellation(client, order)).toMatchObject({
      code: 'ORDER_STATUS_CONFLICT',
      details: { status: 'accepted' },
    });
  });
});

describe('cancelling one sub-order', () => {
  it('refunds its lines while the other continues', async () => {
    const { client, order, subOrderA, subOrderB } = await createOrderFixture();
    await acceptSubOrder(subOrderA.id);

    expect(await requestCancellation(client, order, subOrderB)).toMatchObject({
      status: 'accepted',
      refunds: [{ amountCentavos: 40_000, subOrderId: subOrderB.id }],
    });
  });

  it('is refused while the order is unpaid', async () => {
    const { client, userId, lines } = await createOrderingFixture();
    const order = await placeOrder({ userId, lines });

    expect((await requestCancellation(client, order, order.subOrders[1])).code).toBe(
      'SUB_ORDER_NOT_CANCELLABLE',
    );
  });

  it("is offered only if the rest meets the voucher's minSpend", async () => {
    const { userId, lines } = await createOrderingFixture();
    const voucherId = await createAddedVoucher(userId, { minSpend: 60_000 });

    expect((await createOrder({ userId, lines, voucherId })).subOrders).toMatchObject([
      { subtotal: 60_000, canCancel: false },
      { subtotal: 40_000, canCancel: true },
    ]);
  });

  it("is refused if the rest is below the plan's minimum", async () => {
    const { client, userId, mall } = await createOrderingFixture();
    const plan = await createInstallmentPlan({ minAmountCentavos: 500_000 });
    const lines = [];
    for (const priceCentavos of [300_000, 300_000]) {
      const store = await createStore({ mallId: mall.id, category: 'gadgets' });
      const product = await createProduct(store, {
        installmentPlanIds: [plan.id],
        variant: { priceCentavos },
      });
      lines.push({ variantId: product.variant.id });
    }
    const order = await createOrder({
      userId,
      lines,
      paymentMethod: 'installment',
      installmentPlanId: plan.id,
    });

    expect((await requestCancellation(client, order, order.subOrders[1])).code).toBe(
      'SUB_ORDER_NOT_CANCELLABLE',
    );
  });
});

describe('discount reservations', () => {
  it.each([
    [
      "remain when another brand's sub-order is cancelled",
      [1],
      { coupon: { issue: 'used' }, voucher: { issue: 'used' } },
    ],
    [
      "release the coupon with its brand's sub-order",
      [0],
      { coupon: { issue: null }, voucher: { issue: 'used' } },
    ],
    [
      'release the voucher with the last sub-order',
      [1, 0],
      { coupon: { issue: null }, voucher: { issue: null } },
    ],
  ])('%s', async (_description, subOrderIndexes, expectedCart) => {
    const { client, userId, lines, storeA } = await createOrderingFixture();
    const userCouponId = await createClaimedCoupon(userId, { brandId: storeA.brandId });
    const cartOptions = {
      userId,
      lines,
      userCouponId,
      voucherId: await createAddedVoucher(userId, {}),
    };
    const order = await createOrder(cartOptions);

    for (const index of subOrderIndexes)
      await requestCancellation(client, order, order.subOrders[index]);

    expect(await fillCart(cartOptions)).toMatchObject(expectedCart);
  });
});
