import type { LucideIcon } from 'lucide-react-native';
import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { ColorSchemeContext, createThemedStyles, useColors } from '../theme';
import { radius, sizes, spacing } from '../tokens/layout';
import { fonts } from '../tokens/typography';
import { useAnnouncement } from '../useAnnouncement';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where an icon and a placeholder explain the field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  leading,
  trailing,
  boxStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <Column style={styles.field}>
      {!isLabelHidden && (
        <Text variant="captionBold" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="tertiary" />}
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.text.tertiary}
          cursorColor={colors.accent}
          keyboardAppearance={use(ColorSchemeContext)}
          maxFontSizeMultiplier={2}
          style={styles.input}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      {message !== undefined && (
        <Text
          variant="caption"
          color={error ? 'error' : 'tertiary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.text.error },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text.primary,
  },
}));
