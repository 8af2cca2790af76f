import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  View,
  type GestureResponderEvent,
  type LayoutRectangle,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselProps,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

const PAN_THRESHOLD = 10;

type PageCarouselProps<Item> = Pick<
  CarouselProps<Item>,
  | 'data'
  | 'keyExtractor'
  | 'defaultIndex'
  | 'loop'
  | 'scrollEnabled'
  | 'autoplay'
  | 'autoplayInterval'
  | 'progress'
  | 'onSnapToItem'
> & {
  /** `onPress` calls `onItemPress`, unless the press is the end of a swipe. */
  renderItem: (slide: {
    item: Item;
    index: number;
    onPress: PressableProps['onPress'];
  }) => ReactElement;
  onItemPress?: (item: Item, index: number) => void;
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

/** A horizontal carousel whose slides each fill its measured size. */
export function PageCarousel<Item>({
  style,
  renderItem,
  onItemPress,
  ...carouselProps
}: PageCarouselProps<Item>): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const touchStartXRef = useRef(0);

  function recordTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    touchStartXRef.current = nativeEvent.pageX;
    return false;
  }

  function handlePress({ nativeEvent }: GestureResponderEvent, item: Item, index: number): void {
    const isSwipe = Math.abs(nativeEvent.pageX - touchStartXRef.current) > PAN_THRESHOLD;
    if (!isSwipe) onItemPress?.(item, index);
  }

  return (
    <View
      style={style}
      onStartShouldSetResponderCapture={recordTouchStart}
      onLayout={({ nativeEvent }) => {
        // A hidden screen measures 0, and the carousel keeps its slide meanwhile.
        if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
      }}
    >
      {layout && (
        <Carousel
          {...carouselProps}
          renderItem={({ item, index }) =>
            renderItem({ item, index, onPress: event => handlePress(event, item, index) })
          }
          itemSize={layout.width}
          onConfigurePanGesture={configurePan}
          style={{ width: layout.width, height: layout.height }}
        />
      )}
    </View>
  );
}
