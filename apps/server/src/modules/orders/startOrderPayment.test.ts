import { expect, it } from 'vitest';
import { advanceClock } from '../../../test/helpers/controls';
import { openOrderPayment, payOrder, placeOrder, readOrder } from '../../../test/helpers/orders';
import {
  createClaimedCoupon,
  createLine,
  createOrderFixture,
  createOrderingFixture,
} from '../../../test/orderFixtures';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

async function createUnpaidOrderFixture() {
  const { client, userId, lines } = await createOrderingFixture();
  const order = await placeOrder({ userId, lines, paymentMethod: 'card' });
  return { client, order, gateway: getTestContext().paymentGateway };
}

it('reuses the pending attempt', async () => {
  const { client, order, gateway } = await createUnpaidOrderFixture();

  await client.post(`/orders/${order.id}/payments`).expect(200);

  expect(gateway.payments.size).toBe(1);
});

it('asks for the discounted total again after a refusal', async () => {
  const { client, userId, storeA } = await createOrderingFixture();
  const lines = [await createLine(storeA, { priceCentavos: 50_000 })];
  const userCouponId = await createClaimedCoupon(userId, {
    brandId: storeA.brandId,
    discountPct: 20,
  });
  const order = await placeOrder({ userId, lines, userCouponId });
  await payOrder(order.id, 'fail');

  await client.post(`/orders/${order.id}/payments`);

  expect([...getTestContext().paymentGateway.payments.values()]).toMatchObject([
    { status: 'failed', amountCentavos: 40_000 },
    { status: 'pending', amountCentavos: 40_000 },
  ]);
});

it('does not extend the deadline', async () => {
  const { client, order } = await createUnpaidOrderFixture();
  await payOrder(order.id, 'fail');
  advanceClock({ minutes: 20 });

  await client.post(`/orders/${order.id}/payments`).expect(200);

  expect((await readOrder(order.id)).paymentDueAt).toBe('2027-01-08T04:30:00.000Z');
});

it('ignores the failure of a method that the shopper has replaced', async () => {
  const { client, order, gateway } = await createUnpaidOrderFixture();
  const cardPaymentId = await openOrderPayment(order.id);
  await client.post(`/orders/${order.id}/payments`).send({ paymentMethod: 'wallet' });

  await gateway.submitPayment(cardPaymentId, 'fail');

  expect(await readOrder(order.id)).toMatchObject({
    paymentMethod: 'wallet',
    paymentStatus: 'pending',
  });
});

it('records the method of the attempt that pays', async () => {
  const { client, order, gateway } = await createUnpaidOrderFixture();
  const cardPaymentId = await openOrderPayment(order.id);
  await client.post(`/orders/${order.id}/payments`).send({ paymentMethod: 'wallet' });

  await gateway.submitPayment(cardPaymentId, 'succeed');

  expect(await readOrder(order.id)).toMatchObject({ paymentMethod: 'card', paymentStatus: 'paid' });
});

it('returns ORDER_NOT_PAYABLE at the deadline', async () => {
  const { client, order } = await createUnpaidOrderFixture();
  advanceClock({ minutes: 30 });

  expect((await client.post(`/orders/${order.id}/payments`)).body.code).toBe('ORDER_NOT_PAYABLE');
});

it.each(['card', 'cod'] as const)(
  'returns ORDER_NOT_PAYABLE for a %s order that its stores have received',
  async paymentMethod => {
    const { client, order } = await createOrderFixture({ paymentMethod });

    expect((await client.post(`/orders/${order.id}/payments`)).body.code).toBe('ORDER_NOT_PAYABLE');
  },
);
