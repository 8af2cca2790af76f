import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../theme';
import { palette, type TextColor, type Tone } from '../tokens/colors';
import { radius, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Tones that are the same in both themes, for badges over artwork. */
const SOLID_TONES = {
  gold: { backgroundColor: palette.gold, color: 'ink' },
  sale: { backgroundColor: palette.red, color: 'white' },
  overlay: { backgroundColor: palette.scrim, color: 'white' },
} satisfies Record<string, { backgroundColor: string; color: TextColor }>;

type SolidTone = keyof typeof SOLID_TONES;

export interface BadgeProps {
  label: string;
  tone: Tone | SolidTone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

function isSolidTone(tone: string): tone is SolidTone {
  return tone in SOLID_TONES;
}

/** Put it in a Row: a Column stretches it to the full width. */
export function Badge({ label, tone, icon, style }: BadgeProps): ReactNode {
  const colors = useColors();
  const { backgroundColor, color } = isSolidTone(tone)
    ? SOLID_TONES[tone]
    : { backgroundColor: colors.tone[tone], color: tone };
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
