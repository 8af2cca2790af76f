import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette } from '../tokens/colors';
import { radius, spacing } from '../tokens/layout';
import { Gradient } from './Gradient';

const GLOW = { color: palette.skyGlow, x: 0.9, y: 0.5 };

/** A royal blue card for white and gold content, the same in both themes. */
export function BrandPanel({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View style={[styles.panel, style]} {...props}>
      <Gradient colors={palette.brandGradient} glow={GLOW} borderRadius={radius.banner} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.banner,
    backgroundColor: palette.royalBlue,
  },
});
