import type { CarouselPanGesture } from 'react-native-reanimated-carousel';

/** Limits a carousel to one-finger horizontal drags, which leaves scrolls and pinches to other views. */
export function configureHorizontalPan(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]).maxPointers(1);
}
