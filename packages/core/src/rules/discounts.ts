import { Decimal } from 'decimal.js';
import { sumCentavos } from './money';

interface CouponTerms {
  discountPct: number;
  maxDiscountCentavos: number;
}

interface VoucherTerms {
  discountCentavos: number;
  minSpend: number;
}

export interface LineDiscounts {
  couponDiscountCentavos: number;
  voucherDiscountCentavos: number;
}

/** `brandSubtotalCentavos` is the sum of the lines of the coupon's brand. */
export function calculateCouponDiscount(
  coupon: CouponTerms,
  brandSubtotalCentavos: number,
): number {
  const discount = new Decimal(brandSubtotalCentavos).times(coupon.discountPct).div(100).floor();
  return Math.min(discount.toNumber(), coupon.maxDiscountCentavos);
}

/** `spendCentavos` is the subtotal after the coupon. */
export function calculateVoucherDiscount(voucher: VoucherTerms, spendCentavos: number): number {
  return spendCentavos < voucher.minSpend ? 0 : Math.min(voucher.discountCentavos, spendCentavos);
}

/**
 * Splits `amountCentavos` in proportion to `weights` by largest remainder, so that the shares sum
 * to it exactly. Equal remainders favor the lower index.
 */
export function allocateAmount(amountCentavos: number, weights: number[]): number[] {
  if (amountCentavos === 0) return weights.map(() => 0);

  // The product of two amounts can exceed Number.MAX_SAFE_INTEGER.
  const totalWeight = BigInt(sumCentavos(weights));
  const shares = weights.map(weight => {
    const product = BigInt(amountCentavos) * BigInt(weight);
    return { centavos: Number(product / totalWeight), remainder: Number(product % totalWeight) };
  });
  const unallocatedCentavos = amountCentavos - sumCentavos(shares.map(share => share.centavos));
  const sharesByRemainder = [...shares].sort((first, second) => second.remainder - first.remainder);
  for (const share of sharesByRemainder.slice(0, unallocatedCentavos)) share.centavos += 1;
  return shares.map(share => share.centavos);
}

/** Allocates the coupon to its brand's lines, then the voucher to what remains of every line. */
export function allocateDiscounts<Line extends { totalCentavos: number; isCouponBrand: boolean }>(
  lines: Line[],
  { couponDiscount, voucherDiscount }: { couponDiscount: number; voucherDiscount: number },
): (Line & LineDiscounts)[] {
  const couponShares = allocateAmount(
    couponDiscount,
    lines.map(line => (line.isCouponBrand ? line.totalCentavos : 0)),
  );
  const voucherShares = allocateAmount(
    voucherDiscount,
    lines.map((line, index) => line.totalCentavos - (couponShares[index] ?? 0)),
  );
  return lines.map((line, index) => ({
    ...line,
    couponDiscountCentavos: couponShares[index] ?? 0,
    voucherDiscountCentavos: voucherShares[index] ?? 0,
  }));
}
