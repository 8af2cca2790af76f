import { useIsFocused } from '@react-navigation/native';
import { use, useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../design-system/components/Gradient';
import { ColorSchemeContext, createThemedStyles, useColors } from '../design-system/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsOffline } from '../store/hooks';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  /** Lets artwork of this brightness extend under the status bar. See `useCoverInset`. */
  cover?: 'dark' | 'light' | 'themed';
  children: ReactNode;
}

/** Returns how much of a `cover` the status bar overlaps: nothing below the Offline banner. */
export function useCoverInset(): number {
  const insets = useSafeAreaInsets();
  return useIsOffline() ? 0 : insets.top;
}

/** The root of every screen: background, status bar, Offline banner and keyboard avoidance. */
export function Screen({ cover, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isUnderStatusBar = cover !== undefined && !isOffline;
  const brightness = isUnderStatusBar && cover !== 'themed' ? cover : use(ColorSchemeContext);
  // The keyboard covers the home indicator, so the content needs no bottom inset above it.
  const isAboveKeyboard = useIsKeyboardVisible() && isFocused;
  const contentInsets = useMemo(
    () => (isAboveKeyboard ? { ...insets, bottom: 0 } : insets),
    [insets, isAboveKeyboard],
  );
  const padding = {
    paddingTop: isUnderStatusBar ? 0 : insets.top,
    // Android ignores the portrait lock on large screens, where a cutout can be at either side.
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Gradient colors={colors.backgroundGradient} />
      {isFocused && (
        <StatusBar barStyle={brightness === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      <View style={[styles.content, padding]}>
        {isOffline && <OfflineBanner />}
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
