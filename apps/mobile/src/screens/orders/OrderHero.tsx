import type { Order } from '@pasyal/core/contracts/orders';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import { formatOrderStatus, STATUS_REASON_LABELS } from '@pasyal/core/rules/orderLabels';
import { isActiveStatus } from '@pasyal/core/rules/orderStatus';
import { formatCode } from '@pasyal/core/rules/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getOrderAppearance } from '../../components/orderAppearance';
import { Badge } from '../../design-system/components/Badge';
import { BrandPanel } from '../../design-system/components/BrandPanel';
import { Illustration } from '../../design-system/components/Illustration';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useNow } from '../../hooks/useNow';
import { describeArrival, wasCharged } from './orderState';

function describeCancellation(order: Order): string {
  const [reason, ...otherReasons] = new Set(order.subOrders.map(subOrder => subOrder.reason));
  const cause =
    reason && otherReasons.length === 0 ? STATUS_REASON_LABELS[reason] : 'No items are left';
  return `${cause}. ${wasCharged(order) ? 'See your refund below.' : 'You weren’t charged.'}`;
}

function describeProgress(order: Order): string {
  switch (order.status) {
    case 'pending':
      return `Waiting for ${order.subOrders.length > 1 ? 'every' : 'the'} store to accept.`;
    case 'accepted':
      return 'Your items are being prepared.';
    case 'ready':
      return 'Packed and waiting for a rider.';
    case 'out_for_delivery':
      return `Left the mall at ${formatTime(order.dispatchedAt ?? order.createdAt)}.`;
    case 'completed':
      return `Thanks for shopping at ${order.mall.name}.`;
    case 'cancelled':
    case 'rejected':
      return describeCancellation(order);
  }
}

export function OrderHero({ order }: { order: Order }): ReactNode {
  const now = useNow();
  return (
    <BrandPanel style={styles.hero}>
      <Column fill gap="xs" align="flex-start">
        {isActiveStatus(order.status) && (
          <Badge tone="gold" label={describeArrival(order, now).toUpperCase()} />
        )}
        <Text variant="title" color="white" role="heading">
          {formatOrderStatus(order)}
        </Text>
        <Text variant="small" color="whiteMuted">
          {describeProgress(order)}
        </Text>
        {order.deliveryCode && (
          <Text variant="small" color="whiteMuted">
            Delivery code:{' '}
            <Text variant="bodyBold" color="white">
              {formatCode(order.deliveryCode, 1, '\u00a0')}
            </Text>
          </Text>
        )}
      </Column>
      <Illustration name={getOrderAppearance(order).illustration} size={92} />
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
});
