import type { Brand } from '@pasyal/core/contracts/brands';
import type { CouponOption, DiscountResult, VoucherOption } from '@pasyal/core/contracts/carts';
import { calculateCouponDiscount, calculateVoucherDiscount } from '@pasyal/core/rules/discounts';
import { sumCentavos } from '@pasyal/core/rules/money';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { brandColumns, brands } from '../../db/schema/catalog';
import {
  coupons,
  userCoupons,
  userVouchers,
  vouchers,
  type CouponRow,
  type UserCouponRow,
  type VoucherRow,
} from '../../db/schema/promotions';
import { isExpired } from '../promotions/deals';

const MAX_OPTION_COUNT = 200;

export interface ClaimedCoupon {
  claim: UserCouponRow;
  coupon: CouponRow;
  brand: Brand;
}

export interface AddedVoucher {
  voucher: VoucherRow;
  usedCount: number;
}

interface DiscountedCart {
  mallId: string | undefined;
  lines: { brand: Brand; totalCentavos: number }[];
}

export function listClaimedCoupons(
  db: Queryable,
  userId: string,
  filter: SQL | undefined,
): Promise<ClaimedCoupon[]> {
  return db
    .select({ claim: userCoupons, coupon: coupons, brand: brandColumns })
    .from(userCoupons)
    .innerJoin(coupons, eq(coupons.id, userCoupons.couponId))
    .innerJoin(brands, eq(brands.id, coupons.brandId))
    .where(and(eq(userCoupons.userId, userId), filter))
    .orderBy(coupons.validTo, coupons.id)
    .limit(MAX_OPTION_COUNT);
}

export function listAddedVouchers(
  db: Queryable,
  userId: string,
  filter: SQL | undefined,
): Promise<AddedVoucher[]> {
  return db
    .select({ voucher: vouchers, usedCount: userVouchers.usedCount })
    .from(userVouchers)
    .innerJoin(vouchers, eq(vouchers.id, userVouchers.voucherId))
    .where(and(eq(userVouchers.userId, userId), filter))
    .orderBy(vouchers.validTo, vouchers.id)
    .limit(MAX_OPTION_COUNT);
}

export async function findClaimedCoupon(
  db: Queryable,
  userId: string,
  userCouponId: string,
): Promise<ClaimedCoupon | undefined> {
  const [coupon] = await listClaimedCoupons(db, userId, eq(userCoupons.id, userCouponId));
  return coupon;
}

export async function findAddedVoucher(
  db: Queryable,
  userId: string,
  voucherId: string,
): Promise<AddedVoucher | undefined> {
  const [voucher] = await listAddedVouchers(db, userId, eq(vouchers.id, voucherId));
  return voucher;
}

function findCouponIssue(
  { claim, coupon }: ClaimedCoupon,
  { mallId, lines }: DiscountedCart,
  now: Date,
): DiscountResult['issue'] {
  if (claim.status !== 'claimed') return claim.status;
  if (isExpired(coupon, now)) return 'expired';
  if (coupon.validFrom > now) return 'notStarted';
  if (!lines.some(line => line.brand.id === coupon.brandId)) return 'brandNotInCart';
  return coupon.mallId === null || coupon.mallId === mallId ? null : 'otherMall';
}

export function evaluateCoupon(
  claimedCoupon: ClaimedCoupon,
  cart: DiscountedCart,
  now: Date,
): CouponOption {
  const { claim, coupon, brand } = claimedCoupon;
  const issue = findCouponIssue(claimedCoupon, cart, now);
  const brandLines = cart.lines.filter(line => line.brand.id === brand.id);
  const brandSubtotal = sumCentavos(brandLines.map(line => line.totalCentavos));
  return {
    userCouponId: claim.id,
    brand,
    discountPct: coupon.discountPct,
    maxDiscountCentavos: coupon.maxDiscountCentavos,
    validTo: coupon.validTo.toISOString(),
    savingsCentavos: issue ? 0 : calculateCouponDiscount(coupon, brandSubtotal),
    issue,
  };
}

function findVoucherIssue(
  { voucher, usedCount }: AddedVoucher,
  spendCentavos: number,
  now: Date,
): DiscountResult['issue'] {
  if (usedCount >= voucher.perUserLimit) return 'used';
  if (isExpired(voucher, now)) return 'expired';
  return spendCentavos < voucher.minSpend ? 'belowMinSpend' : null;
}

/** `spendCentavos` is the cart's subtotal after its coupon. */
export function evaluateVoucher(
  addedVoucher: AddedVoucher,
  spendCentavos: number,
  now: Date,
): VoucherOption {
  const { voucher } = addedVoucher;
  const issue = findVoucherIssue(addedVoucher, spendCentavos, now);
  return {
    voucherId: voucher.id,
    code: voucher.code,
    title: voucher.title,
    discountCentavos: voucher.discountCentavos,
    minSpend: voucher.minSpend,
    shortfallCentavos: Math.max(0, voucher.minSpend - spendCentavos),
    validTo: voucher.validTo.toISOString(),
    savingsCentavos: issue ? 0 : calculateVoucherDiscount(voucher, spendCentavos),
    issue,
  };
}
