import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database';
import {
  coupons,
  userCoupons,
  userVouchers,
  vouchers,
  type CouponRow,
  type UserCouponRow,
  type VoucherRow,
} from '../../src/db/schema/promotions';
import { getNextSequenceNumber, insertRow } from '../insertRow';
import { getTestContext } from '../testServer';
import { createBrand } from './catalog';

const VALID_FROM = new Date('2027-01-01T00:00:00+08:00');
const VALID_TO = new Date('2027-01-31T23:59:59.999+08:00');

/** Creates a 20% coupon (up to ₱1,000) for every mall, with a new brand unless `brandId` is given. */
export async function createCoupon({
  brandName,
  ...overrides
}: Partial<CouponRow> & { brandName?: string } = {}) {
  const brandId = overrides.brandId ?? (await createBrand(brandName ? { name: brandName } : {})).id;
  return insertRow(coupons, {
    category: 'dining',
    subject: 'your meal',
    discountPct: 20,
    maxDiscountCentavos: 100_000,
    validFrom: VALID_FROM,
    validTo: VALID_TO,
    totalQty: 100,
    ...overrides,
    brandId,
  });
}

/** Creates a claim without changing the coupon's `claimedQty`. */
export function createUserCoupon(
  values: { userId: string; couponId: string } & Partial<UserCouponRow>,
) {
  return insertRow(userCoupons, {
    code: `CP${String(getNextSequenceNumber()).padStart(6, '0')}`,
    claimedAt: getTestContext().clock.now(),
    ...values,
  });
}

/** Creates a single-use ₱50 voucher without a minimum spend. */
export function createVoucher(overrides: Partial<VoucherRow> = {}) {
  return insertRow(vouchers, {
    code: `VOUCHER${getNextSequenceNumber()}`,
    title: 'Welcome voucher',
    discountCentavos: 5_000,
    validTo: VALID_TO,
    ...overrides,
  });
}

export function createUserVoucher(values: {
  userId: string;
  voucherId: string;
  usedCount?: number;
}) {
  return insertRow(userVouchers, { addedAt: getTestContext().clock.now(), ...values });
}

export async function updateCoupon(couponId: string, changes: Partial<CouponRow>) {
  await getTestContext().db.update(coupons).set(changes).where(eq(coupons.id, couponId));
}

export async function getCoupon(couponId: string) {
  return getOnlyRow(
    await getTestContext().db.select().from(coupons).where(eq(coupons.id, couponId)),
  );
}

export async function listCouponClaims(couponId: string) {
  return getTestContext().db.select().from(userCoupons).where(eq(userCoupons.couponId, couponId));
}
