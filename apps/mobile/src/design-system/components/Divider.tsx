import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { createThemedStyles, useColors } from '../theme';
import { spacing } from '../tokens/layout';
import { CARD_PADDING } from './Card';
import { Column } from './Stack';

const NOTCH_SIZE = 20;

export function Divider(): ReactNode {
  return <View style={useStyles().line} />;
}

/** Drawn in SVG, because iOS does not dash a border on one side only. */
export function DashedDivider(): ReactNode {
  return (
    <Svg width="100%" height={2}>
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={useColors().borderStrong}
        strokeDasharray="3 3"
      />
    </Svg>
  );
}

/** The tear line of a ticket. As a direct child of Card, it cuts a notch into each edge. */
export function NotchedDivider(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notchedLine}>
      <View style={styles.notch} />
      <Column fill>
        <DashedDivider />
      </Column>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: { height: 1, backgroundColor: colors.border },
  notchedLine: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginHorizontal: -CARD_PADDING - NOTCH_SIZE / 2,
    marginVertical: -spacing.sm,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: NOTCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
