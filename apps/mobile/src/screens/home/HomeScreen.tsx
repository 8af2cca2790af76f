import type { Home } from '@pasyal/core/contracts/home';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useGetHomeQuery } from '../../api/home';
import { usePrefetchOrders } from '../../api/orders';
import { ActiveOrderCard } from '../../components/ActiveOrderCard';
import { ProductGridSkeleton } from '../../components/ProductList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Row } from '../../design-system/components/Stack';
import { radius } from '../../design-system/tokens/layout';
import { useMall } from '../../store/hooks';
import { HomeHeader } from './HomeHeader';
import {
  BannerSection,
  DealSection,
  EventSection,
  ExploreSection,
  PopularSection,
  RestaurantSection,
  SaleEventSection,
} from './HomeSections';
import { LinkCard } from './LinkCard';
import { getBannerHeight } from './PromoBanner';
import { CategoryShortcuts, ServiceShortcuts } from './Shortcuts';

function HomeSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={getBannerHeight()} borderRadius={radius.banner} />
      <Row gap="md">
        <SkeletonBlock flex={1} height={62} count={5} />
      </Row>
      <Row gap="md" justify="space-around">
        <SkeletonBlock width={44} height={10} count={5} />
      </Row>
      <SkeletonBlock width={130} height={28} />
      <Row gap="md">
        <SkeletonBlock flex={1} height={64} count={2} />
      </Row>
      <SkeletonBlock width={170} height={28} />
      <ProductGridSkeleton />
    </>
  );
}

function FullServiceSections({ home }: { home: Home }): ReactNode {
  return (
    <>
      <CategoryShortcuts />
      <DealSection home={home} />
      <PopularSection home={home} />
      <SaleEventSection home={home} />
      <RestaurantSection home={home} />
      <EventSection home={home} />
      <ExploreSection home={home} />
    </>
  );
}

function DealsOnlySections({ home }: { home: Home }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <ServiceShortcuts hasParking={home.mall.parkingEnabled} />
      <DealSection home={home} />
      {home.mall.parkingEnabled && (
        <LinkCard
          illustration="car"
          tint="amber"
          title="Skip the line at parking"
          message="Scan your ticket and pay here."
          onPress={() => navigation.navigate('Parking')}
        />
      )}
      <EventSection home={home} />
      <SaleEventSection home={home} />
      <RestaurantSection home={home} />
      <SectionHeader title="Browse before you go" />
      <CategoryShortcuts />
      <PopularSection home={home} />
      <ExploreSection home={home} />
      <LinkCard
        illustration="scooter"
        tint="blue"
        title="Want delivery or pickup?"
        message="Switch to a full-service mall to order."
        onPress={() => navigation.navigate('MallPicker')}
      />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const mallId = useMall().id;
  const query = useGetHomeQuery({ mallId });
  usePrefetchOrders({ skip: query.data === undefined });
  return (
    <Screen>
      <HomeHeader
        storeCount={query.currentData?.storeCount}
        unreadCount={query.currentData?.unreadNotificationCount}
      />
      <QueryView key={mallId} query={query} skeleton={<HomeSkeleton />}>
        {home => (
          <ScreenScrollView onRefresh={query.refetch}>
            {home.activeOrder && <ActiveOrderCard order={home.activeOrder} />}
            <BannerSection home={home} />
            {home.mall.fullService ? (
              <FullServiceSections home={home} />
            ) : (
              <DealsOnlySections home={home} />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
