import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useColors } from '../theme';
import type { TextColor } from '../tokens/colors';
import { radius, shadows, sizes, spacing } from '../tokens/layout';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'accent', danger: 'error' } satisfies Record<
  string,
  TextColor
>;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  /** For work that something other than this button can start, such as the return key. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  disabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isPending, setIsPending] = useState(false);
  // State updates after a render, which is too late for the second tap of a double tap.
  const isPendingRef = useRef(false);
  const isBusy = isLoading || isPending;
  const color = disabled ? 'secondary' : LABEL_COLORS[variant];

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => void handlePress()}
      style={[styles.base, styles[size], disabled ? styles.disabled : styles[variant], style]}
    >
      {variant === 'primary' && !disabled && (
        <Gradient colors={colors.accentGradient} borderRadius={radius.pill} />
      )}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text
        variant={size === 'large' ? 'button' : 'label'}
        color={color}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={18} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => {
  const outlined = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border };
  return {
    base: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
    },
    large: { minHeight: sizes.button, paddingHorizontal: 20 },
    small: { minHeight: sizes.tapTarget, paddingHorizontal: spacing.lg },
    primary: { backgroundColor: colors.accent, boxShadow: shadows.button },
    secondary: outlined,
    danger: outlined,
    disabled: { backgroundColor: colors.track },
    label: { flexShrink: 1 },
  };
});
