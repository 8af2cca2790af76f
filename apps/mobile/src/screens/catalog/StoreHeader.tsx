import type { StoreDetail } from '@pasyal/core/contracts/catalog';
import type { ReactNode } from 'react';
import { BrandLogo } from '../../components/BrandLogo';
import { CATEGORIES } from '../../components/categories';
import { CoverHeader } from '../../components/CoverHeader';
import { describeStore, StoreCouponBadge, StoreHours } from '../../components/StoreCard';
import { Divider } from '../../design-system/components/Divider';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';

export function StoreHeader({ store }: { store: StoreDetail }): ReactNode {
  return (
    <CoverHeader
      imageUrl={store.coverUrl}
      illustration={CATEGORIES[store.category].illustration}
      color={store.brand.color}
    >
      <Row gap="md">
        <BrandLogo brand={store.brand} size={52} />
        <Column fill>
          <Text variant="heading" role="heading">
            {store.brandName}
          </Text>
          <Text variant="caption" color="secondary">
            {describeStore(store)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <StoreHours store={store} />
        <StoreCouponBadge store={store} />
      </Row>
    </CoverHeader>
  );
}
