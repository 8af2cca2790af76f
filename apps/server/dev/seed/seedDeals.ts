import { DEAL_CATEGORIES, type DealCategory } from '@pasyal/core/contracts/enums';
import { addLocalDays, getEndOfLocalDate, getLocalDate } from '@pasyal/core/rules/manilaTime';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database';
import { brands } from '../../src/db/schema/catalog';
import {
  loyaltyCards,
  loyaltyEntries,
  loyaltyLinks,
  memberOffers,
} from '../../src/db/schema/loyalty';
import { coupons, userCoupons, userVouchers, vouchers } from '../../src/db/schema/promotions';
import { LINKED_CARD, REGISTERED_CARD, UNREGISTERED_CARD } from '../testCodes';
import { createCutoutArtwork, saveArtwork } from './artwork';
import {
  DEMO_COUPONS,
  DEMO_LEDGER,
  DEMO_MEMBER_OFFERS,
  DEMO_VOUCHERS,
  type DemoCoupon,
} from './demoDeals';
import type { SeedContext } from './SeedContext';

const COUPON_TERMS =
  'Applies to this brand’s items, not to the delivery fee. One coupon per order. Not convertible to cash.';
const VOUCHER_TERMS =
  'The minimum spend is counted after any coupon, without the delivery fee. One voucher per order.';
const PERMIT_NUMBER = 'DEMO-204817';

function getValidTo(now: Date, validDayCount: number): Date {
  return getEndOfLocalDate(addLocalDays(getLocalDate(now), validDayCount));
}

async function getBrandId({ tx }: SeedContext, brandName: string): Promise<string> {
  return getOnlyRow(await tx.select().from(brands).where(eq(brands.name, brandName))).id;
}

async function seedCoupon(
  context: SeedContext,
  category: DealCategory,
  demoCoupon: DemoCoupon,
): Promise<void> {
  const { tx, now, mediaStorage, mainMall, shopper } = context;
  const [brandName, discountPct, subject, maxDiscountCentavos, emoji, validDayCount, options = {}] =
    demoCoupon;
  const [remainingQty, totalQty] = options.quantities ?? [38, 200];
  const rows = await tx
    .insert(coupons)
    .values({
      brandId: await getBrandId(context, brandName),
      mallId: options.isMainMallOnly ? mainMall.id : null,
      category,
      subject,
      imageUrl: await saveArtwork(mediaStorage, createCutoutArtwork(emoji)),
      discountPct,
      maxDiscountCentavos,
      validFrom: subDays(now, 30),
      validTo: getValidTo(now, validDayCount),
      totalQty,
      claimedQty: totalQty - remainingQty,
      terms: COUPON_TERMS,
      permitNumber: PERMIT_NUMBER,
    })
    .returning();
  if (!options.claimCode) return;

  await tx.insert(userCoupons).values({
    couponId: getOnlyRow(rows).id,
    userId: shopper.id,
    code: options.claimCode,
    claimedAt: subDays(now, 20),
    ...(options.isUsed && { status: 'used', usedAt: subDays(now, 4) }),
  });
}

async function seedVouchers({ tx, now, shopper }: SeedContext): Promise<void> {
  for (const [code, title, discountCentavos, minSpend, validDayCount, usedCount] of DEMO_VOUCHERS) {
    const rows = await tx
      .insert(vouchers)
      .values({
        code,
        title,
        discountCentavos,
        minSpend,
        validTo: getValidTo(now, validDayCount),
        terms: VOUCHER_TERMS,
        permitNumber: PERMIT_NUMBER,
      })
      .returning();
    if (usedCount === undefined) continue;
    await tx.insert(userVouchers).values({
      userId: shopper.id,
      voucherId: getOnlyRow(rows).id,
      addedAt: subDays(now, 20),
      usedCount,
    });
  }
}

async function seedLoyalty(context: SeedContext): Promise<void> {
  const { tx, now, shopper } = context;
  await tx.insert(loyaltyCards).values([
    { cardNumber: UNREGISTERED_CARD.code },
    {
      cardNumber: REGISTERED_CARD.code,
      holderName: 'Test Cardholder',
      holderPhone: '+639175550167',
    },
  ]);
  const { id: cardId } = getOnlyRow(
    await tx
      .insert(loyaltyCards)
      .values({
        cardNumber: LINKED_CARD.code,
        holderName: shopper.name,
        holderPhone: shopper.authId,
      })
      .returning(),
  );
  await tx.insert(loyaltyLinks).values({ userId: shopper.id, cardId, updatedAt: now });
  await tx.insert(loyaltyEntries).values(
    DEMO_LEDGER.map(([description, points, ageHours]) => ({
      cardId,
      description,
      points,
      createdAt: subHours(now, ageHours),
    })),
  );
  for (const [brandName, title, terms, validDayCount] of DEMO_MEMBER_OFFERS) {
    const brandId = await getBrandId(context, brandName);
    await tx
      .insert(memberOffers)
      .values({ brandId, title, terms, validTo: getValidTo(now, validDayCount) });
  }
}

export async function seedDeals(context: SeedContext): Promise<void> {
  for (const category of DEAL_CATEGORIES) {
    for (const demoCoupon of DEMO_COUPONS[category])
      await seedCoupon(context, category, demoCoupon);
  }
  await seedVouchers(context);
  await seedLoyalty(context);
}
