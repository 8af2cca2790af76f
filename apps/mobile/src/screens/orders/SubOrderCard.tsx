import type { Order, OrderLine, SubOrder } from '@pasyal/core/contracts/orders';
import { formatLocalTime } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { ORDER_STATUS_LABELS, STATUS_REASON_LABELS } from '@pasyal/core/rules/orderLabels';
import { formatCode } from '@pasyal/core/rules/text';
import { isVoidedStatus } from '@pasyal/core/rules/orderStatus';
import type { ReactNode } from 'react';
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
import { CancelOrderButton } from './CancelOrderButton';
import { RefundNotices } from './RefundNotices';
import { StatusTimeline } from './StatusTimeline';

function getSubtitle({ store, reason, pickupCode, status }: SubOrder): string {
  if (reason) return STATUS_REASON_LABELS[reason];
  if (!pickupCode) return status === 'pending' ? 'Waiting for the store' : store.location;
  const isAlwaysOpen = store.openTime === store.closeTime;
  return `${store.location} · ${isAlwaysOpen ? 'open 24 hours' : `until ${formatLocalTime(store.closeTime)}`}`;
}

function OrderLineRow({ line }: { line: OrderLine }): ReactNode {
  return (
    <Row gap="md">
      <LineImage url={line.imageUrl} size={40} />
      <Column fill>
        <Text variant="small">{`${line.qty} × ${formatLineName(line)}`}</Text>
        {line.note !== '' && (
          <Text variant="caption" color="tertiary">
            {line.note}
          </Text>
        )}
      </Column>
      {line.outOfStock ? (
        <Badge tone="error" label="Out of stock" />
      ) : (
        <Text variant="amount">{formatPesos(line.unitPriceCentavos * line.qty)}</Text>
      )}
    </Row>
  );
}

export function SubOrderCard({ order, subOrder }: { order: Order; subOrder: SubOrder }): ReactNode {
  const { store, pickupCode, status } = subOrder;
  const hasOtherParts = order.subOrders.some(
    other => other !== subOrder && !isVoidedStatus(other.status),
  );

  return (
    <Card role="group" aria-label={store.brand.name}>
      <ListRow
        leading={<BrandLogo brand={store.brand} size={40} />}
        title={store.brand.name}
        subtitle={getSubtitle(subOrder)}
        trailing={
          <Badge label={ORDER_STATUS_LABELS[status]} tone={getOrderAppearance(subOrder).tone} />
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
      {!isVoidedStatus(subOrder.status) && <StatusTimeline order={order} subOrder={subOrder} />}
      <Divider />
      {subOrder.lines.map(line => (
        <OrderLineRow key={line.id} line={line} />
      ))}
      <RefundNotices order={order} subOrderId={subOrder.id} />
      {subOrder.canCancel && hasOtherParts && (
        <CancelOrderButton order={order} subOrder={subOrder} />
      )}
    </Card>
  );
}
