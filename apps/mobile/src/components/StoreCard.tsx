import type { StoreSummary } from '@pasyal/core/contracts/catalog';
import { formatOpeningHours, type StoreState } from '@pasyal/core/rules/storeHours';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../design-system/components/Badge';
import { Card } from '../design-system/components/Card';
import { Icon } from '../design-system/components/Icon';
import { Illustration } from '../design-system/components/Illustration';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { spacing } from '../design-system/tokens/layout';
import { BrandLogo } from './BrandLogo';
import { CATEGORIES } from './categories';
import { RemoteImage } from './RemoteImage';

export const STORE_TILE_WIDTH = 240;

const STATE_BADGES: Record<StoreState, BadgeProps> = {
  open: { tone: 'success', label: 'Open' },
  closed: { tone: 'neutral', label: 'Closed' },
  paused: { tone: 'warning', label: 'Paused' },
};

interface StoreProps {
  store: StoreSummary;
}

/** Returns, for example, "Filipino · Level 2, North Wing". */
export function describeStore({ tagline, category, location }: StoreSummary): string {
  return [tagline || CATEGORIES[category].label, location].filter(Boolean).join(' · ');
}

export function StoreHours({ store }: StoreProps): ReactNode {
  return (
    <Row style={styles.shrink}>
      <Badge {...STATE_BADGES[store.state]} />
      <Text variant="caption" color="secondary" style={styles.shrink}>
        {formatOpeningHours(store)}
      </Text>
    </Row>
  );
}

export function StoreCouponBadge({ store }: StoreProps): ReactNode {
  if (store.couponPct === null) return null;
  return <Badge tone="error" icon={TicketPercent} label={`${store.couponPct}% coupon`} />;
}

function StoreName({ store, lineCount }: StoreProps & { lineCount: number }): ReactNode {
  return (
    <View style={styles.shrink}>
      <Text variant="bodyBold" numberOfLines={lineCount}>
        {store.brandName}
      </Text>
      <Text variant="caption" color="tertiary" numberOfLines={lineCount}>
        {describeStore(store)}
      </Text>
    </View>
  );
}

/** A `tile` has a fixed width and a cover image, for a horizontal list. */
export function StoreCard({
  store,
  layout = 'row',
}: StoreProps & { layout?: 'row' | 'tile' }): ReactNode {
  const navigation = useNavigation();
  const openStore = (): void => navigation.navigate('Store', { storeId: store.id });

  if (layout === 'tile') {
    return (
      <Card onPress={openStore} style={styles.tile}>
        <RemoteImage
          url={store.coverUrl}
          fallback={<Illustration name={CATEGORIES[store.category].illustration} size={64} />}
          style={[styles.cover, { backgroundColor: store.brand.color }]}
        />
        <Column gap="sm" style={styles.content}>
          <Row>
            <BrandLogo brand={store.brand} size={38} />
            <StoreName store={store} lineCount={1} />
          </Row>
          <StoreHours store={store} />
        </Column>
        <View style={styles.coverBadge}>
          <StoreCouponBadge store={store} />
        </View>
      </Card>
    );
  }
  return (
    <Card onPress={openStore} style={styles.content}>
      <Row gap="md">
        <BrandLogo brand={store.brand} size={56} />
        <Column fill style={styles.details}>
          <StoreName store={store} lineCount={2} />
          <Row wrap>
            <StoreHours store={store} />
            <StoreCouponBadge store={store} />
          </Row>
        </Column>
        <Icon icon={ChevronRight} color="tertiary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  content: { padding: spacing.md },
  details: { gap: 6 },
  tile: { width: STORE_TILE_WIDTH, gap: 0, padding: 0 },
  cover: { height: 108 },
  coverBadge: { position: 'absolute', top: 10, left: 10 },
});
