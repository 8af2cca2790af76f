import { describe, expect, it, vi } from 'vitest';
import { createAdminClient } from '../../../test/clients';
import { advanceClock, runJobs, setGatewayAvailable } from '../../../test/helpers/controls';
import { readOrder, rejectSubOrder } from '../../../test/helpers/orders';
import { createOrderFixture, getGatewayRefundAmounts } from '../../../test/orderFixtures';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

it('marks the order refunded once the gateway has returned everything', async () => {
  const { order } = await createOrderFixture({ status: 'cancelled' });

  await runJobs();

  expect(await readOrder(order.id)).toMatchObject({
    paymentStatus: 'refunded',
    refunds: [{ status: 'completed' }],
  });
});

it('keeps the order paid after a partial refund', async () => {
  const { order, subOrderB } = await createOrderFixture();
  await rejectSubOrder(subOrderB.id);

  await runJobs();

  expect(await readOrder(order.id)).toMatchObject({
    paymentStatus: 'paid',
    refunds: [{ status: 'completed' }],
  });
});

it('notifies the shopper of a completed refund', async () => {
  const { client } = await createOrderFixture({ status: 'cancelled' });
  advanceClock({ minutes: 1 });

  await runJobs();

  expect((await client.get('/notifications')).body.items[0].title).toBe('We sent back ₱1,079.00');
});

it('calls the gateway once when two runs overlap', async () => {
  await createOrderFixture({ status: 'cancelled' });
  const refundPayment = vi.spyOn(getTestContext().paymentGateway, 'refundPayment');

  await Promise.all([runJobs(), runJobs()]);

  expect(refundPayment).toHaveBeenCalledOnce();
});

describe('after the gateway failed', () => {
  async function createFailedRefund() {
    const { order } = await createOrderFixture({ status: 'cancelled' });
    setGatewayAvailable(false);
    await runJobs();
    return { orderId: order.id, retryPath: `/admin/refunds/${order.refunds[0].id}/retry` };
  }

  it('the refund stays pending', async () => {
    const { orderId } = await createFailedRefund();

    expect(await readOrder(orderId)).toMatchObject({
      paymentStatus: 'paid',
      refunds: [{ status: 'pending' }],
    });
  });

  it.each([
    [0, []],
    [1, [107_900]],
  ])('a run %d minutes later sends %j', async (minutes, expectedAmounts) => {
    await createFailedRefund();
    setGatewayAvailable(true);
    advanceClock({ minutes });

    await runJobs();

    expect(getGatewayRefundAmounts()).toEqual(expectedAmounts);
  });

  it("an admin's retry sends the refund at once", async () => {
    const { retryPath } = await createFailedRefund();
    const admin = await createAdminClient();
    setGatewayAvailable(true);

    await admin.post(retryPath);

    expect(getGatewayRefundAmounts()).toEqual([107_900]);
  });

  it('overlapping retries and a job run refund the amount once', async () => {
    const { retryPath } = await createFailedRefund();
    const admin = await createAdminClient();
    setGatewayAvailable(true);
    advanceClock({ minutes: 1 });

    await Promise.all([admin.post(retryPath), admin.post(retryPath), runJobs()]);

    expect(getGatewayRefundAmounts()).toEqual([107_900]);
  });

  it('a retry after the completion does not call the gateway', async () => {
    const { retryPath } = await createFailedRefund();
    const admin = await createAdminClient();
    setGatewayAvailable(true);
    await admin.post(retryPath);
    setGatewayAvailable(false);

    expect((await admin.post(retryPath)).status).toBe(204);
  });

  it("an admin's retry reports a gateway that is still down", async () => {
    const { retryPath } = await createFailedRefund();
    const admin = await createAdminClient();

    expect((await admin.post(retryPath)).body.code).toBe('GATEWAY_UNAVAILABLE');
  });
});
