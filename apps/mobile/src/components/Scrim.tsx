import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface ScrimProps {
  height: number;
  color: string;
  opacity: number;
}

/** Fades `color` in toward the top of its parent, so that the status bar is readable over any photo. */
export function Scrim({ height, color, opacity }: ScrimProps): ReactNode {
  const id = useId().replace(/\W/g, '');
  return (
    <View style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.7} />
            <Stop offset={0.8} stopColor={color} stopOpacity={opacity * 0.15} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
