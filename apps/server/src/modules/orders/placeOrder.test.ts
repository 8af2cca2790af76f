import { orderEndpoints } from '@pasyal/core/contracts/orders';
import { describe, expect, it, vi } from 'vitest';
import {
  createInstallmentPlan,
  createProduct,
  createStore,
  updateStore,
  updateVariant,
} from '../../../test/helpers/catalog';
import { setClock, setGatewayAvailable } from '../../../test/helpers/controls';
import {
  fillCart,
  payOrder,
  placeOrder,
  readCart,
  readOrder,
  readUserOrders,
} from '../../../test/helpers/orders';
import { updateUser } from '../../../test/helpers/users';
import {
  buildOrderRequest,
  createAddedVoucher,
  createOrderingFixture,
  getStock,
  submitOrder,
} from '../../../test/orderFixtures';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import * as randomCodes from '../../randomCodes';

useTestServer();

/** The cart is a ₱1,079 delivery of `lineA` and `lineB`. */
async function createCartFixture() {
  const fixture = await createOrderingFixture();
  await fillCart({ userId: fixture.userId, lines: fixture.lines });
  return fixture;
}

function getGatewayPayments() {
  return [...getTestContext().paymentGateway.payments.values()];
}

it('returns exactly the fields of the contract', async () => {
  const { client } = await createCartFixture();

  const { body } = await submitOrder(client);

  expect(body).toEqual(orderEndpoints.placeOrder.response.parse(body));
});

it('creates a sub-order for each store under one fee', async () => {
  const { client, storeA, storeB } = await createCartFixture();

  expect((await submitOrder(client)).body.order).toMatchObject({
    deliveryFee: 7_900,
    total: 107_900,
    subOrders: [
      { store: { id: storeA.id }, subtotal: 60_000 },
      { store: { id: storeB.id }, subtotal: 40_000 },
    ],
  });
});

it('decrements the stock', async () => {
  const { lineA } = await createOrderingFixture();

  await placeOrder({ lines: [{ ...lineA, qty: 3 }] });

  expect(await getStock(lineA)).toBe(97);
});

it('empties the cart', async () => {
  const { client, userId } = await createCartFixture();

  await submitOrder(client);

  expect((await readCart(userId)).itemCount).toBe(0);
});

it('keeps the prices of its placement', async () => {
  const { lineA } = await createOrderingFixture();
  const order = await placeOrder({ lines: [lineA] });

  await updateVariant(lineA.variantId, { priceCentavos: 99_000 });

  expect((await readOrder(order.id)).subOrders[0].lines[0].unitPriceCentavos).toBe(60_000);
});

it('draws another order number after a collision', async () => {
  const { lines } = await createOrderingFixture();
  const { number } = await placeOrder({ lines });
  vi.spyOn(randomCodes, 'generateReadableCode')
    .mockReturnValueOnce(number)
    .mockReturnValueOnce('7K4M29');

  expect((await placeOrder({ lines, mode: 'delivery' })).number).toBe('7K4M29');
});

it('stays same-day when placed at 18:55 but paid at 19:10', async () => {
  const { lines } = await createOrderingFixture();
  setClock('2027-01-08T18:55:00+08:00');
  const order = await placeOrder({ lines, mode: 'delivery' });
  setClock('2027-01-08T19:10:00+08:00');

  expect(await payOrder(order.id)).toMatchObject({ paymentStatus: 'paid', sameDay: true });
});

