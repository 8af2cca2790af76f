import { selectPersistedQueries } from './persistedCache';

function createEntry(overrides) {
  return {
    endpointName: 'getProduct',
    status: 'fulfilled',
    data: 'x'.repeat(300_000),
    ...overrides,
  };
}

it('keeps the newest responses that fit the size limit', () => {
  const queries = {
    oldest: createEntry({ fulfilledTimeStamp: 1 }),
    newest: createEntry({ fulfilledTimeStamp: 3 }),
    middle: createEntry({ fulfilledTimeStamp: 2 }),
  };

  expect(Object.keys(selectPersistedQueries(queries))).toEqual(['newest', 'middle']);
});

it('keeps an old order ahead of newer catalog pages', () => {
  const queries = {
    order: createEntry({ endpointName: 'getOrder', fulfilledTimeStamp: 1 }),
    newest: createEntry({ fulfilledTimeStamp: 3 }),
    middle: createEntry({ fulfilledTimeStamp: 2 }),
  };

  expect(Object.keys(selectPersistedQueries(queries))).toEqual(['order', 'newest']);
});

it('keeps the last response of a query whose refetch failed', () => {
  const queries = {
    product: createEntry({ status: 'rejected', error: { code: 'OFFLINE' }, data: 'cached' }),
  };

  expect(selectPersistedQueries(queries).product).toEqual({
    endpointName: 'getProduct',
    status: 'fulfilled',
    data: 'cached',
  });
});

it.each(['searchCatalog', 'getParkingQuote', 'getInventoryItem'])(
  'omits a response of %s',
  endpointName => {
    expect(selectPersistedQueries({ entry: createEntry({ endpointName }) })).toEqual({});
  },
);
