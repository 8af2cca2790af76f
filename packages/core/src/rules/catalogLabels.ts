import type { PromoKind } from '../contracts/enums';
import { formatInManila, getLocalDate, type Instant } from './manilaTime';

export const PROMO_KIND_LABELS: Record<PromoKind, string> = {
  banner: 'Promo',
  sale: 'Sale event',
  news: 'News',
};

interface Period {
  startsAt: Instant;
  endsAt: Instant;
}

/** Returns, for example, "20% off". It rounds down, so it never overstates the discount. */
export function formatSaleDiscount(priceCentavos: number, salePriceCentavos: number): string {
  const discountPct = Math.floor(((priceCentavos - salePriceCentavos) * 100) / priceCentavos);
  return discountPct > 0 ? `${discountPct}% off` : 'Sale';
}

/** Returns "Jan 15", "Jan 15 to 17" or "Jan 30 to Feb 2", with years if the period spans two. */
export function formatPeriod({ startsAt, endsAt }: Period): string {
  const hasEqualEnds = (pattern: string): boolean =>
    formatInManila(startsAt, pattern) === formatInManila(endsAt, pattern);
  const startPattern = hasEqualEnds('yyyy') ? 'MMM d' : 'MMM d, yyyy';
  const endPattern = hasEqualEnds('yyyy-MM') ? 'd' : startPattern;
  const start = formatInManila(startsAt, startPattern);
  return hasEqualEnds('yyyy-MM-dd') ? start : `${start} to ${formatInManila(endsAt, endPattern)}`;
}

export function hasPeriodEnded({ endsAt }: Period, now: Instant): boolean {
  return new Date(endsAt) < new Date(now);
}

/** Returns the date of a news item, the period of an announced promo, or the end of a current one. */
export function formatPromoDate(promo: Period & { kind: PromoKind }, now: Instant): string {
  if (promo.kind === 'news') return formatInManila(promo.startsAt, 'MMM d');
  if (hasPeriodEnded(promo, now)) return 'Ended';
  if (new Date(promo.startsAt) > new Date(now)) return formatPeriod(promo);
  if (getLocalDate(promo.endsAt) === getLocalDate(now)) return 'Ends today';
  return `Until ${formatInManila(promo.endsAt, 'MMM d')}`;
}
