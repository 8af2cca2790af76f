import {
  getPathFromState,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { LINK_CONFIGS } from './linkConfigs';
import type { StackParams } from './params';
import type { SessionStage } from './RootStack';

const LINK_PREFIX = 'pasyal://';

interface UserLocation {
  userId: string | undefined;
  url: string | null;
}

interface DeepLinkProps {
  linking: LinkingOptions<StackParams>;
  onStateChange: (state: NavigationState | undefined) => void;
}

/**
 * Returns the NavigationContainer props that open links. After sign-in they open the link that
 * arrived while signed out, or else the screen on which the same user's token expired.
 */
export function useDeepLinks(stage: SessionStage): DeepLinkProps {
  const config = LINK_CONFIGS[stage];
  const isEnabled = config !== undefined;
  const hasTokenExpired = useAppSelector(state => state.session.signOutReason === 'tokenExpired');
  const userId = useAppSelector(state => state.session.user?.id);
  // Undefined until the link that started the app has been used; null when no link is pending.
  const pendingUrlRef = useRef<string | null>(undefined);
  const currentLocationRef = useRef<UserLocation>(undefined);
  const expiryLocationRef = useRef<UserLocation>(undefined);

  useEffect(() => {
    if (hasTokenExpired) expiryLocationRef.current = currentLocationRef.current;
  }, [hasTokenExpired]);

  useEffect(() => {
    if (isEnabled) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      pendingUrlRef.current = url;
    });
    return () => subscription.remove();
  }, [isEnabled]);

  async function takePendingUrl(): Promise<string | null> {
    const pendingUrl = pendingUrlRef.current;
    const expiryLocation = expiryLocationRef.current;
    pendingUrlRef.current = null;
    expiryLocationRef.current = undefined;

    const linkUrl = pendingUrl === undefined ? await Linking.getInitialURL() : pendingUrl;
    const expiryUrl =
      expiryLocation && expiryLocation.userId === userId ? expiryLocation.url : null;
    currentLocationRef.current = { userId, url: linkUrl ?? expiryUrl };
    return currentLocationRef.current.url;
  }

  function storeCurrentUrl(state: NavigationState | undefined): void {
    if (!state || !config) return;
    const url = getPathFromState(state, config).replace(/^\//, LINK_PREFIX);
    currentLocationRef.current = { userId, url };
  }

  return {
    linking: { enabled: isEnabled, prefixes: [LINK_PREFIX], config, getInitialURL: takePendingUrl },
    onStateChange: storeCurrentUrl,
  };
}
