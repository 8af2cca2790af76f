import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { motion } from '../tokens/motion';

/** Pulses its children, which are SkeletonBlocks arranged like the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (!isMotionReduced)
      opacity.set(withRepeat(withTiming(0.55, { duration: motion.skeletonPulseMs }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = Pick<ViewStyle, 'width' | 'height' | 'flex' | 'borderRadius'> & {
  count?: number;
};

export function SkeletonBlock({ count = 1, ...shape }: SkeletonBlockProps): ReactNode {
  const style = { backgroundColor: useColors().track, borderRadius: radius.card, ...shape };
  return Array.from({ length: count }, (_, index) => <View key={index} style={style} />);
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
