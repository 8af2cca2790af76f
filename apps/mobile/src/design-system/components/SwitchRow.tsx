import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme';
import { palette } from '../tokens/colors';
import { radius, shadows } from '../tokens/layout';
import { motion } from '../tokens/motion';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for a full-size tap target and one screen reader stop. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: motion.pressDurationMs }) },
    ],
  }));
  const indicator = (
    <View style={[styles.track, isOn && styles.on, props.disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 6,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  on: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: palette.white,
    boxShadow: shadows.card,
  },
  onThumb: { backgroundColor: colors.text.onAccent },
}));
