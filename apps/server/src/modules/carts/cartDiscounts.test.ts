import { describe, expect, it } from 'vitest';
import { createMall } from '../../../test/helpers/catalog';
import { setClock } from '../../../test/helpers/controls';
import { fillCart, placeOrder } from '../../../test/helpers/orders';
import {
  createAddedVoucher,
  createClaimedCoupon,
  createLine,
  createOrderingFixture,
} from '../../../test/orderFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

describe('a coupon', () => {
  it("discounts only its own brand's lines", async () => {
    const { userId, lines, storeA } = await createOrderingFixture();
    const userCouponId = await createClaimedCoupon(userId, {
      brandId: storeA.brandId,
      discountPct: 20,
    });

    expect((await fillCart({ userId, lines, userCouponId })).couponDiscount).toBe(12_000);
  });

  it('reports brandNotInCart without a line of its brand', async () => {
    const { userId, lineB, storeA } = await createOrderingFixture();
    const userCouponId = await createClaimedCoupon(userId, { brandId: storeA.brandId });

    const cart = await fillCart({ userId, lines: [lineB], userCouponId });

    expect(cart).toMatchObject({
      coupon: { issue: 'brandNotInCart' },
      couponDiscount: 0,
      blockers: [],
    });
  });

  it('reports otherMall outside its mall', async () => {
    const { userId, lines, storeA } = await createOrderingFixture();
    const otherMall = await createMall();
    const userCouponId = await createClaimedCoupon(userId, {
      brandId: storeA.brandId,
      mallId: otherMall.id,
    });

    expect((await fillCart({ userId, lines, userCouponId })).coupon?.issue).toBe('otherMall');
  });

  it.each([
    ['2026-12-31T23:59:59+08:00', 'notStarted'],
    ['2027-01-31T23:59:59+08:00', null],
    ['2027-02-01T00:00:00+08:00', 'expired'],
  ])('that is valid for January at %s has the issue %s', async (instant, expectedIssue) => {
    const { userId, lines, storeA } = await createOrderingFixture();
    const userCouponId = await createClaimedCoupon(userId, { brandId: storeA.brandId });
    setClock(instant);

    expect((await fillCart({ userId, lines, userCouponId })).coupon?.issue).toBe(expectedIssue);
  });
});

describe('a voucher', () => {
  it('applies after a coupon that is rounded down once', async () => {
    const { userId, storeA } = await createOrderingFixture();
    const lines = await Promise.all(
      [6_750, 6_750, 1_800].map(priceCentavos => createLine(storeA, { priceCentavos })),
    );
    const userCouponId = await createClaimedCoupon(userId, {
      brandId: storeA.brandId,
      discountPct: 25,
    });
    const voucherId = await createAddedVoucher(userId, { discountCentavos: 5_000 });

    const cart = await fillCart({ userId, lines, mode: 'pickup', userCouponId, voucherId });

    expect(cart.total).toBe(6_475);
  });

  it('tests minSpend on the subtotal after the coupon', async () => {
    const { userId, lines, storeA } = await createOrderingFixture();
    const userCouponId = await createClaimedCoupon(userId, {
      brandId: storeA.brandId,
      discountPct: 20,
    });
    const voucherId = await createAddedVoucher(userId, { minSpend: 100_000 });

    const { voucher } = await fillCart({ userId, lines, userCouponId, voucherId });

    expect(voucher).toMatchObject({
      issue: 'belowMinSpend',
      shortfallCentavos: 12_000,
      savingsCentavos: 0,
    });
  });

  it.each([
    ['delivery', 5_900],
    ['pickup', 0],
  ] as const)('above the subtotal leaves on %s a total of %d', async (mode, expectedTotal) => {
    const { userId, storeA } = await createOrderingFixture({ distanceKm: 2 });
    const lines = [await createLine(storeA, { priceCentavos: 12_000 })];
    const voucherId = await createAddedVoucher(userId, { discountCentavos: 50_000 });

    expect((await fillCart({ userId, lines, mode, voucherId })).total).toBe(expectedTotal);
  });

  it('reports used at its per-user limit', async () => {
    const { userId, lines } = await createOrderingFixture();
    const voucherId = await createAddedVoucher(userId, { perUserLimit: 1 });
    await placeOrder({ userId, lines, voucherId });

    expect((await fillCart({ userId, lines, voucherId })).voucher?.issue).toBe('used');
  });
});

describe('listDiscountOptions', () => {
  it('sorts coupons by their savings on the cart', async () => {
    const { client, userId, lines, storeA, storeB } = await createOrderingFixture();
    await createClaimedCoupon(userId, { discountPct: 50 });
    await createClaimedCoupon(userId, { brandId: storeB.brandId, discountPct: 25 });
    await createClaimedCoupon(userId, { brandId: storeA.brandId, discountPct: 20 });
    await fillCart({ userId, lines });

    expect((await client.get('/cart/discounts')).body.coupons).toMatchObject([
      { savingsCentavos: 12_000, issue: null },
      { savingsCentavos: 10_000, issue: null },
      { savingsCentavos: 0, issue: 'brandNotInCart' },
    ]);
  });

  it('omits a voucher that is used up', async () => {
    const { client, userId, lines } = await createOrderingFixture();
    const unusedVoucherId = await createAddedVoucher(userId, {});
    await placeOrder({ userId, lines, voucherId: await createAddedVoucher(userId, {}) });

    expect((await client.get('/cart/discounts')).body.vouchers).toMatchObject([
      { voucherId: unusedVoucherId },
    ]);
  });
});
