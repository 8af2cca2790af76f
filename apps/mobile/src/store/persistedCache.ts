import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { api } from '../api/api';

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

type CachedQueries = ReturnType<typeof api.reducer>['queries'];
type CacheEntry = NonNullable<CachedQueries[string]>;

const lengthsByEntry = new WeakMap<CacheEntry, number>();

function getJsonLength(entry: CacheEntry): number {
  const length = lengthsByEntry.get(entry) ?? JSON.stringify(entry).length;
  lengthsByEntry.set(entry, length);
  return length;
}

function getPriority({ endpointName = '' }: CacheEntry): number {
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
    // Each typed letter has its own response, and together they would displace visited pages.
    .filter(([, entry]) => entry.endpointName !== 'searchCatalog')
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

const isGlobalRefetch = isAnyOf(api.internalActions.onFocus, api.internalActions.onOnline);

/**
 * RTK Query deletes an entry that no screen shows when it is invalidated, and all such entries on
 * each return to the foreground or reconnection. This keeps a priority entry in the first case and
 * every entry in the second, for offline use. A kept entry is refetched when its screen next mounts.
 */
export const keepOfflineEntries: Middleware<object, { api: { queries: CachedQueries } }> =
  store => next => {
    let isInGlobalRefetch = false;
    return action => {
      if (api.internalActions.removeQueryResult.match(action)) {
        const entry = store.getState().api.queries[action.payload.queryCacheKey];
        return entry && (isInGlobalRefetch || getPriority(entry) > 0) ? action : next(action);
      }
      if (!isGlobalRefetch(action)) return next(action);

      isInGlobalRefetch = true;
      const result = next(action);
      isInGlobalRefetch = false;
      return result;
    };
  };
