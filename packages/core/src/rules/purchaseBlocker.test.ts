import { expect, it } from 'vitest';
import { getPurchaseBlocker } from './purchaseBlocker';

const AVAILABLE_PRODUCT = {
  mallId: 'bay-city',
  fullService: true,
  storeState: 'open',
  stock: 1,
} as const;

it.each([
  [{}, undefined],
  [{ stock: 0 }, 'soldOut'],
  [{ fullService: false }, 'dealsOnly'],
  [{ storeState: 'closed' }, 'closed'],
  [{ storeState: 'paused' }, 'paused'],
  [{ mallId: 'makati' }, 'otherMall'],
  [{ mallId: 'makati', storeState: 'closed' }, 'closed'],
  [{ mallId: 'clark', fullService: false }, 'dealsOnly'],
] as const)('for a product with %o returns %s', (overrides, expected) => {
  expect(getPurchaseBlocker({ ...AVAILABLE_PRODUCT, ...overrides }, 'bay-city')).toBe(expected);
});
