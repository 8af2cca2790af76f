import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Pattern, Rect } from 'react-native-svg';
import { palette } from '../../src/design-system/tokens/colors';
import type { MapViewProps } from '../../src/services/Services';

const KM_PER_DEGREE = 111;
const MAP_HEIGHT = 400;
const BLOCK_SIZE = 120;
const MARKER_SIZE = 34;

/** A street pattern that can be dragged, with markers at their relative positions. */
export function FakeMapView({
  center,
  spanKm,
  markers = [],
  onMarkerPress,
  onCenterChange,
}: MapViewProps): ReactNode {
  const [drag, setDrag] = useState({ x: 0, y: 0 });
  const pointsPerDegree = (MAP_HEIGHT / spanKm) * KM_PER_DEGREE;
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .withTestId('map-pan')
    .onUpdate(event => setDrag({ x: event.translationX, y: event.translationY }))
    .onEnd(event => {
      setDrag({ x: 0, y: 0 });
      onCenterChange?.({
        lat: center.lat + event.translationY / pointsPerDegree,
        lng: center.lng - event.translationX / pointsPerDegree,
      });
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View role="group" aria-label="Map" style={styles.map}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Pattern
            id="streets"
            x={(drag.x - center.lng * pointsPerDegree) % BLOCK_SIZE}
            y={(drag.y + center.lat * pointsPerDegree) % BLOCK_SIZE}
            width={BLOCK_SIZE}
            height={BLOCK_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Rect x={72} y={14} width={40} height={42} rx={6} fill="#CDE9D3" />
            <Path d="M0 4H120M4 0V120" stroke="#FFFFFF" strokeWidth={8} />
            <Path d="M0 64H120M64 0V120M34 64V120" stroke="#FFFFFF" strokeWidth={3} />
          </Pattern>
          <Rect width="100%" height="100%" fill="url(#streets)" />
        </Svg>
        {markers.map(marker => {
          const translateX = drag.x + (marker.lng - center.lng) * pointsPerDegree;
          const translateY = drag.y - (marker.lat - center.lat) * pointsPerDegree - MARKER_SIZE / 2;
          return (
            <Pressable
              key={marker.id}
              role="button"
              aria-label={`${marker.title} marker`}
              onPress={() => onMarkerPress?.(marker.id)}
              style={{ position: 'absolute', transform: [{ translateX }, { translateY }] }}
            >
              <MapPin
                size={MARKER_SIZE}
                strokeWidth={1.5}
                color={palette.white}
                fill={marker.isSelected ? palette.red : palette.royalBlue}
              />
            </Pressable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#E4E9F0',
  },
});
