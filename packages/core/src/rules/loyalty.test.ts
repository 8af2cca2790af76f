import { expect, it } from 'vitest';
import { appendCheckDigit, calculatePoints, hasValidCheckDigit } from './loyalty';

it.each([
  [0, 0],
  [19_999, 0],
  [20_000, 1],
  [59_999, 2],
  [3_000_000, 150],
])('calculatePoints(%i) returns %i', (amountCentavos, expected) => {
  expect(calculatePoints(amountCentavos)).toBe(expected);
});

it.each([
  ['7992739871', '79927398713'],
  ['510510510510510', '5105105105105100'],
])('appendCheckDigit(%s) returns %s', (digits, expected) => {
  expect(appendCheckDigit(digits)).toBe(expected);
});

it.each([
  ['a correct number', '4539578763621486', true],
  ['one wrong digit', '4539578763621487', false],
  ['two transposed digits', '5439578763621486', false],
])('hasValidCheckDigit classifies %s', (_description, cardNumber, expected) => {
  expect(hasValidCheckDigit(cardNumber)).toBe(expected);
});
