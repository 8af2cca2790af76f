import type { StaffStore } from '@pasyal/core/contracts/inventory';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetStaffStoreQuery } from '../../api/inventory';
import { BrandLogo } from '../../components/BrandLogo';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SignOutButton } from '../../components/SignOutButton';
import { ThemeSelector } from '../../components/ThemeSelector';
import { Card } from '../../design-system/components/Card';
import { Gradient } from '../../design-system/components/Gradient';
import { ListRow } from '../../design-system/components/ListRow';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { palette } from '../../design-system/tokens/colors';
import { radius } from '../../design-system/tokens/layout';
import { useUser } from '../../store/hooks';
import { StoreSettings } from './StoreSettings';

function StoreSection({ store }: { store: StaffStore }): ReactNode {
  const { name } = useUser();
  return (
    <>
      <Row gap="md" style={styles.banner}>
        <Gradient
          colors={palette.brandGradient}
          glow={{ color: palette.skyGlow, x: 0.9, y: 0.2 }}
          borderRadius={radius.banner}
        />
        <View style={styles.logoRing}>
          <BrandLogo brand={store.brand} size={62} />
        </View>
        <Column fill>
          <Text variant="heading" color="white">
            {store.brand.name}
          </Text>
          <Text variant="small" color="whiteMuted">
            {name ?? 'Store staff'}
          </Text>
        </Column>
      </Row>
      <Card>
        <StoreSettings store={store} />
      </Card>
    </>
  );
}

export function StaffAccountScreen(): ReactNode {
  const navigation = useNavigation();
  const { authId } = useUser();
  const query = useGetStaffStoreQuery({});
  const skeleton = (
    <>
      <SkeletonBlock height={104} />
      <SkeletonBlock height={186} />
    </>
  );

  // Not a QueryView: signing out must stay possible when the store does not load.
  return (
    <Screen>
      <Header title="Account" subtitle={`Signed in as ${formatMobileNumber(authId)}`} />
      <ScreenScrollView>
        {query.currentData ? (
          <StoreSection store={query.currentData} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
        <SectionHeader title="Appearance" />
        <ThemeSelector />
        <SectionHeader title="Legal" />
        <Card>
          <ListRow
            icon={FileText}
            title="Terms"
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow
            icon={ShieldCheck}
            title="Privacy Notice"
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
        </Card>
        <SignOutButton message="This phone will stop receiving orders. If nobody else is signed in, pause the store first." />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 18, borderRadius: radius.banner, backgroundColor: palette.royalBlue },
  logoRing: { padding: 3, borderRadius: 21, backgroundColor: palette.gold },
});
