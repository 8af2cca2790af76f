import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { radius, shadows, sizes, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Row justify="center" style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} color={color} size={16} />}
              <Text
                variant="label"
                color={color}
                align="center"
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
  // A row: in a column of automatic height, Yoga would grow the segment to the height of the screen.
  target: {
    flex: 1,
    flexDirection: 'row',
    minHeight: sizes.tapTarget + 2,
    paddingVertical: spacing.xs,
  },
  segment: { flex: 1, gap: 6, paddingHorizontal: spacing.xs, borderRadius: radius.tile },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
  label: { flexShrink: 1 },
}));
