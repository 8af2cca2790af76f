import { describe, expect, it } from 'vitest';
import { createStaffClient, openLiveSocket, type TestClient } from '../../../test/clients';
import { getVariant } from '../../../test/helpers/catalog';
import { advanceClock } from '../../../test/helpers/controls';
import { createLoyaltyCard } from '../../../test/helpers/loyalty';
import {
  advanceOrder,
  createOrder,
  placeOrder,
  readOrder,
  rejectSubOrder,
} from '../../../test/helpers/orders';
import {
  createAddedVoucher,
  createClaimedCoupon,
  createLine,
  createOrderFixture,
  createOrderingFixture,
  getStock,
} from '../../../test/orderFixtures';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { loyaltyEntries } from '../../db/schema/loyalty';

useTestServer();

async function sendAction(staff: TestClient, subOrder: { id: string }, action: string, body = {}) {
  return (await staff.post(`/staff/sub-orders/${subOrder.id}/${action}`).send(body)).body;
}

describe('accepting', () => {
  it("records each step in the shopper's timeline", async () => {
    const { staffA, order, subOrderA } = await createOrderFixture();

    await sendAction(staffA, subOrderA, 'accept');
    advanceClock({ minutes: 21 });
    await sendAction(staffA, subOrderA, 'ready');

    expect((await readOrder(order.id)).subOrders[0].events).toEqual([
      { status: 'accepted', createdAt: '2027-01-08T04:00:00.000Z' },
      { status: 'ready', createdAt: '2027-01-08T04:21:00.000Z' },
    ]);
  });

  it('is pushed to the shopper', async () => {
    const { client, staffA, order, subOrderA } = await createOrderFixture();
    const socket = await openLiveSocket(client.token);
    await socket.readEvent();

    await sendAction(staffA, subOrderA, 'accept');

    expect(await socket.readEvent()).toEqual({ type: 'orderUpdated', orderId: order.id });
  });

  it('must precede ready', async () => {
    const { staffA, subOrderA } = await createOrderFixture();

    expect((await sendAction(staffA, subOrderA, 'ready')).code).toBe('ORDER_STATUS_CONFLICT');
  });

  it("returns NOT_FOUND for another store's sub-order", async () => {
    const { staffB, subOrderA } = await createOrderFixture();

    expect((await sendAction(staffB, subOrderA, 'accept')).code).toBe('NOT_FOUND');
  });

  it('returns NOT_FOUND for an unpaid order', async () => {
    const { storeA, lines } = await createOrderingFixture();
    const order = await placeOrder({ lines });
    const staff = await createStaffClient(storeA.id);

    expect((await sendAction(staff, order.subOrders[0], 'accept')).code).toBe('NOT_FOUND');
  });
});

describe('rejecting', () => {
  it('ends only that sub-order, with its reason', async () => {
    const { staffB, order, subOrderB } = await createOrderFixture({ status: 'accepted' });

    await sendAction(staffB, subOrderB, 'reject', { reason: 'storeClosing' });

    expect((await readOrder(order.id)).subOrders).toMatchObject([
      { status: 'accepted' },
      { status: 'rejected', reason: 'storeClosing' },
    ]);
  });

  it('refunds each share less its discounts, with the fee in the last', async () => {
    const { userId, lines, storeA } = await createOrderingFixture();
    const userCouponId = await createClaimedCoupon(userId, {
      brandId: storeA.brandId,
      discountPct: 20,
    });
    const voucherId = await createAddedVoucher(userId, { discountCentavos: 10_000 });
    const { subOrders } = await createOrder({
      userId,
      lines,
      mode: 'delivery',
      userCouponId,
      voucherId,
    });

    await rejectSubOrder(subOrders[1].id);
    const { refunds } = await rejectSubOrder(subOrders[0].id);

    expect(refunds).toMatchObject([{ amountCentavos: 35_455 }, { amountCentavos: 50_445 }]);
  });

  it("restores only that store's stock", async () => {
    const { lines, subOrderB } = await createOrderFixture();

    await rejectSubOrder(subOrderB.id);

    expect(await Promise.all(lines.map(getStock))).toEqual([99, 100]);
  });

  it('lowers the amount due on cash on delivery', async () => {
    const { subOrderB } = await createOrderFixture({ paymentMethod: 'cod' });

    expect(await rejectSubOrder(subOrderB.id)).toMatchObject({ netTotal: 67_900, refunds: [] });
  });
});

