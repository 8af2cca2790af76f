import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface LinkButtonProps extends TouchableProps {
  label: string;
  trailingIcon?: LucideIcon;
}

/** A text-only action, such as "See all" or "Change", with a full-size tap target. */
export function LinkButton({ label, trailingIcon, style, ...props }: LinkButtonProps): ReactNode {
  const color = props.disabled ? 'tertiary' : 'accent';
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.tapTarget,
    minWidth: sizes.tapTarget,
  },
  label: { flexShrink: 1 },
});
