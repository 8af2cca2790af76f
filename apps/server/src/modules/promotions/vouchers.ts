import type { UserCouponStatus } from '@pasyal/core/contracts/enums';
import type { UserVoucher } from '@pasyal/core/contracts/promotions';
import { and, eq, gte, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { userVouchers, vouchers, type VoucherRow } from '../../db/schema/promotions';
import { ApiError } from '../../errors';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { isExpired } from './deals';

const LOOKUPS_PER_USER: RateLimit = {
  name: 'voucherLookupsPerUser',
  maxCount: 20,
  windowSeconds: 900,
};

function getVoucherStatus(voucher: VoucherRow, usedCount: number, now: Date): UserCouponStatus {
  if (usedCount >= voucher.perUserLimit) return 'used';
  return isExpired(voucher, now) ? 'expired' : 'claimed';
}

function serializeVoucher(voucher: VoucherRow, usedCount: number, now: Date): UserVoucher {
  return {
    id: voucher.id,
    code: voucher.code,
    status: getVoucherStatus(voucher, usedCount, now),
    title: voucher.title,
    discountCentavos: voucher.discountCentavos,
    minSpend: voucher.minSpend,
    validTo: voucher.validTo.toISOString(),
    perUserLimit: voucher.perUserLimit,
    usedCount,
    terms: voucher.terms,
    permitNumber: voucher.permitNumber,
  };
}

export async function listUserVouchers(
  db: Queryable,
  { userId, minValidTo, now }: { userId: string; minValidTo: Date; now: Date },
): Promise<UserVoucher[]> {
  const rows = await db
    .select({ voucher: vouchers, usedCount: userVouchers.usedCount })
    .from(userVouchers)
    .innerJoin(vouchers, eq(vouchers.id, userVouchers.voucherId))
    .where(and(eq(userVouchers.userId, userId), gte(vouchers.validTo, minValidTo)))
    .orderBy(vouchers.validTo, vouchers.id);
  return rows.map(({ voucher, usedCount }) => serializeVoucher(voucher, usedCount, now));
}

/** `code` is in the form that `normalizeCode` returns. */
export async function addVoucher(
  { db, clock }: AppContext,
  userId: string,
  code: string,
): Promise<UserVoucher> {
  const now = clock.now();
  await consumeRateLimit(db, LOOKUPS_PER_USER, userId);
  const [row] = await db
    .select({ voucher: vouchers, usedCount: userVouchers.usedCount })
    .from(vouchers)
    .leftJoin(
      userVouchers,
      and(eq(userVouchers.voucherId, vouchers.id), eq(userVouchers.userId, userId)),
    )
    .where(and(eq(vouchers.code, code), isNull(vouchers.archivedAt)));
  if (!row) throw new ApiError('VOUCHER_CODE_UNKNOWN', `no voucher has code ${code}`);

  const voucher = serializeVoucher(row.voucher, row.usedCount ?? 0, now);
  if (voucher.status === 'expired') {
    throw new ApiError('VOUCHER_EXPIRED', `voucher ${code} is past validTo ${voucher.validTo}`);
  }
  if (voucher.status === 'used') {
    throw new ApiError(
      'VOUCHER_ALREADY_USED',
      `usedCount has reached perUserLimit ${voucher.perUserLimit} for voucher ${code}`,
    );
  }
  await db
    .insert(userVouchers)
    .values({ userId, voucherId: voucher.id, addedAt: now })
    .onConflictDoNothing();
  return voucher;
}
