import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { createThemedStyles } from '../theme';
import { radius, sizes, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  maxTitleLines?: number;
  subtitle?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  maxTitleLines,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  disabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={disabled ? 'neutral' : undefined} />}
      {leading}
      <Column fill>
        <Text
          variant="bodyBold"
          color={disabled ? 'tertiary' : 'primary'}
          numberOfLines={maxTitleLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="tertiary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="tertiary" />)}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

interface ChoiceRowProps extends ListRowProps {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function ChoiceRow({ isSelected, role = 'radio', ...props }: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const mark =
    role === 'radio' ? (
      <View style={styles.dot} />
    ) : (
      <Icon icon={Check} color="onAccent" size={15} />
    );
  const indicator = (
    <View style={[styles.indicator, styles[role], isSelected && styles.selected]}>
      {isSelected && mark}
    </View>
  );
  return <ListRow role={role} aria-checked={isSelected} trailing={indicator} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.tapTarget },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.text.tertiary,
  },
  radio: { borderRadius: radius.pill },
  checkbox: { borderRadius: 6 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.text.onAccent },
}));
