import { cartSchema } from '@pasyal/core/contracts/carts';
import { describe, expect, it } from 'vitest';
import {
  createInstallmentPlan,
  createProduct,
  createStore,
  updateMall,
  updateStore,
  updateVariant,
} from '../../../test/helpers/catalog';
import { setClock } from '../../../test/helpers/controls';
import { fillCart, readCart } from '../../../test/helpers/orders';
import { createUser } from '../../../test/helpers/users';
import { createLine, createOrderingFixture } from '../../../test/orderFixtures';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';
import { getCart } from './priceCart';

useTestServer();

it('returns exactly the fields of cartSchema', async () => {
  const { client, userId, lines } = await createOrderingFixture();
  await fillCart({ userId, lines });

  const { body } = await client.get('/cart');

  expect(body).toEqual(cartSchema.parse(body));
});

it('rounds pointsToEarn down for each store', async () => {
  const { userId, storeA, storeB } = await createOrderingFixture();
  const lines = [
    await createLine(storeA, { priceCentavos: 30_000 }),
    await createLine(storeB, { priceCentavos: 30_000 }),
  ];

  expect((await fillCart({ userId, lines })).pointsToEarn).toBe(2);
});

describe('delivery', () => {
  it('charges one fee for two stores', async () => {
    const { userId, lines } = await createOrderingFixture({ distanceKm: 5 });

    expect(await fillCart({ userId, lines })).toMatchObject({ deliveryFee: 7_900, total: 107_900 });
  });

  it.each([
    [30, []],
    [30.1, ['addressOutOfRange']],
  ])('at %d km has the blockers %j', async (distanceKm, expectedBlockers) => {
    const { userId, lines } = await createOrderingFixture({ distanceKm });

    expect((await fillCart({ userId, lines })).blockers).toEqual(expectedBlockers);
  });

  it('requires an address', async () => {
    const { lines } = await createOrderingFixture();
    const user = await createUser();

    expect((await fillCart({ userId: user.id, lines })).blockers).toEqual(['addressRequired']);
  });

  it('is refused for a services store', async () => {
    const { userId, mall } = await createOrderingFixture();
    const lines = [await createLine(await createStore({ mallId: mall.id, category: 'services' }))];

    expect((await fillCart({ userId, lines })).blockers).toEqual(['pickupOnly']);
  });

  it.each([
    ['18:30', 8, [], '2027-01-08'],
    ['19:05', 8, ['cutoff'], '2027-01-09'],
    ['18:30', 12, ['distance'], '2027-01-09'],
  ])(
    'at %s over %d km fails the conditions %j',
    async (time, distanceKm, failedConditions, fulfillmentDate) => {
      const { userId, lines } = await createOrderingFixture({ distanceKm });
      setClock(`2027-01-08T${time}:00+08:00`);

      expect(await fillCart({ userId, lines })).toMatchObject({
        sameDay: { failedConditions },
        fulfillmentDate,
      });
    },
  );
});

describe('pickup', () => {
  it('has no fee', async () => {
    const { userId, lines } = await createOrderingFixture();

    expect((await fillCart({ userId, lines, mode: 'pickup' })).total).toBe(100_000);
  });

  it('has no cutoff or distance condition', async () => {
    const { userId, lines } = await createOrderingFixture({ distanceKm: 45 });
    setClock('2027-01-08T21:00:00+08:00');

    const cart = await fillCart({ userId, lines, mode: 'pickup' });

    expect(cart).toMatchObject({ fulfillmentDate: '2027-01-08', blockers: [] });
  });

  it('disables cash on delivery', async () => {
    const { userId, lines } = await createOrderingFixture();

    const { paymentMethods } = await fillCart({ userId, lines, mode: 'pickup' });

    expect(paymentMethods).toContainEqual({ method: 'cod', disabledReason: 'pickup' });
  });
});

describe('a change after the line was added', () => {
  it.each([
    ['soldOut', { stock: 0 }],
    ['soldOut', { soldOut: true }],
    ['insufficientStock', { stock: 1 }],
    ['unavailable', { archivedAt: new Date('2027-01-01') }],
  ])('flags %s for a variant with %j', async (issue, changes) => {
    const { userId, lineA } = await createOrderingFixture();
    await fillCart({ userId, lines: [{ ...lineA, qty: 2 }] });

    await updateVariant(lineA.variantId, changes);

    expect(await readCart(userId)).toMatchObject({
      groups: [{ lines: [{ issue }] }],
      blockers: ['itemUnavailable'],
    });
  });

  it('leaves a sold-out line out of the subtotal', async () => {
    const { userId, lines, lineA } = await createOrderingFixture();
    await fillCart({ userId, lines });

    await updateVariant(lineA.variantId, { stock: 0 });

    expect((await readCart(userId)).subtotal).toBe(40_000);
  });

  it('reports the previous price', async () => {
    const { userId, lineA } = await createOrderingFixture();
    await fillCart({ userId, lines: [lineA] });

    await updateVariant(lineA.variantId, { salePriceCentavos: 45_000 });

    expect((await readCart(userId)).groups[0].lines).toMatchObject([
      { unitPriceCentavos: 45_000, previousPriceCentavos: 60_000 },
    ]);
  });

  it('flags a store that has closed', async () => {
    const { userId, lineA, storeA } = await createOrderingFixture();
    await fillCart({ userId, lines: [lineA] });

    await updateStore(storeA.id, { openTime: '08:00', closeTime: '12:00' });

    expect(await readCart(userId)).toMatchObject({
      groups: [{ issue: 'closed' }],
      blockers: ['storeUnavailable'],
    });
  });

  it('blocks a mall that has become deals-only', async () => {
    const { userId, lines, mall } = await createOrderingFixture();
    await fillCart({ userId, lines });

    await updateMall(mall.id, { fullService: false });

    expect((await readCart(userId)).blockers).toEqual(['orderingUnavailable']);
  });
});

describe('installments on a ₱30,000 laptop', () => {
  async function createLaptopFixture() {
    const fixture = await createOrderingFixture();
    const plan = await createInstallmentPlan({ months: 12, interestPct: 0 });
    const store = await createStore({ mallId: fixture.mall.id, category: 'gadgets' });
    const laptop = await createProduct(store, {
      installmentPlanIds: [plan.id],
      variant: { priceCentavos: 3_000_000 },
    });
    return { ...fixture, laptopLine: { variantId: laptop.variant.id } };
  }

  it.each([
    ['pickup', 250_000],
    ['delivery', 250_658],
  ] as const)('on %s cost %d centavos a month', async (mode, monthlyCentavos) => {
    const { userId, laptopLine } = await createLaptopFixture();

    const cart = await fillCart({ userId, lines: [laptopLine], mode });

    expect(cart.installmentOptions).toMatchObject([
      { monthlyCentavos, subtotalMonthlyCentavos: 250_000 },
    ]);
  });

  it('leave the payment methods when another category is added', async () => {
    const { userId, laptopLine, lineA } = await createLaptopFixture();

    const cart = await fillCart({ userId, lines: [laptopLine, lineA] });

    expect(cart.paymentMethods.map(option => option.method)).toEqual([
      'card',
      'wallet',
      'banking',
      'cod',
    ]);
  });
});

it('enables only cash on delivery without a gateway', async () => {
  const { userId, lines } = await createOrderingFixture();
  await fillCart({ userId, lines });

  const cart = await getCart({ ...getTestContext(), paymentGateway: undefined }, userId);

  expect(cart.paymentMethods.filter(option => !option.disabledReason)).toMatchObject([
    { method: 'cod' },
  ]);
});
