import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../design-system/components/Icon';
import { Text } from '../design-system/components/Text';
import { Touchable } from '../design-system/components/Touchable';
import { spacing } from '../design-system/tokens/layout';
import { useMall } from '../store/hooks';

/** The chosen mall's name, as a button that opens the mall picker. */
export function MallSwitcher({ variant }: { variant: 'heading' | 'title' }): ReactNode {
  const navigation = useNavigation();
  const mall = useMall();
  return (
    <Touchable
      aria-label={`${mall.name}, switch mall`}
      onPress={() => navigation.navigate('MallPicker')}
      style={styles.button}
    >
      <Text variant={variant} numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.name}>
        {mall.name}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding enlarges the tap target, and the margin keeps the neighboring text in place.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    marginVertical: -10,
  },
  name: { flexShrink: 1 },
});
