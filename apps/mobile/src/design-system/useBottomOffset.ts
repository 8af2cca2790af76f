import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens/layout';

/** Returns the distance from the bottom edge of the screen to the lowest control. */
export function useBottomOffset(): number {
  // The iOS inset includes a margin above the home indicator. Android's ends at the navigation bar.
  const margin = Platform.OS === 'android' ? spacing.sm : 0;
  return Math.max(useSafeAreaInsets().bottom + margin, spacing.md);
}
