import { useState, type ReactNode, type Ref } from 'react';
import { View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselProps,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

const PAN_THRESHOLD = 10;
/** The fraction of its width by which a slide at rest may be displaced. */
const REST_TOLERANCE = 0.02;

type PageCarouselProps<Item> = CarouselProps<Item> & {
  /** Gives the carousel its height. */
  style: StyleProp<ViewStyle>;
  ref?: Ref<CarouselRef>;
};

/** Accepts only one-finger horizontal drags, which leaves scrolls and pinches to other views. */
function configurePan(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .maxPointers(1);
}

/** A press on a slide that is not at rest is part of a swipe, and must not open the slide. */
export function isSlideAtRest(relativeProgress: SharedValue<number>): boolean {
  return Math.abs(relativeProgress.get()) < REST_TOLERANCE;
}

/** A horizontal carousel whose slides each fill its measured size. */
export function PageCarousel<Item>({
  style,
  ...carouselProps
}: PageCarouselProps<Item>): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      style={style}
      onLayout={({ nativeEvent }) => {
        // A hidden screen measures 0, and the carousel keeps its slide meanwhile.
        if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
      }}
    >
      {layout && (
        <Carousel
          {...carouselProps}
          itemSize={layout.width}
          onConfigurePanGesture={configurePan}
          style={{ width: layout.width, height: layout.height }}
        />
      )}
    </View>
  );
}
