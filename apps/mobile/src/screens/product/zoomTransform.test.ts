import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from './zoomTransform';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

it('keeps the focal point stationary while scaling', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 250 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

it.each([
  [0.2, 1],
  [9, 4],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleTransform(IDENTITY_TRANSFORM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a pan at the edges of a square image', () => {
  expect(clampTransform({ scale: 2, x: 900, y: -900 }, VIEWPORT, 1)).toEqual({
    scale: 2,
    x: 200,
    y: -100,
  });
});

it('centers a landscape image that is shorter than the viewport', () => {
  expect(clampTransform({ scale: 2, x: 0, y: 900 }, VIEWPORT, 2).y).toBe(0);
});