describe('out of stock', () => {
  /** One sub-order with a ₱600 line and a ₱100 line. */
  async function createTwoLineFixture() {
    const { userId, storeA, lineA } = await createOrderingFixture();
    const order = await createOrder({ userId, lines: [lineA, await createLine(storeA)] });
    const staff = await createStaffClient(storeA.id);
    const [subOrder] = order.subOrders;
    const markOutOfStock = (...lineIndexes: number[]) =>
      sendAction(staff, subOrder, 'out-of-stock', {
        lineIds: lineIndexes.map(index => subOrder.lines[index].id),
      });
    return { userId, order, subOrder, lineA, markOutOfStock };
  }

  it('refunds the chosen line once', async () => {
    const { order, markOutOfStock } = await createTwoLineFixture();

    await markOutOfStock(1);
    await markOutOfStock(1);

    expect(await readOrder(order.id)).toMatchObject({
      status: 'pending',
      refunds: [{ amountCentavos: 10_000, reason: 'outOfStock' }],
    });
  });

  it('flags the variant sold out', async () => {
    const { lineA, markOutOfStock } = await createTwoLineFixture();

    await markOutOfStock(0);

    expect((await getVariant(lineA.variantId)).soldOut).toBe(true);
  });

  it('rejects the sub-order when no line is left', async () => {
    const { order, markOutOfStock } = await createTwoLineFixture();

    await markOutOfStock(0, 1);

    expect(await readOrder(order.id)).toMatchObject({
      subOrders: [{ status: 'rejected', reason: 'outOfStock' }],
      refunds: [{ amountCentavos: 70_000 }],
    });
  });

  it('restores the stock once when a rejection follows', async () => {
    const { subOrder, lineA, markOutOfStock } = await createTwoLineFixture();

    await markOutOfStock(0);
    await rejectSubOrder(subOrder.id);

    expect(await getStock(lineA)).toBe(100);
  });

  it('is refused once the sub-order is ready', async () => {
    const { order, markOutOfStock } = await createTwoLineFixture();
    await advanceOrder(order.id, 'ready');

    expect((await markOutOfStock(0)).code).toBe('ORDER_STATUS_CONFLICT');
  });

  it("returns NOT_FOUND for another store's line", async () => {
    const { staffA, subOrderA, subOrderB } = await createOrderFixture();
    const lineIds = [subOrderB.lines[0].id];

    expect((await sendAction(staffA, subOrderA, 'out-of-stock', { lineIds })).code).toBe(
      'NOT_FOUND',
    );
  });
});

describe('a pickup code', () => {
  it('completes its sub-order when typed in lower case with a space', async () => {
    const { staffA, subOrderA } = await createOrderFixture({ mode: 'pickup', status: 'ready' });
    const pickupCode = subOrderA.pickupCode!.toLowerCase().replace(/^.../, '$& ');

    const { body } = await staffA.post('/staff/pickups').send({ pickupCode });

    expect(body).toMatchObject({ id: subOrderA.id, status: 'completed' });
  });

  it('changes nothing when previewed', async () => {
    const { staffA, subOrderA } = await createOrderFixture({ mode: 'pickup', status: 'ready' });

    const { body } = await staffA
      .post('/staff/pickup-previews')
      .send({ pickupCode: subOrderA.pickupCode });

    expect(body).toMatchObject({ id: subOrderA.id, status: 'ready' });
  });

  it('is invalid at another store', async () => {
    const { staffB, subOrderA } = await createOrderFixture({ mode: 'pickup', status: 'ready' });

    const { body } = await staffB.post('/staff/pickups').send({ pickupCode: subOrderA.pickupCode });

    expect(body.code).toBe('PICKUP_CODE_INVALID');
  });

  it.each(['accepted', 'completed'] as const)('is refused while the status is %s', async status => {
    const { staffA, order, subOrderA } = await createOrderFixture({ mode: 'pickup' });
    await advanceOrder(order.id, status);

    const { body } = await staffA.post('/staff/pickups').send({ pickupCode: subOrderA.pickupCode });

    expect(body).toMatchObject({ code: 'ORDER_STATUS_CONFLICT', details: { status } });
  });
});

it('awards points on the subtotal after discounts at completion', async () => {
  const { userId, lineA } = await createOrderingFixture();
  await createLoyaltyCard({ userId });
  const voucherId = await createAddedVoucher(userId, { discountCentavos: 5_000 });

  await createOrder({ userId, lines: [lineA], voucherId, status: 'completed' });

  expect(await getTestContext().db.select().from(loyaltyEntries)).toMatchObject([{ points: 2 }]);
});
