import type { MemberOffer } from '@pasyal/core/contracts/loyalty';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { BrandLogo } from '../../components/BrandLogo';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { NotchedDivider } from '../../design-system/components/Divider';
import { ListRow } from '../../design-system/components/ListRow';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';

export function MemberOfferCard({ offer }: { offer: MemberOffer }): ReactNode {
  return (
    <Card accessible>
      <ListRow
        leading={<BrandLogo brand={offer.brand} size={46} />}
        title={offer.title}
        subtitle={offer.brand.name}
      />
      <NotchedDivider />
      <Row gap="md">
        <Column fill>
          <Text variant="caption" color="secondary">
            {offer.terms || 'Show your card at the counter.'}
          </Text>
        </Column>
        <Badge tone="info" icon={Clock} label={`Until ${formatInManila(offer.validTo, 'MMM d')}`} />
      </Row>
    </Card>
  );
}
