import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createAdminClient, createClient } from '../../../test/clients';
import { advanceClock } from '../../../test/helpers/controls';
import { payOrder, placeOrder, rejectSubOrder } from '../../../test/helpers/orders';
import { createUser } from '../../../test/helpers/users';
import { createOrderFixture, createOrderingFixture } from '../../../test/orderFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

async function getOrder(orderId: string) {
  return (await (await createAdminClient()).get(`/admin/orders/${orderId}`)).body;
}

it('withholds the delivery code', async () => {
  const { order } = await createOrderFixture();

  const adminOrder = await getOrder(order.id);

  expect(adminOrder.number).toBe(order.number);
  expect(adminOrder).not.toHaveProperty('deliveryCode');
});

it('withholds the pickup codes', async () => {
  const { order } = await createOrderFixture({ mode: 'pickup' });

  const { subOrders } = await getOrder(order.id);

  expect(subOrders.map(subOrder => subOrder.pickupCode)).toEqual([undefined, undefined]);
});

it('says who cancelled a sub-order, with the reason and the note', async () => {
  const { order, subOrderB } = await createOrderFixture();
  const admin = await createClient(await createUser({ role: 'admin', name: 'Ana Reyes' }));
  await admin
    .post(`/admin/orders/${order.id}/cancel`)
    .send({ subOrderId: subOrderB.id, reason: 'shopperRequest', note: 'Called the desk' });

  expect((await getOrder(order.id)).events).toMatchObject([
    {
      status: 'cancelled',
      actorName: 'Ana Reyes',
      reason: 'shopperRequest',
      note: 'Called the desk',
    },
  ]);
});

it('lists every payment attempt, oldest first', async () => {
  const order = await placeOrder({ lines: (await createOrderingFixture()).lines });
  await payOrder(order.id, 'fail');
  advanceClock({ minutes: 1 });
  await payOrder(order.id);

  expect((await getOrder(order.id)).payments).toMatchObject([
    { status: 'failed', capturedCentavos: 0 },
    { status: 'paid', capturedCentavos: 100_000 },
  ]);
});

it('lists only its own refunds', async () => {
  const { order, subOrderB } = await createOrderFixture();
  await rejectSubOrder(subOrderB.id);
  await createOrderFixture({ status: 'cancelled' });

  expect((await getOrder(order.id)).refunds).toMatchObject([
    { amountCentavos: 40_000, reason: 'rejected', state: 'pending' },
  ]);
});

it('returns NOT_FOUND for an unknown ID', async () => {
  expect((await getOrder(randomUUID())).code).toBe('NOT_FOUND');
});
