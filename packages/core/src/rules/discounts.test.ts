import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  allocateAmount,
  allocateDiscounts,
  calculateCouponDiscount,
  calculateVoucherDiscount,
} from './discounts';
import { sumCentavos } from './money';

describe('calculateCouponDiscount', () => {
  it('rounds down', () => {
    expect(calculateCouponDiscount({ discountPct: 25, maxDiscountCentavos: 99_900 }, 6_751)).toBe(
      1_687,
    );
  });

  it('stops at maxDiscountCentavos', () => {
    expect(calculateCouponDiscount({ discountPct: 50, maxDiscountCentavos: 15_000 }, 100_000)).toBe(
      15_000,
    );
  });
});

describe('calculateVoucherDiscount', () => {
  it.each([
    [49_999, 0],
    [50_000, 5_000],
  ])('with a minSpend of 50000 discounts %d by %d', (spendCentavos, expectedDiscount) => {
    expect(
      calculateVoucherDiscount({ discountCentavos: 5_000, minSpend: 50_000 }, spendCentavos),
    ).toBe(expectedDiscount);
  });

  it('never exceeds the spend', () => {
    expect(calculateVoucherDiscount({ discountCentavos: 50_000, minSpend: 0 }, 12_000)).toBe(
      12_000,
    );
  });
});

describe('allocateAmount', () => {
  const allocationArbitrary = fc
    .array(fc.nat(99_000_000_000), { minLength: 1, maxLength: 100 })
    .chain(weights => fc.tuple(fc.nat(sumCentavos(weights)), fc.constant(weights)));

  it('gives the extra centavo to the largest remainder', () => {
    expect(allocateAmount(10_000, [40_000, 48_000])).toEqual([4_545, 5_455]);
  });

  it('favors the lower index among equal remainders', () => {
    expect(allocateAmount(100, [500, 500, 500])).toEqual([34, 33, 33]);
  });

  it('yields shares that sum to the amount', () => {
    const property = fc.property(allocationArbitrary, ([amountCentavos, weights]) => {
      expect(sumCentavos(allocateAmount(amountCentavos, weights))).toBe(amountCentavos);
    });
    fc.assert(property, { seed: 1 });
  });

  it('yields no share above its weight', () => {
    const property = fc.property(allocationArbitrary, ([amountCentavos, weights]) => {
      const shares = allocateAmount(amountCentavos, weights);
      expect(shares.filter((share, index) => share > weights[index]!)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });
});

it('allocates the voucher by the amounts that the coupon leaves', () => {
  const lines = [
    { totalCentavos: 60_000, isCouponBrand: true },
    { totalCentavos: 40_000, isCouponBrand: false },
  ];

  expect(
    allocateDiscounts(lines, { couponDiscount: 12_000, voucherDiscount: 10_000 }),
  ).toMatchObject([
    { couponDiscountCentavos: 12_000, voucherDiscountCentavos: 5_455 },
    { couponDiscountCentavos: 0, voucherDiscountCentavos: 4_545 },
  ]);
});
