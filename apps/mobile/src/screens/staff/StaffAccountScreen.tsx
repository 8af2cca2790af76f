import type { StaffStore } from '@pasyal/core/contracts/inventory';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGetStaffStoreQuery } from '../../api/inventory';
import { BrandLogo } from '../../components/BrandLogo';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { LegalRows } from '../../components/LegalRows';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SignOutButton } from '../../components/SignOutButton';
import { ThemeSelector } from '../../components/ThemeSelector';
import { BrandPanel } from '../../design-system/components/BrandPanel';
import { Card } from '../../design-system/components/Card';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { palette } from '../../design-system/tokens/colors';
import { useUser } from '../../store/hooks';
import { StoreSettings } from './StoreSettings';

function StoreSection({ store }: { store: StaffStore }): ReactNode {
  const { name } = useUser();
  return (
    <>
      <BrandPanel>
        <Row gap="md">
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
      </BrandPanel>
      <Card>
        <StoreSettings store={store} />
      </Card>
    </>
  );
}

export function StaffAccountScreen(): ReactNode {
  const { authId } = useUser();
  const query = useGetStaffStoreQuery({});
  const skeleton = (
    <>
      <SkeletonBlock height={104} />
      <CardSkeleton height={186} rowCount={3} />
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
          <LegalRows />
        </Card>
        <SignOutButton message="This phone will stop receiving orders. If nobody else is signed in, pause the store first." />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logoRing: { padding: 3, borderRadius: 21, backgroundColor: palette.gold },
});
