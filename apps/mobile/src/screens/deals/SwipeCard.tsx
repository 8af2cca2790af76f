import { useEffect, useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../design-system/components/Text';
import { palette } from '../../design-system/tokens/colors';
import { radius, spacing } from '../../design-system/tokens/layout';
import { motion } from '../../design-system/tokens/motion';

/** How far each card shows above the one in front of it, in points. */
export const STACK_OFFSET = 8;

const SWIPE_THRESHOLD = 110;
/** A release counts as the position that its velocity reaches in this time. */
const PROJECTION_SECONDS = 0.12;
const OPAQUE_STAMP_DISTANCE = 60;
const EXIT_DISTANCE = 560;
const EXIT_DURATION_MS = 260;
const DIRECTIONS = { claim: 1, skip: -1 };

export type SwipeAction = keyof typeof DIRECTIONS;

export interface SwipeCardHandle {
  startSwipe: (action: SwipeAction) => void;
}

interface SwipeCardProps {
  /** 0 for the top card, which is the only one that responds. */
  index: number;
  isClaimable: boolean;
  /** The action that the card returns from when it mounts. */
  revertedAction?: SwipeAction;
  /** Called when the card has left the screen. */
  onSwiped: (action: SwipeAction) => void;
  ref?: Ref<SwipeCardHandle>;
  children: ReactNode;
}

function Stamp({
  action,
  offsetX,
}: {
  action: SwipeAction;
  offsetX: SharedValue<number>;
}): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp((offsetX.get() * DIRECTIONS[action]) / OPAQUE_STAMP_DISTANCE, 0, 1),
  }));
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[action], opacityStyle]}>
      <Text variant="title" color={action === 'claim' ? 'gold' : 'white'} style={styles.stampText}>
        {action.toUpperCase()}
      </Text>
    </Animated.View>
  );
}

/** One card of the stack. It follows the finger on the UI thread, then exits or springs back. */
export function SwipeCard({
  index,
  isClaimable,
  revertedAction,
  onSwiped,
  ref,
  children,
}: SwipeCardProps): ReactNode {
  const isTop = index === 0;
  const offsetX = useSharedValue(revertedAction ? DIRECTIONS[revertedAction] * EXIT_DISTANCE : 0);
  const isExiting = useSharedValue(false);
  const depth = useDerivedValue(() => withSpring(index, motion.spring));
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: -depth.get() * STACK_OFFSET },
      { scaleX: 1 - depth.get() * 0.06 },
      { rotate: `${offsetX.get() / 22}deg` },
    ],
  }));

  function startSwipe(action: SwipeAction): void {
    'worklet';
    if (isExiting.get()) return;
    isExiting.set(true);
    offsetX.set(
      withTiming(DIRECTIONS[action] * EXIT_DISTANCE, { duration: EXIT_DURATION_MS }, () => {
        scheduleOnRN(onSwiped, action);
      }),
    );
  }

  useImperativeHandle(ref, () => ({ startSwipe }));
  useEffect(() => offsetX.set(withSpring(0, motion.spring)), [offsetX]);

  const panGesture = Gesture.Pan()
    .withTestId(`swipe-card-${index}`)
    .enabled(isTop)
    .activeOffsetX([-10, 10])
    .failOffsetY([-24, 24])
    .onUpdate(({ translationX }) => {
      if (!isExiting.get()) offsetX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isExiting.get()) return;
      const projectedX = isCompleted ? translationX + velocityX * PROJECTION_SECONDS : 0;
      if (projectedX > SWIPE_THRESHOLD && translationX > 0 && isClaimable) startSwipe('claim');
      else if (projectedX < -SWIPE_THRESHOLD && translationX < 0) startSwipe('skip');
      else offsetX.set(withSpring(0, motion.spring));
    });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        aria-hidden={!isTop}
        style={[isTop ? styles.topCard : styles.lowerCard, transformStyle]}
      >
        {children}
        {isClaimable && <Stamp action="claim" offsetX={offsetX} />}
        <Stamp action="skip" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  topCard: { flexGrow: 1 },
  lowerCard: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  stamp: {
    position: 'absolute',
    top: '38%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 3,
    backgroundColor: palette.scrim,
    pointerEvents: 'none',
  },
  // Each stamp is on the side that stays on screen during its swipe.
  claim: { left: spacing.xl, borderColor: palette.gold, transform: [{ rotate: '-12deg' }] },
  skip: { right: spacing.xl, borderColor: palette.white, transform: [{ rotate: '12deg' }] },
  stampText: { letterSpacing: 2 },
});
