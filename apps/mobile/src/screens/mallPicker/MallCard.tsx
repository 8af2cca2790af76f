import type { ListedMall } from '@pasyal/core/contracts/malls';
import { formatDistance } from '@pasyal/core/rules/distance';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { Icon } from '../../design-system/components/Icon';
import { IllustrationTile } from '../../design-system/components/Illustration';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { radius, spacing } from '../../design-system/tokens/layout';

const IMAGE_SIZE = 62;

interface MallCardProps {
  mall: ListedMall;
  isSelected: boolean;
  onSelect: (mallId: string) => void;
}

export function MallCard({ mall, isSelected, onSelect }: MallCardProps): ReactNode {
  const illustration = (
    <IllustrationTile name="mall" tint={mall.fullService ? 'blue' : 'amber'} size={IMAGE_SIZE} />
  );
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={() => onSelect(mall.id)}
    >
      <Row gap="md">
        <RemoteImage url={mall.imageUrl} fallback={illustration} style={styles.image} />
        <Column fill>
          <Text variant="bodyBold">{mall.name}</Text>
          <Text variant="caption" color="tertiary">{`${mall.city}, ${mall.region}`}</Text>
          <Row style={styles.badgeRow}>
            {mall.fullService ? (
              <Badge tone="success" label="Full service" />
            ) : (
              <Badge tone="warning" label="Deals & services" />
            )}
          </Row>
        </Column>
        <Column align="flex-end" gap="xs">
          {mall.distanceKm !== null && (
            <Text variant="captionBold">{formatDistance(mall.distanceKm)}</Text>
          )}
          {isSelected && <Icon icon={CircleCheck} color="accent" size={22} />}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.field },
  badgeRow: { marginTop: spacing.xs },
});
