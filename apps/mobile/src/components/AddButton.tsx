import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gradient } from '../design-system/components/Gradient';
import { Icon } from '../design-system/components/Icon';
import { Touchable } from '../design-system/components/Touchable';
import { createThemedStyles, useColors } from '../design-system/theme';
import { radius, sizes } from '../design-system/tokens/layout';

interface AddButtonProps {
  /** What screen readers announce. */
  label: string;
  disabled?: boolean;
  onPress?: () => void;
}

export function AddButton({ label, disabled = false, onPress }: AddButtonProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.target}>
      <View style={styles.circle}>
        {!disabled && <Gradient colors={colors.accentGradient} borderRadius={radius.pill} />}
        <Icon icon={Plus} color={disabled ? 'tertiary' : 'onAccent'} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { width: sizes.tapTarget, height: sizes.tapTarget, padding: 3 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
}));
