import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ProductPhoto } from './ProductPhoto';
import { useAspectRatio } from './useAspectRatio';
import { clampTransform, IDENTITY_TRANSFORM, scaleTransform, type Size } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  url: string;
  label: string;
  /** The image pans only while this is true, and zooms out when it turns false. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomableImage({
  url,
  label,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps): ReactNode {
  const aspectRatio = useAspectRatio(url);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  // A copy, because an animation of an object updates its properties in place.
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming({ ...IDENTITY_TRANSFORM }));
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleTransform(
        transform.get(),
        scaleChange,
        { x: focalX, y: focalY },
        viewport,
      );
      transform.set(clampTransform(scaled, viewport, aspectRatio));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(
        clampTransform({ scale, x: x + changeX, y: y + changeY }, viewport, aspectRatio),
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const scaled = scaleTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, viewport);
        transform.set(withTiming({ ...clampTransform(scaled, viewport, aspectRatio) }));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <ProductPhoto url={url} resizeMode="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
