import { Component, use, type ReactNode } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '../api/api';
import { EmptyState } from '../design-system/components/EmptyState';
import { ColorSchemeContext } from '../design-system/theme';
import { useAppDispatch, useIsOffline } from '../store/hooks';

function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();

  function restartApp(): void {
    // A cached response can be the cause. Offline, the cache is the only copy of the shopper's codes.
    if (!isOffline) dispatch(api.util.resetApiState());
    onRestart();
  }

  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar barStyle={use(ColorSchemeContext) === 'dark' ? 'light-content' : 'dark-content'} />
      <EmptyState
        illustration="barrier"
        tint="amber"
        title="Something went wrong"
        message="Your cart and your orders are safe."
        action={{ label: 'Start again', onPress: restartApp }}
      />
    </ScrollView>
  );
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces a tree that threw while rendering. React itself reports the error. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
