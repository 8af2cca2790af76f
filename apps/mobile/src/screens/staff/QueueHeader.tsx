import type { StaffStore } from '@pasyal/core/contracts/inventory';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Package from 'lucide-react-native/icons/package';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandLogo } from '../../components/BrandLogo';
import { Icon } from '../../design-system/components/Icon';
import { IconButton } from '../../design-system/components/IconButton';
import { Logo } from '../../design-system/components/Logo';
import { Sheet } from '../../design-system/components/Sheet';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { useColors } from '../../design-system/theme';
import { radius, sizes, spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';
import { describeStoreState } from './describeStoreState';
import { StoreSettings } from './StoreSettings';

function StoreStatusButton({ store }: { store: StaffStore }): ReactNode {
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, tone } = describeStoreState(store, useNow());
  return (
    <>
      <Touchable
        aria-label={`${store.brand.name}, ${label}, store status`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.identity}
      >
        <BrandLogo brand={store.brand} size={sizes.tapTarget} />
        <Column fill>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {store.brand.name}
          </Text>
          <Row style={styles.status}>
            <View style={[styles.dot, { backgroundColor: colors.text[tone] }]} />
            <Text
              variant="caption"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.label}
            >
              {label}
            </Text>
            <Icon icon={ChevronDown} color="secondary" size={14} />
          </Row>
        </Column>
      </Touchable>
      <Sheet isOpen={isSheetOpen} title={store.brand.name} onClose={() => setIsSheetOpen(false)}>
        <StoreSettings store={store} />
      </Sheet>
    </>
  );
}

export function QueueHeader({ store }: { store: StaffStore | undefined }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row>
      {store ? (
        <StoreStatusButton store={store} />
      ) : (
        <View style={styles.identity}>
          <Logo size={sizes.tapTarget} />
          <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
            Orders
          </Text>
        </View>
      )}
      <IconButton
        icon={Package}
        label="Inventory"
        onPress={() => navigation.navigate('StaffInventory')}
      />
      <IconButton
        icon={UserRound}
        label="Account"
        onPress={() => navigation.navigate('StaffAccount')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
