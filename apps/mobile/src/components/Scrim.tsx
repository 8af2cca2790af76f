import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface ScrimProps {
  edge: 'top' | 'left';
  /** The distance from `edge` at which the scrim is fully transparent. */
  length: DimensionValue;
  color: string;
  opacity: number;
}

/** Fades `color` in toward one edge of its parent, so that text stays readable over any photo. */
export function Scrim({ edge, length, color, opacity }: ScrimProps): ReactNode {
  const id = useId().replace(/\W/g, '');
  const isVertical = edge === 'top';
  return (
    <View
      style={[
        styles.scrim,
        isVertical ? { right: 0, height: length } : { bottom: 0, width: length },
      ]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={isVertical ? 0 : 1} y2={isVertical ? 1 : 0}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.8} />
            <Stop offset={0.8} stopColor={color} stopOpacity={opacity * 0.18} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
