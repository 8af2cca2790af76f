import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../components/categories';
import { Illustration } from '../../design-system/components/Illustration';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { useColors } from '../../design-system/theme';
import type { Tint } from '../../design-system/tokens/colors';
import type { IllustrationName } from '../../design-system/tokens/illustrations';
import { radius } from '../../design-system/tokens/layout';

const HOME_CATEGORIES = ['food', 'grocery', 'gadgets', 'fashion', 'essentials'] as const;
const SERVICES = [
  { routeName: 'MyCoupons', label: 'Coupons', illustration: 'ticket', tint: 'red' },
  { routeName: 'Parking', label: 'Parking', illustration: 'car', tint: 'blue' },
  { routeName: 'Events', label: 'Events', illustration: 'confetti', tint: 'purple' },
  { routeName: 'Loyalty', label: 'Rewards', illustration: 'coin', tint: 'amber' },
  { routeName: 'StoreList', label: 'Stores', illustration: 'mall', tint: 'teal' },
] as const;
const TILE_MARGIN = 6;

interface ShortcutProps {
  label: string;
  illustration: IllustrationName;
  tint: Tint;
  onPress: () => void;
}

function Shortcut({ label, illustration, tint, onPress }: ShortcutProps): ReactNode {
  const backgroundColor = useColors().tint[tint];
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <View style={[styles.tile, { backgroundColor }]}>
        <Illustration name={illustration} size={40} />
      </View>
      <Text
        variant="footnoteBold"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function CategoryShortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {HOME_CATEGORIES.map(category => (
        <Shortcut
          key={category}
          {...CATEGORIES[category]}
          onPress={() => navigation.navigate('Category', { category })}
        />
      ))}
    </View>
  );
}

export function ServiceShortcuts({ hasParking }: { hasParking: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SERVICES.filter(({ routeName }) => hasParking || routeName !== 'Parking').map(
        ({ routeName, ...appearance }) => (
          <Shortcut
            key={routeName}
            {...appearance}
            onPress={() => navigation.navigate(routeName)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -TILE_MARGIN },
  shortcut: { flex: 1, gap: 6 },
  tile: {
    height: 62,
    marginHorizontal: TILE_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
