import type { ReactNode } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { useColors } from '../theme';
import type { Tint } from '../tokens/colors';
import { illustrations, type IllustrationName } from '../tokens/illustrations';
import { radius } from '../tokens/layout';
import { Column } from './Stack';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  style?: StyleProp<ImageStyle>;
}

export function Illustration({ name, size, style }: IllustrationProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={illustrations[name]}
      style={[{ width: size, height: size }, style]}
    />
  );
}

interface IllustrationTileProps {
  name: IllustrationName;
  tint: Tint;
  size: number;
  borderRadius?: number;
}

export function IllustrationTile({
  name,
  tint,
  size,
  borderRadius = radius.field,
}: IllustrationTileProps): ReactNode {
  const backgroundColor = useColors().tint[tint];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor }}
    >
      <Illustration name={name} size={size * 0.62} />
    </Column>
  );
}
