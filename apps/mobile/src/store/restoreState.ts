import { persistStore } from 'redux-persist';
import { usersApi } from '../api/users';
import type { TokenStorage } from '../services/Services';
import type { AppStore } from './createStore';
import { signedOut, tokenRestored } from './sessionSlice';

/** Loads the stored state and the token. It needs the network only if the user is not stored. */
export async function restoreState(store: AppStore, tokenStorage: TokenStorage): Promise<void> {
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  // Android's Keystore can lose the key that encrypts the token. The user then signs in again.
  const token = await tokenStorage.getToken().catch(() => null);
  if (!token) {
    store.dispatch(signedOut('requested'));
    return;
  }
  store.dispatch(tokenRestored(token));
  if (!store.getState().session.user) {
    await store.dispatch(
      usersApi.endpoints.getProfile.initiate({}, { subscribe: false, forceRefetch: true }),
    );
  }
}
