import { expect, it } from 'vitest';
import { formatPesos, formatPrice } from './money';

it.each([
  [0, '₱0.00'],
  [5, '₱0.05'],
  [7_900, '₱79.00'],
  [-5_000, '−₱50.00'],
  [123_456_789, '₱1,234,567.89'],
])('formats %i centavos on a bill as %s', (amountCentavos, expected) => {
  expect(formatPesos(amountCentavos)).toBe(expected);
});

it.each([
  [3_000_000, '₱30,000'],
  [6_750, '₱67.50'],
])('formats %i centavos in the catalog as %s', (amountCentavos, expected) => {
  expect(formatPrice(amountCentavos)).toBe(expected);
});
