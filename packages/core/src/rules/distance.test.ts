import { expect, it } from 'vitest';
import { calculateRoadDistanceKm, formatDistance } from './distance';

it('measures one degree of latitude as 111.2 km when roadDistanceFactor is 1', () => {
  const mall = { lat: 14, lng: 121, roadDistanceFactor: 1 };

  expect(calculateRoadDistanceKm(mall, { lat: 15, lng: 121 })).toBe(111.2);
});

it('shortens a degree of longitude by the cosine of the latitude', () => {
  const mall = { lat: 60, lng: 121, roadDistanceFactor: 1 };

  expect(calculateRoadDistanceKm(mall, { lat: 60, lng: 122 })).toBe(55.6);
});

it('multiplies by roadDistanceFactor', () => {
  const mall = { lat: 14, lng: 121, roadDistanceFactor: 1.3 };

  expect(calculateRoadDistanceKm(mall, { lat: 14.1, lng: 121 })).toBe(14.5);
});

it.each([
  [5, '5.0 km'],
  [741.6, '742 km'],
])('formats %d as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
