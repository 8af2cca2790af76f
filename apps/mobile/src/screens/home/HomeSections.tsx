import type { Home } from '@pasyal/core/contracts/home';
import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DealStrip } from '../../components/DealStrip';
import { EventCard } from '../../components/EventCard';
import { ProductCard } from '../../components/ProductCard';
import { PromoCard } from '../../components/PromoCard';
import { StoreStrip } from '../../components/StoreStrip';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { spacing } from '../../design-system/tokens/layout';
import { BannerCarousel } from './BannerCarousel';
import { LinkCard } from './LinkCard';

interface SectionProps {
  home: Home;
}

interface ListSectionProps {
  title: string;
  itemCount: number;
  onSeeAll: () => void;
  children: ReactNode;
}

function ListSection({ title, itemCount, onSeeAll, children }: ListSectionProps): ReactNode {
  if (itemCount === 0) return null;
  return (
    <>
      <SectionHeader title={title} action={{ label: 'See all', onPress: onSeeAll }} />
      {children}
    </>
  );
}

/** Sale events fill the carousel of a mall that has no banner. */
export function BannerSection({ home }: SectionProps): ReactNode {
  const navigation = useNavigation();
  const promos = home.banners.length > 0 ? home.banners : home.saleEvents;
  if (promos.length > 0) return <BannerCarousel promos={promos} />;
  return (
    <LinkCard
      illustration="megaphone"
      tint="blue"
      title="No promos at this mall yet"
      message="Read the news, or see what’s on at our other malls."
      onPress={() => navigation.navigate('Promos')}
    />
  );
}

export function DealSection({ home: { deals } }: SectionProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListSection
      title="Deals for you"
      itemCount={deals.length}
      onSeeAll={() => navigation.navigate('Main', { screen: 'Deals' })}
    >
      <DealStrip deals={deals} />
    </ListSection>
  );
}

export function PopularSection({ home: { popularProducts } }: SectionProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListSection
      title="Popular in this mall"
      itemCount={popularProducts.length}
      onSeeAll={() => navigation.navigate('PopularProducts')}
    >
      <View style={styles.grid}>
        {popularProducts.map(product => (
          <View key={product.id} style={styles.cell}>
            <ProductCard product={product} layout="grid" />
          </View>
        ))}
      </View>
    </ListSection>
  );
}

export function SaleEventSection({ home: { saleEvents } }: SectionProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListSection
      title="Sale events"
      itemCount={saleEvents.length}
      onSeeAll={() => navigation.navigate('Promos')}
    >
      {saleEvents.map(promo => (
        <PromoCard key={promo.id} promo={promo} />
      ))}
    </ListSection>
  );
}

export function EventSection({ home: { events } }: SectionProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListSection
      title="Coming up"
      itemCount={events.length}
      onSeeAll={() => navigation.navigate('Events')}
    >
      {events.map(event => (
        <EventCard key={event.id} event={event} />
      ))}
    </ListSection>
  );
}

export function RestaurantSection({ home }: SectionProps): ReactNode {
  const navigation = useNavigation();
  return (
    <StoreStrip
      title="Restaurants open now"
      stores={home.openRestaurants}
      onSeeAll={() => navigation.navigate('StoreList', { category: 'food' })}
    />
  );
}

export function ExploreSection({ home }: SectionProps): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Keep exploring" />
      {home.storeCount > 0 && (
        <LinkCard
          illustration="mall"
          tint="teal"
          title="All stores and services"
          message={`${formatCount(home.storeCount, 'store')}, with levels and hours`}
          onPress={() => navigation.navigate('StoreList')}
        />
      )}
      <LinkCard
        illustration="gift"
        tint="purple"
        title="Promos and news"
        message="What’s on at every Pasyal mall"
        onPress={() => navigation.navigate('Promos')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
});
