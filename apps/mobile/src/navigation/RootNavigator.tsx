import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { useGetProfileQuery } from '../api/users';
import { useColors } from '../design-system/theme';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import type { RootState } from '../store/createStore';
import { useAppSelector } from '../store/hooks';
import { RootStack, type SessionStage } from './RootStack';
import { useDeepLinks } from './useDeepLinks';

const PROFILE_MAX_AGE_SECONDS = 300;

function selectSessionStage({ session: { user } }: RootState): SessionStage {
  if (!user) return 'signedOut';
  if (user.deletionRequestedAt) return 'deletionPending';
  if (user.role === 'staff') return 'staff';
  return user.preferredMall ? 'shopper' : 'choosingMall';
}

export function RootNavigator(): ReactNode {
  const { background } = useColors();
  const stage = useAppSelector(selectSessionStage);
  const linking = useDeepLinks(stage === 'shopper' || stage === 'staff');
  useGetProfileQuery(
    {},
    { skip: stage === 'signedOut', refetchOnMountOrArgChange: PROFILE_MAX_AGE_SECONDS },
  );
  useLiveUpdates();

  // The key unmounts a stage's screens at once, before they can render without their user or mall.
  return (
    <NavigationContainer
      key={stage}
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <PortalProvider>
        <RootStack stage={stage} />
      </PortalProvider>
    </NavigationContainer>
  );
}
