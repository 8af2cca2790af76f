import { QueryStatus } from '@reduxjs/toolkit/query/react';
import type { api } from '../api/api';

/** Android cannot read one AsyncStorage value above about 2 MB, and escaping enlarges the JSON. */
const MAX_CACHE_LENGTH = 800_000;

/** What a shopper needs at a counter without a connection. Browsing never displaces these. */
const PRIORITY_ENDPOINT_NAMES = [
  'getCart',
  'listOrders',
  'getOrder',
  'listMyCoupons',
  'getLoyaltyCard',
  'listRegistrations',
];

/** A search has a response for each typed letter, and an old parking fee or stock count misleads. */
const TRANSIENT_ENDPOINT_NAMES = ['searchCatalog', 'getParkingQuote', 'getInventoryItem'];

export type CachedQueries = ReturnType<typeof api.reducer>['queries'];
type CacheEntry = NonNullable<CachedQueries[string]>;

const lengthsByEntry = new WeakMap<CacheEntry, number>();

function getJsonLength(entry: CacheEntry): number {
  const length = lengthsByEntry.get(entry) ?? JSON.stringify(entry).length;
  lengthsByEntry.set(entry, length);
  return length;
}

export function getPriority({ endpointName = '' }: CacheEntry): number {
  return PRIORITY_ENDPOINT_NAMES.includes(endpointName) ? 1 : 0;
}

function compareEntries(first: CacheEntry, second: CacheEntry): number {
  return (
    getPriority(second) - getPriority(first) ||
    (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0)
  );
}

/** Returns the responses to keep for offline use: by priority, then newest, within MAX_CACHE_LENGTH. */
export function selectPersistedQueries(queries: CachedQueries): CachedQueries {
  const entries = Object.entries(queries)
    .filter((pair): pair is [string, CacheEntry] => pair[1]?.data !== undefined)
    .filter(([, { endpointName = '' }]) => !TRANSIENT_ENDPOINT_NAMES.includes(endpointName))
    .sort(([, first], [, second]) => compareEntries(first, second));

  const persistedQueries: CachedQueries = {};
  let remainingLength = MAX_CACHE_LENGTH;
  for (const [cacheKey, entry] of entries) {
    const length = cacheKey.length + getJsonLength(entry);
    if (length > remainingLength) continue;
    remainingLength -= length;
    // A refetch that is pending or has failed still holds the last good response.
    persistedQueries[cacheKey] = {
      ...entry,
      status: QueryStatus.fulfilled,
      error: undefined,
    } as CacheEntry;
  }
  return persistedQueries;
}
