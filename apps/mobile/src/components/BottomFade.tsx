import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../design-system/theme';
import { sizes } from '../design-system/tokens/layout';
import { useBottomOffset } from '../design-system/useBottomOffset';
import { Scrim } from './Scrim';

/** Fades out the content that scrolls between a floating bar and the home indicator. */
export function BottomFade(): ReactNode {
  const { background } = useColors();
  const height = useBottomOffset() + sizes.tabBar;

  return (
    <View style={[styles.fade, { height }]}>
      <Scrim height={height} color={background} opacity={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    transform: [{ scaleY: -1 }],
    pointerEvents: 'none',
  },
});
