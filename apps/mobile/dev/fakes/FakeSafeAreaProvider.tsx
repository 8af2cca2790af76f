import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** The insets of a phone with a camera cutout and a home indicator. */
const INSETS = { top: 47, bottom: 30, left: 0, right: 0 };

export function FakeSafeAreaProvider({ children }: { children: ReactNode }): ReactNode {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}
