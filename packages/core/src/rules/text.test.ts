import { expect, it } from 'vitest';
import { formatCode, formatCount, getInitials, normalizeCode } from './text';

it.each([
  [0, '0 stores'],
  [1, '1 store'],
  [1204, '1,204 stores'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count, 'store')).toBe(expected);
});

it.each([
  ['Kusina Luntian Express', 'KL'],
  ['hurno', 'H'],
  ['Kape & Tinapay', 'KT'],
])('returns the initials of %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([' hello 50 ', 'Hello-50', 'HELLO50'])('normalizes the code %j', code => {
  expect(normalizeCode(code)).toBe('HELLO50');
});

it('groups a code without a trailing separator', () => {
  expect(formatCode('M4TQ8K2D', 4)).toBe('M4TQ 8K2D');
});
