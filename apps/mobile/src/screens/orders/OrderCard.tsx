import type { OrderSummary } from '@pasyal/core/contracts/orders';
import { formatDayAndTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { getListedTotal } from '@pasyal/core/rules/orderAmounts';
import {
  formatOrderNumber,
  formatOrderStatus,
  ORDER_MODE_LABELS,
} from '@pasyal/core/rules/orderLabels';
import { isActiveStatus, isVoidedStatus } from '@pasyal/core/rules/orderStatus';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LineImage } from '../../components/LineImage';
import { getOrderAppearance } from '../../components/orderAppearance';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { NotchedDivider } from '../../design-system/components/Divider';
import { Icon } from '../../design-system/components/Icon';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useNow } from '../../hooks/useNow';

function getActionLabel(order: OrderSummary): string {
  if (order.paymentDueAt) return order.paymentStatus === 'failed' ? 'Retry payment' : 'Pay now';
  if (!isActiveStatus(order.status)) return 'View order';
  return order.mode === 'pickup' ? 'Show pickup code' : 'Track order';
}

export function OrderCard({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const otherStoreCount = order.brandNames.length - 1;

  return (
    <Card onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="bodyBold">{`Order ${formatOrderNumber(order.number)}`}</Text>
          <Badge label={formatOrderStatus(order)} tone={getOrderAppearance(order).tone} />
        </Row>
        <Text variant="caption" color="tertiary">
          {formatDayAndTime(order.createdAt, now)} · {ORDER_MODE_LABELS[order.mode]}
        </Text>
      </Column>
      <Row>
        {order.imageUrls.map((url, index) => (
          <LineImage key={index} url={url} size={44} />
        ))}
        <Text variant="small" color="secondary" numberOfLines={2} style={styles.brandNames}>
          {order.brandNames[0]}
          {otherStoreCount > 0 && ` and ${otherStoreCount} more`}
        </Text>
      </Row>
      <NotchedDivider />
      <Row wrap justify="space-between">
        <Text variant="price" color={isVoidedStatus(order.status) ? 'tertiary' : 'primary'}>
          {formatPesos(getListedTotal(order))}
        </Text>
        <Row gap="xs">
          <Text variant="label" color="accent">
            {getActionLabel(order)}
          </Text>
          <Icon icon={ChevronRight} color="accent" size={16} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ brandNames: { flex: 1 } });
