import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import { api } from '../api/api';
import type { TokenStorage } from '../services/Services';
import { signedIn, signedOut } from './sessionSlice';

/** Keeps the keychain and the response cache in sync with the session. */
export function createSessionListener(tokenStorage: TokenStorage): Middleware {
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: signedIn,
    effect: ({ payload }) => tokenStorage.setToken(payload.token),
  });
  listener.startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await tokenStorage.deleteToken();
    },
  });
  return listener.middleware;
}
