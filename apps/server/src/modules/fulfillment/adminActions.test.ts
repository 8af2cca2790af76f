import { describe, expect, it } from 'vitest';
import { createAdminClient } from '../../../test/clients';
import {
  acceptSubOrder,
  advanceOrder,
  markSubOrderReady,
  placeOrder,
  readOrder,
  rejectSubOrder,
} from '../../../test/helpers/orders';
import { createOrderFixture, createOrderingFixture, getStock } from '../../../test/orderFixtures';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { auditEntries } from '../../db/schema/audit';

useTestServer();

const RIDER = { riderName: 'Jun', riderPhone: '+639181234567' };

async function sendAction(order: { id: string }, action: string, body: object) {
  const admin = await createAdminClient();
  return (await admin.post(`/admin/orders/${order.id}/${action}`).send(body)).body;
}

describe('dispatchOrder', () => {
  it('hands the remaining sub-orders to one rider', async () => {
    const { order, subOrderB } = await createOrderFixture();
    await rejectSubOrder(subOrderB.id);
    await advanceOrder(order.id, 'ready');

    await sendAction(order, 'dispatch', RIDER);

    expect(await readOrder(order.id)).toMatchObject({
      ...RIDER,
      subOrders: [{ status: 'out_for_delivery' }, { status: 'rejected' }],
    });
  });

  it('is refused until every remaining sub-order is ready', async () => {
    const { order, subOrderA } = await createOrderFixture();
    await acceptSubOrder(subOrderA.id);
    await markSubOrderReady(subOrderA.id);

    expect((await sendAction(order, 'dispatch', RIDER)).code).toBe('ORDER_STATUS_CONFLICT');
  });

  it('is refused for a pickup', async () => {
    const { order } = await createOrderFixture({ mode: 'pickup', status: 'ready' });

    expect((await sendAction(order, 'dispatch', RIDER)).code).toBe('ORDER_STATUS_CONFLICT');
  });

  it('is recorded in the audit log', async () => {
    const { order } = await createOrderFixture({ status: 'ready' });

    await sendAction(order, 'dispatch', RIDER);

    expect(await getTestContext().db.select().from(auditEntries)).toMatchObject([
      { action: 'dispatch', resource: 'orders', recordId: order.id },
    ]);
  });
});

describe('completeDelivery', () => {
  it("accepts the shopper's delivery code", async () => {
    const { order } = await createOrderFixture({ status: 'out_for_delivery' });

    await sendAction(order, 'complete', { deliveryCode: order.deliveryCode });

    expect((await readOrder(order.id)).status).toBe('completed');
  });

  it('refuses another code', async () => {
    const { order } = await createOrderFixture({ status: 'out_for_delivery' });
    const deliveryCode = order.deliveryCode === '0000' ? '0001' : '0000';

    expect((await sendAction(order, 'complete', { deliveryCode })).code).toBe(
      'DELIVERY_CODE_INVALID',
    );
  });

  it('accepts a note instead of the code', async () => {
    const { order } = await createOrderFixture({ status: 'out_for_delivery' });

    await sendAction(order, 'complete', { note: 'Left with the guard' });

    expect((await readOrder(order.id)).status).toBe('completed');
  });

  it('refuses a blank note without a code', async () => {
    const { order } = await createOrderFixture({ status: 'out_for_delivery' });

    expect((await sendAction(order, 'complete', { note: ' ' })).code).toBe('VALIDATION_FAILED');
  });

  it.each([
    ['out_for_delivery', 'pending'],
    ['completed', 'paid'],
  ] as const)(
    'leaves cash on delivery that is %s with paymentStatus %s',
    async (status, expectedStatus) => {
      const { order } = await createOrderFixture({ paymentMethod: 'cod', status });

      expect(order.paymentStatus).toBe(expectedStatus);
    },
  );
});

describe('cancelOrder', () => {
  it.each([
    ['ready', 107_900],
    ['out_for_delivery', 100_000],
  ] as const)('of an order that is %s refunds %d', async (status, amountCentavos) => {
    const { order } = await createOrderFixture({ status });

    await sendAction(order, 'cancel', { reason: 'deliveryFailed' });

    expect((await readOrder(order.id)).refunds).toMatchObject([{ amountCentavos }]);
  });

  it.each([
    ['ready', 100],
    ['out_for_delivery', 99],
  ] as const)('of an order that is %s leaves a stock of %d', async (status, expectedStock) => {
    const { order, lineA } = await createOrderFixture({ status });

    await sendAction(order, 'cancel', { reason: 'deliveryFailed' });

    expect(await getStock(lineA)).toBe(expectedStock);
  });

  it('records the store and the reason in the audit log, without the note', async () => {
    const { order, subOrderB } = await createOrderFixture();

    await sendAction(order, 'cancel', {
      subOrderId: subOrderB.id,
      reason: 'shopperRequest',
      note: 'Bea called',
    });

    const [entry] = await getTestContext().db.select().from(auditEntries);
    expect(entry.changes).toEqual({
      [`${subOrderB.store.brand.name}.status`]: { from: 'pending', to: 'cancelled' },
      reason: { from: null, to: 'Cancelled on request' },
    });
  });

  it('leaves nothing due on a failed cash delivery', async () => {
    const { order } = await createOrderFixture({
      paymentMethod: 'cod',
      status: 'out_for_delivery',
    });

    await sendAction(order, 'cancel', { reason: 'deliveryFailed' });

    expect((await readOrder(order.id)).netTotal).toBe(0);
  });

  it('keeps the sub-order that was already picked up', async () => {
    const { order, staffA, subOrderA } = await createOrderFixture({
      mode: 'pickup',
      status: 'ready',
    });
    await staffA.post('/staff/pickups').send({ pickupCode: subOrderA.pickupCode });

    await sendAction(order, 'cancel', { reason: 'notCollected' });

    expect(await readOrder(order.id)).toMatchObject({ status: 'completed', netTotal: 60_000 });
  });

  it('refuses one sub-order of an unpaid order', async () => {
    const { lines } = await createOrderingFixture();
    const order = await placeOrder({ lines });

    const error = await sendAction(order, 'cancel', {
      reason: 'mallCancelled',
      subOrderId: order.subOrders[0].id,
    });

    expect(error.code).toBe('SUB_ORDER_NOT_CANCELLABLE');
  });

  it('refuses a completed order', async () => {
    const { order } = await createOrderFixture({ status: 'completed' });

    expect((await sendAction(order, 'cancel', { reason: 'mallCancelled' })).code).toBe(
      'ORDER_STATUS_CONFLICT',
    );
  });
});
