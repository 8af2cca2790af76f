import { staffOrderEndpoints } from '@pasyal/core/contracts/staffOrders';
import { expect, it } from 'vitest';
import { createStaffClient } from '../../../test/clients';
import { advanceClock, setClock } from '../../../test/helpers/controls';
import { createOrder, placeOrder } from '../../../test/helpers/orders';
import { createOrderFixture, createOrderingFixture } from '../../../test/orderFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

async function getQueue(store: { id: string }) {
  const staff = await createStaffClient(store.id);
  return (await staff.get('/staff/sub-orders')).body;
}

it("lists only the store's own sub-order", async () => {
  const { storeB, subOrderB } = await createOrderFixture();

  expect((await getQueue(storeB)).subOrders).toMatchObject([
    { id: subOrderB.id, subtotal: 40_000 },
  ]);
});

it('returns only the fields of the contract, so never a pickup code', async () => {
  const { storeA, subOrderA } = await createOrderFixture({ mode: 'pickup' });

  const queue = await getQueue(storeA);

  expect(queue).toEqual(staffOrderEndpoints.getQueue.response.parse(queue));
  expect(JSON.stringify(queue)).not.toContain(subOrderA.pickupCode);
});

it('omits an unpaid order', async () => {
  const { storeA, lines } = await createOrderingFixture();
  await placeOrder({ lines });

  expect((await getQueue(storeA)).subOrders).toEqual([]);
});

it('lists cash on delivery at placement', async () => {
  const { storeA, lines } = await createOrderingFixture();
  await placeOrder({ lines, mode: 'delivery', paymentMethod: 'cod' });

  expect((await getQueue(storeA)).subOrders).toMatchObject([{ isCashOnDelivery: true }]);
});

it('counts each status that needs the staff', async () => {
  const { storeA, lineA } = await createOrderingFixture();
  for (const status of ['pending', 'pending', 'ready', 'completed'] as const)
    await createOrder({ lines: [lineA], status });

  expect((await getQueue(storeA)).counts).toEqual({ pending: 2, accepted: 0, ready: 1 });
});

it('sorts oldest first, with next-day orders last', async () => {
  const { storeA, lineA } = await createOrderingFixture();
  setClock('2027-01-08T20:00:00+08:00');
  for (const mode of ['delivery', 'pickup', 'pickup'] as const) {
    await createOrder({ lines: [lineA], mode });
    advanceClock({ minutes: 1 });
  }

  expect((await getQueue(storeA)).subOrders).toMatchObject([
    { queuedAt: '2027-01-08T12:01:00.000Z', isNextDay: false },
    { queuedAt: '2027-01-08T12:02:00.000Z', isNextDay: false },
    { queuedAt: '2027-01-08T12:00:00.000Z', isNextDay: true },
  ]);
});
