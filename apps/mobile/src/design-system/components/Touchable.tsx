import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../tokens/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button, unless `role` says otherwise, that shrinks and dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.85]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressScale]) }],
  }));
  const animatePress = (progress: number): void =>
    pressProgress.set(withTiming(progress, { duration: motion.pressDurationMs }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
