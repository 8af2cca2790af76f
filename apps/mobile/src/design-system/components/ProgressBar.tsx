import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useColors } from '../theme';
import type { TextColor } from '../tokens/colors';
import { radius } from '../tokens/layout';

/** Illustrates a figure that the text beside it states. `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  color = 'accent',
}: {
  fraction: number;
  color?: TextColor;
}): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors().text[color];
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.pill },
}));
