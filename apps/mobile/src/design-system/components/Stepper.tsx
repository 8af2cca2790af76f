import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createThemedStyles, useColors } from '../theme';
import { radius, sizes } from '../tokens/layout';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is counted. The buttons are named "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  /** With 0, the decrease button becomes "Remove <label>" at a value of 1. */
  min: number;
  max: number;
  onChange: (value: number) => void;
  isAccented?: boolean;
  disabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  isAccented = false,
  disabled = false,
}: StepperProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const color = isAccented ? 'onAccent' : 'primary';
  const isRemoval = min === 0 && value === 1;
  const canDecrease = !disabled && value > min;
  const canIncrease = !disabled && value < max;

  function changeValue(nextValue: number): void {
    AccessibilityInfo.announceForAccessibility(String(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={[styles.stepper, isAccented && styles.accented]}>
      {isAccented && <Gradient colors={colors.accentGradient} borderRadius={radius.pill} />}
      <Touchable
        aria-label={`${isRemoval ? 'Remove' : 'Decrease'} ${label}`}
        disabled={!canDecrease}
        onPress={() => changeValue(value - 1)}
      >
        <View style={[styles.button, !canDecrease && styles.disabled]}>
          <Icon icon={isRemoval ? Trash : Minus} color={color} size={17} />
        </View>
      </Touchable>
      <Text
        variant="bodyBold"
        color={color}
        align="center"

        maxFontSizeMultiplier={1.5}
        style={styles.value}
      >
        {value}
      </Text>
      <Touchable
        aria-label={`Increase ${label}`}
        disabled={!canIncrease}
        onPress={() => changeValue(value + 1)}
      >
        <View style={[styles.button, !canIncrease && styles.disabled]}>
          <Icon icon={Plus} color={color} size={17} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  accented: { backgroundColor: colors.accent },
  button: {
    width: sizes.tapTarget,
    height: sizes.tapTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  value: { minWidth: 16 },
}));
