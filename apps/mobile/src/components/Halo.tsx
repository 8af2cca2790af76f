import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../design-system/tokens/colors';
import { radius } from '../design-system/tokens/layout';

/** Two translucent circles behind artwork, in a parent that centers its children. */
export function Halo({ innerSize }: { innerSize: number }): ReactNode {
  return [innerSize * 1.6, innerSize].map(size => (
    <View key={size} style={[styles.circle, { width: size, height: size }]} />
  ));
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: palette.white,
    opacity: 0.08,
  },
});
