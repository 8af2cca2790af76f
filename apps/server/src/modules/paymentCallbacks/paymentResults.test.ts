import type { PaymentAttemptStatus } from '@pasyal/core/contracts/enums';
import { describe, expect, it } from 'vitest';
import { createSignedOutClient, createStaffClient, openLiveSocket } from '../../../test/clients';
import { TEST_START_TIME } from '../../../test/FakeClock';
import { FAKE_GATEWAY_SECRET } from '../../../test/FakePaymentGateway';
import { advanceClock, runJobs, setGatewayAvailable } from '../../../test/helpers/controls';
import {
  cancelOrder,
  openOrderPayment,
  payOrder,
  placeOrder,
  readOrder,
} from '../../../test/helpers/orders';
import { createOrderingFixture, getGatewayRefundAmounts } from '../../../test/orderFixtures';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { SIGNATURE_HEADER, signMessage } from '../../signatures';
import { publishLiveEvent } from '../live/publishLiveEvent';

useTestServer();

/** Places a ₱600 order whose first payment attempt is pending. */
async function createAttemptFixture() {
  const { lineA, storeA } = await createOrderingFixture();
  const { id: orderId } = await placeOrder({ lines: [lineA] });
  const paymentId = await openOrderPayment(orderId);
  const gateway = getTestContext().paymentGateway;
  return {
    orderId,
    paymentId,
    storeId: storeA.id,
    sendCallback: (status: PaymentAttemptStatus, amountCentavos = 60_000) =>
      gateway.sendCallback({ paymentId, status, amountCentavos }),
    payWithoutCallback: () => (gateway.getPayment(paymentId).status = 'paid'),
  };
}

describe('callbacks', () => {
  it.each<[PaymentAttemptStatus[], string]>([
    [['paid'], 'paid'],
    [['failed'], 'failed'],
    [['pending'], 'pending'],
    [['failed', 'paid'], 'paid'],
    [['paid', 'failed'], 'paid'],
    [['paid', 'failed', 'paid'], 'paid'],
  ])('%j leave paymentStatus %s', async (statuses, paymentStatus) => {
    const { orderId, sendCallback } = await createAttemptFixture();

    for (const status of statuses) await sendCallback(status);

    expect(await readOrder(orderId)).toMatchObject({
      status: 'pending',
      paymentStatus,
      refunds: [],
    });
  });

  it('notify the store once', async () => {
    const { storeId, sendCallback } = await createAttemptFixture();
    const socket = await openLiveSocket((await createStaffClient(storeId)).token);
    await socket.readEvent();

    for (const status of ['paid', 'failed', 'paid'] as const) await sendCallback(status);

    const endMarker = { type: 'connected' } as const;
    await publishLiveEvent(getTestContext().db, [`store:${storeId}`], endMarker);
    expect([await socket.readEvent(), await socket.readEvent()]).toEqual([
      { type: 'queueUpdated' },
      endMarker,
    ]);
  });

  it('refund once a payment that arrives after the cancellation', async () => {
    const { orderId, sendCallback } = await createAttemptFixture();
    await cancelOrder(orderId);

    await Promise.all([sendCallback('paid'), sendCallback('paid')]);

    expect(await readOrder(orderId)).toMatchObject({
      status: 'cancelled',
      refunds: [{ amountCentavos: 60_000, reason: 'latePayment' }],
    });
  });

  it('refund the second attempt that is paid', async () => {
    const { orderId, sendCallback } = await createAttemptFixture();
    await sendCallback('failed');
    await payOrder(orderId);

    await sendCallback('paid');
    await runJobs();

    expect(await readOrder(orderId)).toMatchObject({
      paymentStatus: 'paid',
      refunds: [{ amountCentavos: 60_000, reason: 'duplicatePayment' }],
    });
  });

  it('refund another amount without paying the order', async () => {
    const { orderId, sendCallback } = await createAttemptFixture();

    await sendCallback('paid', 100);

    expect(await readOrder(orderId)).toMatchObject({
      paymentStatus: 'pending',
      refunds: [{ amountCentavos: 100, reason: 'amountMismatch' }],
    });
  });
});

describe.each([
  ['another secret', 'another-secret', TEST_START_TIME],
  ['an old timestamp', FAKE_GATEWAY_SECRET, '2027-01-08T11:54:00+08:00'],
])('a callback signed with %s', (_description, secret, signedAt) => {
  function sendPaidCallback(paymentId: string) {
    const body = JSON.stringify({ paymentId, status: 'paid', amountCentavos: 60_000 });
    const signature = signMessage(secret, body, new Date(signedAt));
    return createSignedOutClient()
      .post('/payment-callbacks')
      .type('json')
      .set(SIGNATURE_HEADER, signature)
      .send(body);
  }

  it('is refused without a change', async () => {
    const { orderId, paymentId } = await createAttemptFixture();

    const { body } = await sendPaidCallback(paymentId);

    expect(body.code).toBe('SIGNATURE_INVALID');
    expect((await readOrder(orderId)).paymentStatus).toBe('pending');
  });

  it('is logged', async () => {
    const { paymentId } = await createAttemptFixture();

    await sendPaidCallback(paymentId);

    expect(getTestContext().logLines.join()).toContain('payment callback refused');
  });
});

describe('reconcilePayments', () => {
  async function runJobsAfter(minutes: number) {
    advanceClock({ minutes });
    await runJobs();
  }

  it('finds a payment whose callback never arrived', async () => {
    const { orderId, payWithoutCallback } = await createAttemptFixture();
    payWithoutCallback();

    await runJobsAfter(1);

    expect((await readOrder(orderId)).paymentStatus).toBe('paid');
  });

  it('finds a payment that was made after a failed callback', async () => {
    const { orderId, sendCallback, payWithoutCallback } = await createAttemptFixture();
    await sendCallback('failed');
    await runJobsAfter(1);
    payWithoutCallback();

    await runJobsAfter(1);

    expect((await readOrder(orderId)).paymentStatus).toBe('paid');
  });

  it('refunds a payment that is confirmed hours after the timeout', async () => {
    const { payWithoutCallback } = await createAttemptFixture();
    await runJobsAfter(180);
    payWithoutCallback();

    await runJobsAfter(180);

    expect(getGatewayRefundAmounts()).toEqual([60_000]);
  });

  it('keeps checking through a gateway outage of more than a day', async () => {
    const { payWithoutCallback } = await createAttemptFixture();
    payWithoutCallback();
    setGatewayAvailable(false);
    await runJobsAfter(2_000);
    setGatewayAvailable(true);

    await runJobsAfter(1);

    expect(getGatewayRefundAmounts()).toEqual([60_000]);
  });

  it('stops checking an attempt that the gateway reports unpaid after a day', async () => {
    const { payWithoutCallback } = await createAttemptFixture();
    await runJobsAfter(1_440);
    payWithoutCallback();

    await runJobsAfter(2_000);

    expect(getGatewayRefundAmounts()).toEqual([]);
  });
});
