import { isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { api } from '../api/api';
import { getPriority, type CachedQueries } from './persistedCache';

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
