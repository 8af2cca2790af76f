import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme';
import type { TextColor } from '../tokens/colors';
import { sizes } from '../tokens/layout';

interface IconProps {
  icon: LucideIcon;
  color?: TextColor;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'primary',
  size = sizes.icon,
  isFilled,
}: IconProps): ReactNode {
  const value = useColors().text[color];
  return (
    <View aria-hidden>
      <Glyph color={value} fill={isFilled ? value : 'none'} size={size} />
    </View>
  );
}
