import type { PaymentHistoryEntry } from '@pasyal/core/contracts/paymentHistory';
import { formatDay } from '@pasyal/core/rules/manilaTime';
import { formatOrderNumber, PAYMENT_METHOD_LABELS } from '@pasyal/core/rules/orderLabels';
import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useListPaymentHistoryInfiniteQuery } from '../../api/account';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { PaymentCard } from '../../components/PaymentCard';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../design-system/components/EmptyState';
import { IconTile } from '../../design-system/components/IconTile';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';

const BADGES = {
  payment: { label: 'Paid', tone: 'success' },
  refund: { label: 'Refunded', tone: 'info' },
  pendingRefund: { label: 'Refund pending', tone: 'warning' },
} as const;

function EntryCard({ entry }: { entry: PaymentHistoryEntry }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { kind, method, amountCentavos, orderId, orderNumber, parkingSessionId, occurredAt } =
    entry;
  const isRefund = kind !== 'payment';

  function openReceipt(): void {
    if (orderId) navigation.navigate('Receipt', { orderId });
    if (parkingSessionId) navigation.navigate('ParkingReceipt', { sessionId: parkingSessionId });
  }

  return (
    <PaymentCard
      leading={
        isRefund ? (
          <IconTile icon={Undo} tone="success" />
        ) : (
          <IconTile icon={orderId ? ShoppingBag : SquareParking} />
        )
      }
      title={orderNumber ? `Order ${formatOrderNumber(orderNumber)}` : 'Parking'}
      caption={`${formatDay(occurredAt, now)} · ${PAYMENT_METHOD_LABELS[method]}`}
      amountCentavos={amountCentavos}
      isRefund={isRefund}
      badge={BADGES[kind]}
      onPress={openReceipt}
    />
  );
}

function renderEntry(entry: PaymentHistoryEntry): ReactNode {
  return <EntryCard entry={entry} />;
}

export function PaymentHistoryScreen({ navigation }: ScreenProps<'PaymentHistory'>): ReactNode {
  const query = useListPaymentHistoryInfiniteQuery({});
  return (
    <Screen>
      <Header title="Payment history" subtitle="Orders, parking and refunds" />
      <PagedList
        query={query}
        renderItem={renderEntry}
        skeleton={<CardSkeleton height={78} count={7} />}
        emptyState={
          <EmptyState
            illustration="card"
            title="No payments yet"
            message="What you pay for orders and parking, and any refunds, will be listed here."
            action={{
              label: 'Browse the mall',
              onPress: () => navigation.popTo('Main', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
