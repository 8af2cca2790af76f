import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { createTransform, persistReducer, type PersistConfig } from 'redux-persist';
import { api } from '../api/api';
import type { KeyValueStorage, Services } from '../services/Services';
import { cartSlice } from './cartSlice';
import { connectionSlice } from './connectionSlice';
import { dealsSlice } from './dealsSlice';
import { favoritesSlice } from './favoritesSlice';
import { keepOfflineEntries } from './keepOfflineEntries';
import { selectPersistedQueries } from './persistedCache';
import { searchSlice } from './searchSlice';
import { createSessionListener } from './sessionListener';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

/** The format of the stored slices. A change needs a new version and a `migrate` function. */
const STATE_VERSION = 1;
/** The format of the cached responses. Increase it when a response changes: the old cache is dropped. */
const CACHE_VERSION = 2;
const CACHE_WRITE_INTERVAL_MS = 500;

function persistSlice<State>(
  storage: KeyValueStorage,
  slice: { reducerPath: string; reducer: Reducer<State> },
  options: Partial<PersistConfig<State>> = {},
): Reducer<State> {
  // A read timeout would start the slice empty and then overwrite what is stored.
  const config = {
    key: slice.reducerPath,
    version: STATE_VERSION,
    storage,
    timeout: 0,
    ...options,
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from it.
export function createStore(services: Services) {
  const storage = services.keyValueStorage;
  const reducer = combineReducers({
    session: persistSlice(storage, sessionSlice, { whitelist: ['user'] }),
    connection: persistSlice(storage, connectionSlice, {
      whitelist: ['clockOffsetMs', 'lastResponseTime'],
    }),
    settings: persistSlice(storage, settingsSlice),
    cart: persistSlice(storage, cartSlice, { whitelist: ['unconfirmedOrder'] }),
    search: persistSlice(storage, searchSlice),
    deals: persistSlice(storage, dealsSlice),
    favorites: favoritesSlice.reducer,
    api: persistSlice(storage, api, {
      version: CACHE_VERSION,
      whitelist: ['queries'],
      throttle: CACHE_WRITE_INTERVAL_MS,
      transforms: [createTransform(selectPersistedQueries, null, { whitelist: ['queries'] })],
      migrate: state =>
        Promise.resolve(state?._persist.version === CACHE_VERSION ? state : undefined),
    }),
  });

  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      // Both development checks walk the whole response cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createSessionListener(services.tokenStorage), keepOfflineEntries)
        .concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
