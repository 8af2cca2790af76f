import type { Order, SubOrder } from '@pasyal/core/contracts/orders';
import { formatAddress } from '@pasyal/core/rules/address';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import {
  formatOrderNumber,
  ORDER_STATUS_LABELS,
  PAYMENT_STATUS_LABELS,
} from '@pasyal/core/rules/orderLabels';
import { isVoidedStatus } from '@pasyal/core/rules/orderStatus';
import type { ReactNode } from 'react';
import { CardSkeleton } from '../../components/CardSkeleton';
import { formatLineName } from '../../components/formatLineName';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { AmountRow } from '../../design-system/components/AmountRow';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { Divider, NotchedDivider } from '../../design-system/components/Divider';
import { ListRow } from '../../design-system/components/ListRow';
import { Logo } from '../../design-system/components/Logo';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import type { ScreenProps } from '../../navigation/params';
import { OrderBill, PaymentRows } from './OrderBill';
import { wasCharged } from './orderState';
import { useOrder } from './useOrder';

const PAYMENT_TONES = {
  pending: 'warning',
  paid: 'success',
  failed: 'error',
  refunded: 'info',
} as const;

function PaymentBadge({ order }: { order: Order }): ReactNode {
  const { status, paymentStatus } = order;
  if (isVoidedStatus(status) && !wasCharged(order))
    return <Badge tone="neutral" label="Not charged" />;
  return <Badge tone={PAYMENT_TONES[paymentStatus]} label={PAYMENT_STATUS_LABELS[paymentStatus]} />;
}

function SubOrderLines({ subOrder }: { subOrder: SubOrder }): ReactNode {
  return (
    <Column gap="xs">
      <Row wrap justify="space-between">
        <Text variant="label">{subOrder.store.brand.name}</Text>
        {isVoidedStatus(subOrder.status) && (
          <Badge tone="error" label={ORDER_STATUS_LABELS[subOrder.status]} />
        )}
      </Row>
      {subOrder.lines.map(line => (
        <AmountRow
          key={line.id}
          label={`${line.qty} × ${formatLineName(line)}${line.outOfStock ? ' (out of stock)' : ''}`}
          value={formatPesos(line.unitPriceCentavos * line.qty)}
        />
      ))}
    </Column>
  );
}

function ReceiptCard({ order }: { order: Order }): ReactNode {
  return (
    <Card>
      <ListRow
        leading={<Logo size={44} />}
        title={order.mall.name}
        subtitle={formatInManila(order.createdAt, 'MMM d, yyyy, h:mm a')}
        trailing={<PaymentBadge order={order} />}
      />
      <NotchedDivider />
      {order.subOrders.map(subOrder => (
        <SubOrderLines key={subOrder.id} subOrder={subOrder} />
      ))}
      <Divider />
      <OrderBill order={order} />
      <NotchedDivider />
      <Column gap="xs">
        <PaymentRows order={order} />
        {order.contactName && <AmountRow label="Ordered by" value={order.contactName} />}
        {order.address && <AmountRow label="Delivery to" value={formatAddress(order.address)} />}
      </Column>
    </Card>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const query = useOrder(route.params.orderId);
  return (
    <Screen>
      <Header
        title="Receipt"
        subtitle={query.currentData && `Order ${formatOrderNumber(query.currentData.number)}`}
      />
      <QueryView query={query} skeleton={<CardSkeleton hasFooter height={420} rowCount={5} />}>
        {order => (
          <ScreenScrollView onRefresh={query.refetch}>
            <ReceiptCard order={order} />
            <Text variant="caption" color="tertiary" align="center">
              Prices include VAT.
            </Text>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
