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
import { useColors } from '../design-system/theme';
import { spacing } from '../design-system/tokens/layout';
import { BrandLogo } from './BrandLogo';
import { CATEGORIES } from './categories';
import { RemoteImage } from './RemoteImage';

export const STORE_TILE_WIDTH = 256;
const COVER_HEIGHT = 112;

const STATE_BADGES: Record<StoreState, BadgeProps> = {
  open: { tone: 'success', label: 'Open' },
  closed: { tone: 'neutral', label: 'Closed' },
  paused: { tone: 'warning', label: 'Paused' },
};

interface StoreProps {
  store: StoreSummary;
}

function getTagline({ tagline, category }: StoreSummary): string {
  return tagline || CATEGORIES[category].label;
}

/** Returns, for example, "Filipino · Level 2, North Wing". */
export function describeStore(store: StoreSummary): string {
  return [getTagline(store), store.location].filter(Boolean).join(' · ');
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

/** A `tile` has a fixed width and a cover image, for a horizontal list. */
export function StoreCard({
  store,
  layout = 'row',
}: StoreProps & { layout?: 'row' | 'tile' }): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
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
          <View>
            <Text variant="bodyBold" numberOfLines={1}>
              {store.brandName}
            </Text>
            <Text variant="caption" color="tertiary" numberOfLines={1}>
              {describeStore(store)}
            </Text>
          </View>
          <StoreHours store={store} />
        </Column>
        <View style={[styles.coverLogo, { backgroundColor: colors.card }]}>
          <BrandLogo brand={store.brand} size={38} />
        </View>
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
          <Row>
            <Column fill>
              <Text variant="bodyBold" numberOfLines={2}>
                {store.brandName}
              </Text>
              <Text variant="caption" color="secondary">
                {getTagline(store)}
              </Text>
              {store.location !== '' && (
                <Text variant="caption" color="tertiary">
                  {store.location}
                </Text>
              )}
            </Column>
            <Icon icon={ChevronRight} color="tertiary" />
          </Row>
          <Row wrap>
            <StoreHours store={store} />
            <StoreCouponBadge store={store} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  content: { padding: spacing.md },
  details: { gap: 6 },
  tile: { width: STORE_TILE_WIDTH, gap: 0, padding: 0 },
  cover: { height: COVER_HEIGHT },
  coverLogo: {
    position: 'absolute',
    top: COVER_HEIGHT - 34,
    left: 10,
    padding: 2,
    borderRadius: 13,
  },
  coverBadge: { position: 'absolute', top: 10, left: 10 },
});
