import { describe, expect, it } from 'vitest';
import { createAdminClient } from '../../../test/clients';
import {
  createMall,
  createProduct,
  createStore,
  createVariant,
} from '../../../test/helpers/catalog';
import {
  advanceClock,
  runJobs,
  setClock,
  setGatewayAvailable,
} from '../../../test/helpers/controls';
import {
  acceptSubOrder,
  advanceOrder,
  createOrder,
  payOrder,
  placeOrder,
  rejectSubOrder,
} from '../../../test/helpers/orders';
import { createOrderFixture, createOrderingFixture } from '../../../test/orderFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

async function getOverview(query = {}) {
  const admin = await createAdminClient();
  return (await admin.get('/admin/overview').query(query).expect(200)).body;
}

/** Creates a ₱1,000 order at each Manila time, and then sets the clock to noon on January 8. */
async function createOrdersAt(localTimes: string[]) {
  const { lines } = await createOrderingFixture();
  for (const localTime of localTimes) {
    setClock(`${localTime}+08:00`);
    await createOrder({ lines });
  }
  setClock('2027-01-08T12:00:00+08:00');
}

describe('sales', () => {
  it('are split at midnight in Manila, with zero for a day without orders', async () => {
    await createOrdersAt([
      '2027-01-05T23:59:59',
      '2027-01-06T00:00',
      '2027-01-06T23:59:59',
      '2027-01-08T00:00',
    ]);

    expect((await getOverview({ dayCount: 3 })).days).toEqual([
      { date: '2027-01-06', orderCount: 2, netSalesCentavos: 200_000 },
      { date: '2027-01-07', orderCount: 0, netSalesCentavos: 0 },
      { date: '2027-01-08', orderCount: 1, netSalesCentavos: 100_000 },
    ]);
  });

  it('are compared with the previous period up to the same time of day', async () => {
    await createOrdersAt(['2027-01-06T23:59', '2027-01-07T11:59', '2027-01-07T12:01']);

    expect((await getOverview({ dayCount: 1 })).previousTotals).toEqual({
      orderCount: 1,
      netSalesCentavos: 100_000,
      rejectedPct: 0,
    });
  });

  it("exclude a rejected store's share", async () => {
    const { subOrderB } = await createOrderFixture();
    await rejectSubOrder(subOrderB.id);

    expect((await getOverview()).totals.netSalesCentavos).toBe(67_900);
  });

  it.each([
    ['card', 0],
    ['cod', 107_900],
  ] as const)('count an unpaid %s order as %d', async (paymentMethod, expectedCentavos) => {
    const { lines } = await createOrderingFixture();
    await placeOrder({ lines, mode: 'delivery', paymentMethod });

    expect((await getOverview()).totals.netSalesCentavos).toBe(expectedCentavos);
  });
});

it('reports the rejected share of sub-orders', async () => {
  const { subOrderB } = await createOrderFixture();
  await rejectSubOrder(subOrderB.id);
  await createOrderFixture({ status: 'cancelled' });

  expect((await getOverview()).totals.rejectedPct).toBe(25);
});

describe('medianAcceptSeconds', () => {
  it('is the median of the accepted sub-orders', async () => {
    const { lineA } = await createOrderingFixture();
    await createOrder({ lines: [lineA] });
    for (const minutes of [1, 2, 20]) {
      const order = await createOrder({ lines: [lineA] });
      advanceClock({ minutes });
      await acceptSubOrder(order.subOrders[0].id);
    }

    expect((await getOverview()).medianAcceptSeconds).toBe(120);
  });

  it('runs from payment to acceptance', async () => {
    const order = await placeOrder({ lines: (await createOrderingFixture()).lines });
    advanceClock({ minutes: 15 });
    await payOrder(order.id);
    advanceClock({ minutes: 3 });
    await advanceOrder(order.id, 'accepted');
    advanceClock({ minutes: 20 });
    await advanceOrder(order.id, 'completed');

    expect((await getOverview()).medianAcceptSeconds).toBe(180);
  });
});

describe('alerts', () => {
  it('count an overdue order once, whatever its number of stores', async () => {
    const { order } = await createOrderFixture();
    advanceClock({ minutes: 11 });

    expect((await getOverview()).alerts.overdueOrders).toEqual({
      count: 1,
      brandNames: order.subOrders.map(({ store }) => store.brand.name).toSorted(),
    });
  });

  it('omit next-day deliveries', async () => {
    setClock('2027-01-08T19:05:00+08:00');
    await createOrderFixture();
    await createOrderFixture({ status: 'ready' });
    advanceClock({ minutes: 11 });

    expect((await getOverview()).alerts).toMatchObject({
      overdueOrders: { count: 0 },
      readyDeliveries: { count: 0 },
    });
  });

  it('count ready deliveries, not ready pickups', async () => {
    await createOrderFixture({ status: 'ready' });
    await createOrderFixture({ status: 'ready', mode: 'pickup' });

    expect((await getOverview()).alerts.readyDeliveries).toEqual({
      count: 1,
      oldestCreatedAt: '2027-01-08T04:00:00.000Z',
    });
  });

  it('count failed refunds', async () => {
    await createOrderFixture({ status: 'cancelled' });
    setGatewayAvailable(false);
    await runJobs();

    expect((await getOverview()).alerts.failedRefunds).toEqual({
      count: 1,
      nextAttemptAt: '2027-01-08T04:01:00.000Z',
    });
  });

  it('count each unarchived product with a sold-out variant once', async () => {
    const store = await createStore();
    const product = await createProduct(store, { variant: { soldOut: true } });
    await createVariant(product, { soldOut: true });
    await createProduct(store, { variant: { soldOut: true } });
    await createProduct(store, { variant: { soldOut: true }, archivedAt: new Date() });
    await createProduct(store);

    expect((await getOverview()).alerts.soldOutProducts).toEqual({ count: 2, storeCount: 1 });
  });
});

it('reports nothing of other malls', async () => {
  const { storeA, lines } = await createOrderFixture();
  await createOrder({ lines, mode: 'delivery', status: 'ready' });
  await createOrder({ lines, status: 'rejected' });
  await createProduct(storeA, { variant: { soldOut: true } });
  setGatewayAvailable(false);
  advanceClock({ minutes: 11 });
  await runJobs();

  expect(await getOverview({ mallId: (await createMall()).id })).toMatchObject({
    totals: { orderCount: 0, netSalesCentavos: 0, rejectedPct: null },
    medianAcceptSeconds: null,
    alerts: {
      overdueOrders: { count: 0, brandNames: [] },
      readyDeliveries: { count: 0, oldestCreatedAt: null },
      failedRefunds: { count: 0, nextAttemptAt: null },
      soldOutProducts: { count: 0 },
    },
    latestOrders: [],
  });
});
