import { expect, it } from 'vitest';
import { formatCountdown } from './countdown';

it.each([
  [900_000, '15:00'],
  [845_900, '14:05'],
  [-1_000, '0:00'],
])('formats %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
