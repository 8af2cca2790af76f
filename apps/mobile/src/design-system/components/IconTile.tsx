import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import type { Tone } from '../tokens/colors';
import { radius } from '../tokens/layout';
import { Icon } from './Icon';

export function IconTile({ icon, tone }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: tone ? colors.tone[tone] : colors.selected }]}>
      <Icon icon={icon} color={tone ?? 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
