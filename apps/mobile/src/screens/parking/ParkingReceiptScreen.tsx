import { formatTicketNo } from '@pasyal/core/rules/parkingText';
import type { ReactNode } from 'react';
import { useGetParkingSessionQuery } from '../../api/parking';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import type { ScreenProps } from '../../navigation/params';
import { ReceiptDetails } from './ReceiptDetails';

const POLLING_INTERVAL_MS = 5_000;

function PendingPayment({
  sessionId,
  onRetry,
}: {
  sessionId: string;
  onRetry: () => void;
}): ReactNode {
  // The result is pushed. Polling covers a push channel that is down.
  useGetParkingSessionQuery(
    { sessionId },
    { pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true },
  );
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration="hourglass"
          tint="amber"
          title="Waiting for your payment"
          message="Your receipt appears here once it’s confirmed. If you end up paying twice, we refund the extra."
        />
      </ScreenScrollView>
      <BottomBar>
        <SubmitButton variant="secondary" label="I haven’t paid yet" onPress={onRetry} />
      </BottomBar>
    </>
  );
}

function FailedPayment({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          illustration="card"
          tint="red"
          title="Your payment didn’t go through"
          message="You weren’t charged. Try again, or pay the cashier on your way out."
        />
      </ScreenScrollView>
      <BottomBar>
        <SubmitButton label="Retry payment" onPress={onRetry} />
      </BottomBar>
    </>
  );
}

export function ParkingReceiptScreen({
  navigation,
  route,
}: ScreenProps<'ParkingReceipt'>): ReactNode {
  const { sessionId } = route.params;
  const query = useGetParkingSessionQuery({ sessionId });
  const ticketNo = query.currentData?.ticketNo;
  // The fee may have grown since this payment started, so a retry starts from a new quote.
  const openTicket = (): void => navigation.popTo('Parking', { ticketNo });

  return (
    <Screen>
      <Header
        title={query.currentData?.paidAt ? 'Parking receipt' : 'Parking payment'}
        subtitle={ticketNo && `Ticket ${formatTicketNo(ticketNo)}`}
      />
      <QueryView query={query} skeleton={<SkeletonBlock height={430} />}>
        {session => {
          if (session.paymentStatus === 'pending')
            return <PendingPayment sessionId={sessionId} onRetry={openTicket} />;
          if (session.paymentStatus === 'failed') return <FailedPayment onRetry={openTicket} />;
          return (
            <ReceiptDetails receipt={session} onOpenTicket={openTicket} onRefresh={query.refetch} />
          );
        }}
      </QueryView>
    </Screen>
  );
}
