import { expect, it } from 'vitest';
import { createAdminClient } from '../../../test/clients';
import { createProduct } from '../../../test/helpers/catalog';
import { advanceClock } from '../../../test/helpers/controls';
import {
  acceptSubOrder,
  createOrder,
  markSubOrderReady,
  placeOrder,
  rejectSubOrder,
} from '../../../test/helpers/orders';
import { createOrderFixture, createOrderingFixture } from '../../../test/orderFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

const EMPTY_QUEUE = { items: [], totalCount: 0 };
const EMPTY_QUEUES = { preparing: EMPTY_QUEUE, ready: EMPTY_QUEUE, dispatched: EMPTY_QUEUE };

async function getQueues(query = {}) {
  const admin = await createAdminClient();
  return (await admin.get('/admin/deliveries').query(query).expect(200)).body;
}

it.each([
  ['pending', 'preparing'],
  ['accepted', 'preparing'],
  ['ready', 'ready'],
  ['out_for_delivery', 'dispatched'],
] as const)('puts a delivery that is %s in the queue %s', async (status, queueName) => {
  const { order } = await createOrderFixture({ status });

  expect(await getQueues()).toMatchObject({
    ...EMPTY_QUEUES,
    [queueName]: { items: [{ id: order.id }], totalCount: 1 },
  });
});

it('omits pickups, unpaid deliveries and finished ones', async () => {
  const { lines } = await createOrderingFixture();
  await createOrder({ lines, mode: 'pickup', status: 'ready' });
  await placeOrder({ lines, mode: 'delivery' });
  await createOrder({ lines, mode: 'delivery', status: 'completed' });

  expect(await getQueues()).toMatchObject(EMPTY_QUEUES);
});

it('says which stores are ready', async () => {
  const { subOrderA } = await createOrderFixture();
  await acceptSubOrder(subOrderA.id);
  await markSubOrderReady(subOrderA.id);

  expect((await getQueues()).preparing.items).toMatchObject([
    { subOrders: [{ status: 'ready' }, { status: 'pending' }] },
  ]);
});

it('leaves a rejected store out of the delivery and its amount', async () => {
  const { subOrderA, subOrderB } = await createOrderFixture({ paymentMethod: 'cod' });
  await rejectSubOrder(subOrderB.id);

  expect((await getQueues()).preparing.items).toMatchObject([
    { netTotal: 67_900, subOrders: [{ id: subOrderA.id }] },
  ]);
});

it("puts today's delivery before an older one for tomorrow", async () => {
  const { storeA, lines } = await createOrderingFixture();
  const { variant } = await createProduct(storeA, { sameDayEligible: false });
  await createOrder({ lines: [{ variantId: variant.id }], mode: 'delivery' });
  advanceClock({ minutes: 1 });
  await createOrder({ lines, mode: 'delivery' });

  expect((await getQueues()).preparing.items).toMatchObject([
    { fulfillmentDate: '2027-01-08' },
    { fulfillmentDate: '2027-01-09' },
  ]);
});

it('counts the deliveries beyond the first 30', async () => {
  const { lineA } = await createOrderingFixture();
  for (let index = 0; index < 31; index++)
    await placeOrder({ lines: [lineA], mode: 'delivery', paymentMethod: 'cod' });

  const { items, totalCount } = (await getQueues()).preparing;

  expect([items.length, totalCount]).toEqual([30, 31]);
});

it('filters by mallId', async () => {
  const { order, mall } = await createOrderFixture();
  await createOrderFixture();

  expect((await getQueues({ mallId: mall.id })).preparing.items).toMatchObject([{ id: order.id }]);
});

it('searches by order number', async () => {
  const { order } = await createOrderFixture();
  await createOrderFixture();

  expect((await getQueues({ q: order.number })).preparing.items).toMatchObject([{ id: order.id }]);
});
