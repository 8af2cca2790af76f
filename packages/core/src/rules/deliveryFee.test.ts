import { expect, it } from 'vitest';
import { calculateDeliveryFee } from './deliveryFee';

it.each([
  [0, 5_900],
  [3.0, 5_900],
  [3.1, 6_900],
  [5.0, 7_900],
  [8.0, 10_900],
  [12.0, 14_900],
])('charges %d km at %d centavos', (distanceKm, expectedFee) => {
  expect(calculateDeliveryFee(distanceKm)).toBe(expectedFee);
});
