import type { ParkingSession } from '@pasyal/core/contracts/parking';
import { formatDayAndTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { IllustrationTile } from '../../design-system/components/Illustration';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useNow } from '../../hooks/useNow';

export function ReceiptCard({ receipt }: { receipt: ParkingSession }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  return (
    <Card onPress={() => navigation.navigate('ParkingReceipt', { sessionId: receipt.id })}>
      <Row gap="md">
        <IllustrationTile name="car" tint="amber" size={48} />
        <Column fill>
          <Text variant="bodyBold" numberOfLines={2}>
            {receipt.mallName}
          </Text>
          <Text variant="caption" color="tertiary">
            {formatDayAndTime(receipt.paidAt ?? receipt.quotedAt, now)}
          </Text>
        </Column>
        <Column align="flex-end" gap="xs">
          <Text variant="price">{formatPesos(receipt.feeCentavos)}</Text>
          {receipt.status === 'paid' ? (
            <Badge tone="success" label="Paid" />
          ) : (
            <Badge tone="info" label="Refunded" />
          )}
        </Column>
      </Row>
    </Card>
  );
}
