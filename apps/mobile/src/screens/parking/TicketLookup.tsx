import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useGetParkingQuoteQuery } from '../../api/parking';
import { getRequestError, type RequestErrorCode } from '../../api/RequestError';
import { CardSkeleton } from '../../components/CardSkeleton';
import { QueryView } from '../../components/QueryView';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState, type EmptyStateProps } from '../../design-system/components/EmptyState';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { useMall } from '../../store/hooks';
import { PaidTicket, UnpaidTicket } from './TicketQuote';

const QUOTE_REFRESH_INTERVAL_MS = 60_000;

const TICKET_ERROR_STATES: Partial<
  Record<RequestErrorCode, Pick<EmptyStateProps, 'illustration' | 'title'>>
> = {
  PARKING_TICKET_UNKNOWN: { illustration: 'magnifier', title: 'Ticket not found' },
  PARKING_TICKET_OTHER_MALL: { illustration: 'pin', title: 'Parked at another mall?' },
  PARKING_TICKET_EXITED: { illustration: 'car', title: 'This ticket is closed' },
};

export function TicketLookup({ ticketNo }: { ticketNo: string }): ReactNode {
  const navigation = useNavigation();
  const mallId = useMall().id;
  const pollingInterval = useIsFocused() ? QUOTE_REFRESH_INTERVAL_MS : 0;
  const query = useGetParkingQuoteQuery(
    { mallId, ticketNo },
    { pollingInterval, skipPollingIfUnfocused: true },
  );
  const errorCode = getRequestError(query.error)?.code;
  const errorState = errorCode && TICKET_ERROR_STATES[errorCode];

  if (errorState) {
    const action =
      errorCode === 'PARKING_TICKET_OTHER_MALL'
        ? { label: 'Switch mall', onPress: () => navigation.navigate('MallPicker') }
        : { label: 'Scan a ticket', onPress: () => navigation.navigate('ParkingScanner') };
    return (
      <ScreenScrollView onRefresh={query.refetch}>
        <EmptyState
          {...errorState}
          tint="amber"
          message={getErrorMessage(query.error)}
          action={action}
        />
      </ScreenScrollView>
    );
  }

  const skeleton = (
    <>
      <SkeletonBlock height={340} />
      <SkeletonBlock height={44} />
      <CardSkeleton height={186} rowCount={3} />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {quote =>
        quote.amountDueCentavos > 0 ? (
          <UnpaidTicket quote={quote} onRefresh={query.refetch} />
        ) : (
          <PaidTicket quote={quote} onRefresh={query.refetch} />
        )
      }
    </QueryView>
  );
}
