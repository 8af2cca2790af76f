import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../theme';
import { palette, type TextColor } from '../tokens/colors';
import { radius, shadows, sizes, spacing } from '../tokens/layout';
import { motion } from '../tokens/motion';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** What screen readers announce. */
  label: string;
  color?: TextColor;
  isFilled?: boolean;
  badgeCount?: number;
}

function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(1.25, { duration: motion.pressDurationMs }),
        withSpring(1, motion.spring),
      ),
    );
  }, [count, scale]);

  return (
    <Animated.View style={[styles.badge, scaleStyle]}>
      <Text variant="badge" color="white" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </Animated.View>
  );
}

export function IconButton({
  icon,
  label,
  color,
  isFilled,
  badgeCount = 0,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon icon={icon} color={props.disabled ? 'tertiary' : color} isFilled={isFilled} />
      {badgeCount > 0 && <CountBadge count={badgeCount} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.tapTarget,
    height: sizes.tapTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.red,
  },
}));
