import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useColors } from '../design-system/theme';
import { sizes, spacing } from '../design-system/tokens/layout';
import { useBottomOffset } from '../design-system/useBottomOffset';

/** How far the status bar overlaps the top of a screen's scroll view. */
export const ScrollTopInsetContext = createContext(0);

export interface ScrollOptions {
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Adds bottom padding for a bar that floats over the content. The tab bar is detected without it. */
  hasFloatingBar?: boolean;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'scrollEventThrottle'
> & {
  contentContainerStyle: ViewStyle;
};

/** Returns the props that every vertical scroll view and list of a screen shares. */
export function useScrollProps({ onRefresh, hasFloatingBar = false }: ScrollOptions): ScrollProps {
  const colors = useColors();
  const bottomOffset = useBottomOffset();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const topInset = use(ScrollTopInsetContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const barHeight = isInTab || hasFloatingBar ? sizes.tabBar + spacing.md : 0;

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    // Android's back button closes the keyboard. iOS has no such control.
    keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    contentContainerStyle: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: bottomOffset + barHeight + spacing.lg,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        progressViewOffset={topInset}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
