import { expect, it } from 'vitest';
import { supportsWhiteText } from './colorContrast';

it.each([
  ['#1E3A8A', true],
  ['#767676', true],
  ['#777777', false],
  ['#FF0000', false],
  ['#0000FF', true],
])('supportsWhiteText(%s) is %s', (hexColor, expected) => {
  expect(supportsWhiteText(hexColor)).toBe(expected);
});
