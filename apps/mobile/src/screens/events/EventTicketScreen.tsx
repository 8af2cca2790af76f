import type { ListedRegistration } from '@pasyal/core/contracts/events';
import { getEventState, isTicketUsable } from '@pasyal/core/rules/eventState';
import { formatDayAndTime } from '@pasyal/core/rules/manilaTime';
import { formatCode } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useListRegistrationsQuery } from '../../api/events';
import { EventRow } from '../../components/EventCard';
import { Header } from '../../components/Header';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { AmountRow } from '../../design-system/components/AmountRow';
import { Button } from '../../design-system/components/Button';
import { Card } from '../../design-system/components/Card';
import { NotchedDivider } from '../../design-system/components/Divider';
import { EmptyState } from '../../design-system/components/EmptyState';
import { Notice } from '../../design-system/components/Notice';
import { QrCode } from '../../design-system/components/QrCode';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { formatHeadcount } from './eventText';
import { RegistrationActions } from './RegistrationActions';

function Ticket({ registration }: { registration: ListedRegistration }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { event, name, headcount, ticketCode, checkedInAt } = registration;
  const state = getEventState(event, now);
  const isUsable = isTicketUsable(event, now);
  const isChangeable = !checkedInAt && (state === 'open' || state === 'full');

  return (
    <>
      {state === 'cancelled' && (
        <Notice
          tone="error"
          title="This event was cancelled"
          message="Your ticket is no longer valid."
        />
      )}
      {state === 'ended' && <Notice tone="neutral" title="This event has ended" />}
      <Card>
        <EventRow event={event} />
        <NotchedDivider />
        {isUsable && (
          <>
            <QrCode
              value={ticketCode}
              text={formatCode(ticketCode, 4)}
              hint="Show this at the entrance. It works offline."
            />
            <NotchedDivider />
          </>
        )}
        <AmountRow label="Name" value={name} />
        <AmountRow label="Admits" value={formatHeadcount(headcount)} />
        {checkedInAt && (
          <AmountRow kind="credit" label="Checked in" value={formatDayAndTime(checkedInAt, now)} />
        )}
      </Card>
      {isChangeable && <RegistrationActions registration={registration} />}
      {!isUsable && (
        <Button
          variant="secondary"
          label="Browse other events"
          onPress={() => navigation.navigate('Events', undefined, { pop: true })}
        />
      )}
    </>
  );
}

export function EventTicketScreen({ navigation, route }: ScreenProps<'EventTicket'>): ReactNode {
  const { eventId } = route.params;
  // The whole list is kept for offline use, so a ticket opens even if it was never viewed online.
  const query = useListRegistrationsQuery({});
  const registration = query.currentData?.find(({ event }) => event.id === eventId);

  function renderContent(): ReactNode {
    if (registration) return <Ticket registration={registration} />;
    if (query.isFetching || query.isError)
      return <QueryFallback query={query} skeleton={<SkeletonBlock height={470} />} />;
    return (
      <EmptyState
        illustration="ticket"
        tint="purple"
        title="No ticket for this event"
        message="You aren’t registered for it."
        action={{ label: 'View event', onPress: () => navigation.popTo('Event', { eventId }) }}
      />
    );
  }

  return (
    <Screen>
      <Header title="Your ticket" />
      <ScreenScrollView onRefresh={query.refetch}>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}
