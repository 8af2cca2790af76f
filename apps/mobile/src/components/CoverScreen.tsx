import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { createThemedStyles } from '../design-system/theme';
import { sizes, spacing } from '../design-system/tokens/layout';
import { ScrollTopInsetContext } from '../hooks/useScrollProps';
import { BackButton } from './Header';
import { Screen, useCoverInset } from './Screen';

const FADE_DURATION_MS = 160;
/** Below the status bar. */
export const TOP_BAR_HEIGHT = sizes.tapTarget + 2 * spacing.sm;

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

interface CoverScreenProps {
  /** Shown in the top bar after the cover scrolls away. Undefined while there is no content. */
  title: string | undefined;
  actions?: ReactNode;
  /** The brightness of the cover under the status bar. */
  brightness?: 'dark' | 'light' | 'themed';
  /** The scroll offset at which the top bar turns opaque. The default suits CoverHeader. */
  collapseOffset?: number;
  /** Controls that join the top bar once their copy at `contentOffset` has scrolled under it. */
  toolbar?: { controls: ReactNode; contentOffset: number };
  /** Pass `onScroll` to the screen's scroll view or list. */
  children: (onScroll: ScrollHandler) => ReactNode;
}

/** A Screen that starts with a cover image. Its top bar floats over the cover and never scrolls. */
export function CoverScreen({
  title,
  actions,
  brightness = 'dark',
  collapseOffset = 56,
  toolbar,
  children,
}: CoverScreenProps): ReactNode {
  const styles = useStyles();
  const coverInset = useCoverInset();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isToolbarPinned, setIsToolbarPinned] = useState(false);
  const pinOffset = (toolbar?.contentOffset ?? Infinity) - coverInset - TOP_BAR_HEIGHT;
  const opacity = useDerivedValue(() =>
    withTiming(isCollapsed ? 1 : 0, { duration: FADE_DURATION_MS }),
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const handleScroll = useCallback<ScrollHandler>(
    ({ nativeEvent: { contentOffset } }) => {
      setIsCollapsed(contentOffset.y > collapseOffset);
      setIsToolbarPinned(contentOffset.y > pinOffset);
    },
    [collapseOffset, pinOffset],
  );

  // The bar precedes the content so that screen readers reach the back button first.
  return (
    <Screen cover={isCollapsed || title === undefined ? 'themed' : brightness}>
      <View style={styles.fill}>
        <Column
          gap="sm"
          style={[
            styles.bar,
            { paddingTop: coverInset + spacing.sm },
            !isCollapsed && styles.transparentBar,
          ]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.barBackground, fadeStyle]} />
          <Row gap="md" style={styles.transparentBar}>
            <BackButton />
            <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
              {isCollapsed && (
                <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                  {title}
                </Text>
              )}
            </Animated.View>
            <Row>{actions}</Row>
          </Row>
          {isToolbarPinned && toolbar?.controls}
        </Column>
        <ScrollTopInsetContext value={coverInset}>{children(handleScroll)}</ScrollTopInsetContext>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  transparentBar: { pointerEvents: 'box-none' },
  barBackground: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  title: { flex: 1, pointerEvents: 'none' },
}));
