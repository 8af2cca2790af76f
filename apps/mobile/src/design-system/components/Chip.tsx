import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createThemedStyles } from '../theme';
import { radius, sizes, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Omit for a chip that is an action and not a choice. */
  isSelected?: boolean;
  /** `radio` is one of several exclusive choices; `checkbox` is an independent filter. */
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  role = 'radio',
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'secondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="captionBold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: sizes.tapTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
