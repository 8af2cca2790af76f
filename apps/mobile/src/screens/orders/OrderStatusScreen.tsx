import type { Order } from '@pasyal/core/contracts/orders';
import { formatDayAndTime } from '@pasyal/core/rules/manilaTime';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { IconButton } from '../../design-system/components/IconButton';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { OrderPlaced } from './OrderPlaced';
import { OrderTracking } from './OrderTracking';
import { PaymentDue } from './PaymentDue';
import { useOrder } from './useOrder';

function getSubtitle(order: Order, now: Date): string {
  if (order.mode === 'pickup') return `Pickup at ${order.mall.name}`;
  return formatDayAndTime(order.createdAt, now);
}

/** The payment page links back here, so paying, the confirmation and tracking share this route. */
export function OrderStatusScreen({ navigation, route }: ScreenProps<'OrderStatus'>): ReactNode {
  const { orderId, isNew } = route.params;
  const now = useNow();
  const query = useOrder(orderId);
  const order = query.currentData;
  // The order whose confirmation is due: it was just placed, or this screen saw it unpaid.
  const [newOrderId, setNewOrderId] = useState(isNew ? orderId : null);
  if (order?.paymentDueAt && newOrderId !== orderId) setNewOrderId(orderId);

  if (order?.id === newOrderId && order.status === 'pending' && !order.paymentDueAt) {
    return (
      <Screen>
        <OrderPlaced order={order} onViewOrder={() => setNewOrderId(null)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header
        title={order ? `Order ${formatOrderNumber(order.number)}` : 'Order'}
        subtitle={order && getSubtitle(order, now)}
        actions={
          order && (
            <IconButton
              icon={ReceiptText}
              label="Receipt"
              onPress={() => navigation.navigate('Receipt', { orderId })}
            />
          )
        }
      />
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={150} />
            <CardSkeleton height={230} rowCount={3} count={2} />
          </>
        }
      >
        {loadedOrder =>
          loadedOrder.paymentDueAt ? (
            <PaymentDue
              order={loadedOrder}
              dueAt={loadedOrder.paymentDueAt}
              onRefresh={query.refetch}
            />
          ) : (
            <OrderTracking order={loadedOrder} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}
