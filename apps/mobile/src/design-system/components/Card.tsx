import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme';
import { radius, shadows, spacing } from '../tokens/layout';
import { Touchable } from './Touchable';

export const CARD_PADDING = 14;

interface CardProps extends ViewProps {
  /** Makes the card one accessibility element, so it must not contain another control. */
  onPress?: () => void;
  disabled?: boolean;
  isSelected?: boolean;
}

export function Card({ onPress, disabled, isSelected, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: CARD_PADDING,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
