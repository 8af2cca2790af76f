import { AppState } from 'react-native';
import { api } from '../api/api';
import { authApi } from '../api/auth';
import type { NetworkMonitor } from '../services/Services';
import { networkChanged, selectIsOffline } from './connectionSlice';
import type { AppStore } from './createStore';

const PROBE_INTERVAL_MS = 4_000;

/**
 * Refetches what is on screen when the app returns to the foreground or the connection recovers,
 * and probes a server that was unreachable. Returns the function that stops monitoring.
 */
export function monitorConnection(store: AppStore, network: NetworkMonitor): () => void {
  const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;

  let wasOffline = false;
  const unsubscribeFromStore = store.subscribe(() => {
    const isOffline = selectIsOffline(store.getState());
    if (isOffline === wasOffline) return;
    wasOffline = isOffline;
    store.dispatch(isOffline ? onOffline() : onOnline());
  });
  const unsubscribeFromNetwork = network.subscribe(isConnected =>
    store.dispatch(networkChanged(isConnected)),
  );
  const appStateSubscription = AppState.addEventListener('change', state =>
    store.dispatch(state === 'active' ? onFocus() : onFocusLost()),
  );
  const probeTimer = setInterval(() => {
    if (store.getState().connection.isServerReachable) return;
    void store.dispatch(
      authApi.endpoints.listSignInMethods.initiate({}, { subscribe: false, forceRefetch: true }),
    );
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
