import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useGetProfileQuery } from '../api/users';
import { CrashBoundary } from '../components/CrashBoundary';
import { SheetProvider } from '../design-system/components/SheetProvider';
import { useColors } from '../design-system/theme';
import { useAnnouncement } from '../design-system/useAnnouncement';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import type { RootState } from '../store/createStore';
import { useAppSelector, useIsOffline } from '../store/hooks';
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
  const deepLinkProps = useDeepLinks(stage);
  useGetProfileQuery(
    {},
    { skip: stage === 'signedOut', refetchOnMountOrArgChange: PROFILE_MAX_AGE_SECONDS },
  );
  useLiveUpdates();
  useAnnouncement(useIsOffline() ? 'You’re offline' : undefined);

  // The key unmounts a stage's screens at once, before they can render without their user or mall.
  // useDeepLinks is outside the boundary, so that a restart does not reopen the link that crashed.
  return (
    <CrashBoundary>
      <NavigationContainer
        key={stage}
        {...deepLinkProps}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      >
        <SheetProvider>
          <RootStack stage={stage} />
        </SheetProvider>
      </NavigationContainer>
    </CrashBoundary>
  );
}