describe('payment', () => {
  it('asks the gateway for the total, returning to the order', async () => {
    const { client } = await createCartFixture();

    const { order } = (await submitOrder(client)).body;

    expect(getGatewayPayments()).toMatchObject([
      { amountCentavos: 107_900, returnUrl: `pasyal://orders/${order.id}` },
    ]);
  });

  it('sends an installment as its principal with the terms', async () => {
    const plan = await createInstallmentPlan({ months: 6, interestPct: 3 });
    const store = await createStore({ category: 'gadgets' });
    const laptop = await createProduct(store, {
      installmentPlanIds: [plan.id],
      variant: { priceCentavos: 3_000_000 },
    });

    await placeOrder({
      lines: [{ variantId: laptop.variant.id }],
      paymentMethod: 'installment',
      installmentPlanId: plan.id,
    });

    expect(getGatewayPayments()).toMatchObject([
      { amountCentavos: 3_000_000, installment: { months: 6, interestPct: 3 } },
    ]);
  });

  it('calls the gateway while no transaction is open', async () => {
    const { client } = await createCartFixture();
    const { db, paymentGateway } = getTestContext();
    let openTransactions;
    paymentGateway.createPayment = async () => {
      openTransactions = await db.$client.query(
        "select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'",
      );
      return { redirectUrl: 'https://gateway.example/page' };
    };

    await submitOrder(client);

    expect(openTransactions).toMatchObject({ rowCount: 0 });
  });

  it('marks a total of 0 paid without the gateway', async () => {
    const { client, userId, lines } = await createOrderingFixture();
    const voucherId = await createAddedVoucher(userId, { discountCentavos: 500_000 });
    await fillCart({ userId, lines, mode: 'pickup', voucherId });

    const { body } = await submitOrder(client);

    expect(body).toMatchObject({ order: { total: 0, paymentStatus: 'paid' }, redirectUrl: null });
  });

  it('can be retried after the gateway failed at placement', async () => {
    const { client } = await createCartFixture();
    setGatewayAvailable(false);
    const { order, redirectUrl } = (await submitOrder(client)).body;
    setGatewayAvailable(true);

    expect(redirectUrl).toBeNull();
    expect((await payOrder(order.id)).paymentStatus).toBe('paid');
  });

  it.each(['cod', 'installment'])('by %s is refused for a meal pickup', async paymentMethod => {
    const { client, userId, lines } = await createOrderingFixture();
    await fillCart({ userId, lines, mode: 'pickup' });

    expect((await submitOrder(client, { paymentMethod })).body.code).toBe(
      'PAYMENT_METHOD_UNAVAILABLE',
    );
  });
});

describe('a repeated idempotencyKey', () => {
  it('returns the same order with the same payment page', async () => {
    const { client } = await createCartFixture();
    const request = await buildOrderRequest(client);
    const firstResponse = await client.post('/orders').send(request).expect(200);

    expect((await client.post('/orders').send(request)).body).toEqual(firstResponse.body);
  });

  it('decrements the stock once when the requests are simultaneous', async () => {
    const { client, lineA } = await createCartFixture();
    const request = await buildOrderRequest(client);

    await Promise.all(
      Array.from({ length: 5 }, () => client.post('/orders').send(request).expect(200)),
    );

    expect(await getStock(lineA)).toBe(99);
  });
});

describe('a refusal', () => {
  type Fixture = Awaited<ReturnType<typeof createCartFixture>>;

  it.each<[string, (fixture: Fixture) => unknown]>([
    ['price', ({ lineA }) => updateVariant(lineA.variantId, { priceCentavos: 61_000 })],
    ['stock', ({ lineA }) => updateVariant(lineA.variantId, { stock: 0 })],
    ['store state', ({ storeA }) => updateStore(storeA.id, { paused: true })],
    ['fulfillment date', () => setClock('2027-01-08T19:00:00+08:00')],
  ])('for a changed %s creates no order', async (_description, applyChange) => {
    const fixture = await createCartFixture();
    const request = await buildOrderRequest(fixture.client);
    await applyChange(fixture);

    const { body } = await fixture.client.post('/orders').send(request);

    expect(body.code).toBe('CART_CHANGED');
    expect(await readUserOrders(fixture.userId)).toEqual([]);
  });

  it('is CART_CHANGED for an empty cart', async () => {
    const { client } = await createOrderingFixture();

    expect((await submitOrder(client)).body.code).toBe('CART_CHANGED');
  });

  it.each([{ name: null }, { phone: null }])(
    'is CONTACT_REQUIRED for a profile with %j',
    async changes => {
      const { client, userId } = await createCartFixture();
      await updateUser(userId, changes);

      expect((await submitOrder(client)).body.code).toBe('CONTACT_REQUIRED');
    },
  );

  it('is TOO_MANY_UNPAID_ORDERS after five, cash on delivery included', async () => {
    const { client, userId, lines } = await createOrderingFixture();
    for (const paymentMethod of ['card', 'card', 'wallet', 'cod', 'cod'] as const)
      await placeOrder({ userId, lines, mode: 'delivery', paymentMethod });
    await fillCart({ userId, lines });

    expect((await submitOrder(client)).body.code).toBe('TOO_MANY_UNPAID_ORDERS');
  });
});
