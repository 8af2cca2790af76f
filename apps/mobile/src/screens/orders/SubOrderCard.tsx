import type { Order, OrderLine, SubOrder } from '@pasyal/core/contracts/orders';
import { formatLocalTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import {
  formatOrderStatus,
  ORDER_STATUS_LABELS,
  STATUS_REASON_LABELS,
} from '@pasyal/core/rules/orderLabels';
import { isVoidedStatus } from '@pasyal/core/rules/orderStatus';
import { formatCode } from '@pasyal/core/rules/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandLogo } from '../../components/BrandLogo';
import { formatLineName } from '../../components/formatLineName';
import { LineImage } from '../../components/LineImage';
import { getOrderAppearance } from '../../components/orderAppearance';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { Divider, NotchedDivider } from '../../design-system/components/Divider';
import { ListRow } from '../../design-system/components/ListRow';
import { QrCode } from '../../design-system/components/QrCode';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { spacing } from '../../design-system/tokens/layout';
import { CancelOrderButton } from './CancelOrderButton';
import { RefundNotices } from './RefundNotices';
import { StatusTimeline } from './StatusTimeline';

function getSubtitle({ store, reason, pickupCode, status }: SubOrder): string {
  if (reason) return STATUS_REASON_LABELS[reason];
  if (!pickupCode) return status === 'pending' ? 'Waiting for the store' : store.location;
  const isAlwaysOpen = store.openTime === store.closeTime;
  const hours = isAlwaysOpen ? '24 hours' : `until ${formatLocalTime(store.closeTime)}`;
  return store.location === '' ? `Open ${hours}` : `${store.location} · ${hours}`;
}

function OrderLineRow({ line, isVoided }: { line: OrderLine; isVoided: boolean }): ReactNode {
  return (
    <Row gap="md">
      <LineImage url={line.imageUrl} size={40} />
      <Row fill wrap style={styles.lineContent}>
        <Column style={styles.lineText}>
          <Text variant="small">{`${line.qty} × ${formatLineName(line)}`}</Text>
          {line.note !== '' && (
            <Text variant="caption" color="tertiary">
              {line.note}
            </Text>
          )}
        </Column>
        {line.outOfStock && !isVoided ? (
          <Badge tone="error" label="Out of stock" />
        ) : (
          <Text
            variant="amount"
            color={isVoided ? 'tertiary' : 'primary'}
            style={isVoided && styles.voidedAmount}
          >
            {formatPesos(line.unitPriceCentavos * line.qty)}
          </Text>
        )}
      </Row>
    </Row>
  );
}

export function SubOrderCard({ order, subOrder }: { order: Order; subOrder: SubOrder }): ReactNode {
  const { store, pickupCode, status } = subOrder;
  const isVoided = isVoidedStatus(status);
  const hasOtherSubOrders = order.subOrders.some(
    other => other !== subOrder && !isVoidedStatus(other.status),
  );

  return (
    <Card role="group" aria-label={store.brand.name}>
      <ListRow
        leading={<BrandLogo brand={store.brand} size={40} />}
        title={store.brand.name}
        subtitle={getSubtitle(subOrder)}
        trailing={
          <Badge
            label={
              status === 'completed'
                ? formatOrderStatus({ status, mode: order.mode })
                : ORDER_STATUS_LABELS[status]
            }
            tone={getOrderAppearance(subOrder).tone}
          />
        }
      />
      {pickupCode && (
        <>
          <NotchedDivider />
          <QrCode
            value={pickupCode}
            text={formatCode(pickupCode, 3)}
            hint={`Show this at the counter${status === 'ready' ? '' : ' once it’s ready'}. It works offline.`}
          />
          <Divider />
        </>
      )}
      {!isVoided && <StatusTimeline order={order} subOrder={subOrder} />}
      <Divider />
      {subOrder.lines.map(line => (
        <OrderLineRow key={line.id} line={line} isVoided={isVoided} />
      ))}
      <RefundNotices order={order} subOrderId={subOrder.id} />
      {subOrder.canCancel && hasOtherSubOrders && (
        <CancelOrderButton order={order} subOrder={subOrder} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  lineContent: { gap: 0, columnGap: spacing.md },
  // With less width than flexBasis, the amount wraps below the text.
  lineText: { flexGrow: 1, flexBasis: '55%' },
  voidedAmount: { textDecorationLine: 'line-through' },
});
