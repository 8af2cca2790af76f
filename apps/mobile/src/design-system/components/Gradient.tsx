import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  /** Evenly spaced from the top left corner to the bottom right one. */
  colors: string[];
  /** A soft highlight. `x` and `y` locate its center, from 0 to 1. */
  glow?: { color: string; x: number; y: number };
  borderRadius?: number;
}

/** Fills its parent. Render it as the first child. */
export function Gradient({ colors, glow, borderRadius }: GradientProps): ReactNode {
  const id = useId().replace(/\W/g, '');
  return (
    <View style={[StyleSheet.absoluteFill, styles.container, { borderRadius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`fill${id}`} x1="0" y1="0" x2="1" y2="1">
            {colors.map((color, index) => (
              <Stop key={index} offset={index / Math.max(1, colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
          {glow && (
            <RadialGradient
              id={`glow${id}`}
              gradientUnits="userSpaceOnUse"
              cx={glow.x * 100}
              cy={glow.y * 100}
              r={60}
            >
              <Stop offset={0} stopColor={glow.color} stopOpacity={0.45} />
              <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
            </RadialGradient>
          )}
        </Defs>
        <Rect width={100} height={100} fill={`url(#fill${id})`} />
        {glow && <Rect width={100} height={100} fill={`url(#glow${id})`} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden', pointerEvents: 'none' } });
