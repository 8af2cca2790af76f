import { describe, expect, it } from 'vitest';
import { advanceClock, runJobs, setClock } from '../../../test/helpers/controls';
import { acceptSubOrder, payOrder, placeOrder, readOrder } from '../../../test/helpers/orders';
import {
  createOrderFixture,
  createOrderingFixture,
  getGatewayRefundAmounts,
  getStock,
} from '../../../test/orderFixtures';
import { getLoggedErrors } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

async function runJobsAfter(minutes: number) {
  advanceClock({ minutes });
  await runJobs();
}

describe('cancelUnpaidOrders', () => {
  it.each([
    [29, { status: 'pending', reason: null }],
    [30, { status: 'cancelled', reason: 'paymentTimeout' }],
  ])('%d minutes after a refused payment leaves %j', async (minutes, expectedSubOrder) => {
    const { lineA } = await createOrderingFixture();
    const order = await placeOrder({ lines: [lineA] });
    await payOrder(order.id, 'fail');

    await runJobsAfter(minutes);

    expect((await readOrder(order.id)).subOrders).toMatchObject([expectedSubOrder]);
  });

  it('restores the stock once when two runs overlap', async () => {
    const { lineA } = await createOrderingFixture();
    await placeOrder({ lines: [{ ...lineA, qty: 4 }] });
    advanceClock({ minutes: 30 });

    await Promise.all([runJobs(), runJobs()]);

    expect(await getStock(lineA)).toBe(100);
    expect(getLoggedErrors()).toEqual([]);
  });

  it('exempts cash on delivery', async () => {
    setClock('2027-01-08T20:00:00+08:00');
    const { order } = await createOrderFixture({ paymentMethod: 'cod' });

    await runJobsAfter(31);

    expect((await readOrder(order.id)).status).toBe('pending');
  });
});

describe('rejectOverdueSubOrders', () => {
  it('rejects only the sub-order that is still pending after 30 minutes', async () => {
    const { order, subOrderA } = await createOrderFixture();
    await acceptSubOrder(subOrderA.id);

    await runJobsAfter(30);

    expect((await readOrder(order.id)).subOrders).toMatchObject([
      { status: 'accepted' },
      { status: 'rejected', reason: 'acceptTimeout' },
    ]);
  });

  it('counts from the payment, not from the placement', async () => {
    const { lines } = await createOrderingFixture();
    const order = await placeOrder({ lines });
    advanceClock({ minutes: 20 });
    await payOrder(order.id);

    await runJobsAfter(29);

    expect((await readOrder(order.id)).status).toBe('pending');
  });

  it.each([
    [1_439, 'pending'],
    [1_440, 'rejected'],
  ])('after %d minutes leaves a next-day order %s', async (minutes, expectedStatus) => {
    setClock('2027-01-08T20:00:00+08:00');
    const { order } = await createOrderFixture();

    await runJobsAfter(minutes);

    expect((await readOrder(order.id)).status).toBe(expectedStatus);
  });

  it('refunds once when two runs overlap', async () => {
    const { subOrderA } = await createOrderFixture();
    await acceptSubOrder(subOrderA.id);
    advanceClock({ minutes: 30 });

    await Promise.all([runJobs(), runJobs()]);

    expect(getGatewayRefundAmounts()).toEqual([40_000]);
  });
});
