import { expect, it } from 'vitest';
import { formatPeriod, formatPromoDate, formatSaleDiscount } from './catalogLabels';
import { getEndOfLocalDate, getInstant } from './manilaTime';

function createPeriod(startDate, endDate) {
  return { startsAt: getInstant(startDate), endsAt: getEndOfLocalDate(endDate) };
}

it.each([
  [3_750_000, 3_000_000, '20% off'],
  [19_900, 16_000, '19% off'],
  [100_000, 99_900, 'Sale'],
])('formats a sale from %i to %i centavos as "%s"', (price, salePrice, expected) => {
  expect(formatSaleDiscount(price, salePrice)).toBe(expected);
});

it.each([
  ['2027-01-15', '2027-01-15', 'Jan 15'],
  ['2027-01-15', '2027-01-17', 'Jan 15 to 17'],
  ['2027-01-30', '2027-02-02', 'Jan 30 to Feb 2'],
  ['2026-12-20', '2027-01-06', 'Dec 20, 2026 to Jan 6, 2027'],
])('formats the period from %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatPeriod(createPeriod(startDate, endDate))).toBe(expected);
});

it.each([
  ['sale', '2027-01-14', 'Jan 15 to 17'],
  ['sale', '2027-01-15', 'Until Jan 17'],
  ['sale', '2027-01-17', 'Ends today'],
  ['sale', '2027-01-18', 'Ended'],
  ['news', '2027-01-16', 'Jan 15'],
] as const)('labels a %s of Jan 15 to 17 on %s as "%s"', (kind, today, expected) => {
  const promo = { kind, ...createPeriod('2027-01-15', '2027-01-17') };

  expect(formatPromoDate(promo, getInstant(today))).toBe(expected);
});
