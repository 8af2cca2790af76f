import type { StaffOrder } from '@pasyal/core/contracts/staffOrders';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import Bike from 'lucide-react-native/icons/bike';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../design-system/components/Badge';
import { Button } from '../../design-system/components/Button';
import { Card } from '../../design-system/components/Card';
import { Divider } from '../../design-system/components/Divider';
import { IconButton } from '../../design-system/components/IconButton';
import { Notice } from '../../design-system/components/Notice';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { radius } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';
import { useIsOffline } from '../../store/hooks';
import { StaffOrderLine } from './StaffOrderLine';
import { getWaitingBadge, isAcceptDeadlineNear } from './waitingTime';

interface StaffOrderCardProps {
  order: StaffOrder;
  onAdvance: () => Promise<void>;
  onOutOfStock: () => void;
  onReject: () => void;
}

function describeOrder({ mode, isNextDay, subtotal, isCashOnDelivery }: StaffOrder): string {
  const delivery = isNextDay ? 'Delivery tomorrow' : 'Delivery today';
  return [
    mode === 'pickup' ? 'Pickup' : delivery,
    formatPesos(subtotal),
    isCashOnDelivery ? 'Cash on delivery' : 'Paid',
  ].join(' · ');
}

function OrderActions({
  order,
  onAdvance,
  onOutOfStock,
  onReject,
}: StaffOrderCardProps): ReactNode {
  const isOffline = useIsOffline();
  const orderName = `order ${formatOrderNumber(order.orderNumber)}`;
  const label = order.status === 'pending' ? 'Accept' : 'Mark ready';

  return (
    <Row wrap>
      <IconButton
        icon={X}
        color="error"
        label={`Reject, ${orderName}`}
        disabled={isOffline}
        onPress={onReject}
        style={styles.rejectButton}
      />
      <Button
        variant="danger"
        size="small"
        label="Out of stock"
        accessibilityLabel={`Out of stock, ${orderName}`}
        disabled={isOffline}
        onPress={onOutOfStock}
        style={styles.secondaryButton}
      />
      <Button
        size="small"
        label={label}
        accessibilityLabel={`${label}, ${orderName}`}
        disabled={isOffline}
        onPress={onAdvance}
        style={styles.primaryButton}
      />
    </Row>
  );
}

function HandoverNotice({ order }: { order: StaffOrder }): ReactNode {
  if (order.mode === 'delivery') {
    return (
      <Notice
        tone="info"
        icon={Bike}
        title="Waiting for the rider"
        message="Check the order number when you hand it over."
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon={ScanLine}
      title={`Waiting for ${order.contactName ?? 'the shopper'}`}
      message="Scan their pickup code to hand it over."
    />
  );
}

export function StaffOrderCard(props: StaffOrderCardProps): ReactNode {
  const { order } = props;
  const now = useNow();
  return (
    <Card>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="heading" role="heading">
            {formatOrderNumber(order.orderNumber)}
          </Text>
          <Badge {...getWaitingBadge(order, now)} />
        </Row>
        <Text variant="caption" color="tertiary">
          {describeOrder(order)}
        </Text>
      </Column>
      <Divider />
      <Column gap="sm">
        {order.lines.map(line => (
          <StaffOrderLine key={line.id} line={line} />
        ))}
      </Column>
      {isAcceptDeadlineNear(order, now) && (
        <Text variant="captionBold" color="error">
          {`Accept by ${formatTime(order.acceptDueAt)}, or it’s rejected automatically`}
        </Text>
      )}
      {/* The list recycles cards. The key keeps a button's spinner with its own order. */}
      {order.status === 'ready' ? (
        <HandoverNotice order={order} />
      ) : (
        <OrderActions key={order.id} {...props} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rejectButton: { borderRadius: radius.pill },
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 20, minWidth: 112 },
});
