import type { OrderStatus } from '@pasyal/core/contracts/enums';
import type { ActiveOrder } from '@pasyal/core/contracts/orders';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import { formatOrderNumber, formatOrderStatus } from '@pasyal/core/rules/orderLabels';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../design-system/components/Card';
import { Icon } from '../design-system/components/Icon';
import { IllustrationTile } from '../design-system/components/Illustration';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { createThemedStyles } from '../design-system/theme';
import { radius } from '../design-system/tokens/layout';
import { getOrderAppearance } from './orderAppearance';

const PROGRESS_STATUSES: OrderStatus[] = ['pending', 'accepted', 'ready', 'out_for_delivery'];

export function ActiveOrderCard({ order }: { order: ActiveOrder }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const statusIndex = PROGRESS_STATUSES.indexOf(order.status);

  return (
    <Card onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}>
      <Row gap="md">
        <IllustrationTile
          name={getOrderAppearance(order).illustration}
          tint={order.paymentDueAt ? 'amber' : 'blue'}
          size={52}
        />
        <Column fill>
          <Text variant="bodyBold">{formatOrderStatus(order)}</Text>
          <Text variant="caption" color="tertiary" numberOfLines={1}>
            {formatOrderNumber(order.number)} · {order.brandNames.join(', ')}
          </Text>
          {order.paymentDueAt ? (
            <Text variant="captionBold" color="warning">
              Pay by {formatTime(order.paymentDueAt)} to keep it
            </Text>
          ) : (
            <Row gap="xs" style={styles.progress}>
              {PROGRESS_STATUSES.map((status, index) => (
                <View
                  key={status}
                  style={[styles.segment, index <= statusIndex && styles.reachedSegment]}
                />
              ))}
            </Row>
          )}
        </Column>
        <Icon icon={ChevronRight} color="tertiary" />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: { marginTop: 6 },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.accent },
}));
