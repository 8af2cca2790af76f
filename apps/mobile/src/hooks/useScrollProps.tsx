import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../design-system/theme';
import { sizes, spacing } from '../design-system/tokens/layout';

export interface ScrollOptions {
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Leaves room for a bar that floats over the content. The tab bar is detected without it. */
  hasFloatingBar?: boolean;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardShouldPersistTaps' | 'scrollEventThrottle'
> & {
  contentContainerStyle: ViewStyle;
};

/** Returns the props that every vertical scroll view and list of a screen shares. */
export function useScrollProps({ onRefresh, hasFloatingBar = false }: ScrollOptions): ScrollProps {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const barHeight = isInTab || hasFloatingBar ? sizes.tabBar + spacing.md : 0;

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    contentContainerStyle: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: insets.bottom + barHeight + spacing.lg,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
