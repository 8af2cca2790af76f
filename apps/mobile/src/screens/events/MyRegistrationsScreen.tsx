import type { EventSummary } from '@pasyal/core/contracts/events';
import { isTicketUsable } from '@pasyal/core/rules/eventState';
import type { ReactNode } from 'react';
import { useListRegistrationsQuery } from '../../api/events';
import { CardSkeleton } from '../../components/CardSkeleton';
import { EventCard } from '../../components/EventCard';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';

function TicketSection({ title, events }: { title: string; events: EventSummary[] }): ReactNode {
  if (events.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      {events.map(event => (
        <EventCard key={event.id} event={event} destination="EventTicket" />
      ))}
    </>
  );
}

export function MyRegistrationsScreen({ navigation }: ScreenProps<'MyRegistrations'>): ReactNode {
  const query = useListRegistrationsQuery({});
  const now = useNow();
  const events = query.currentData?.map(({ event }) => event) ?? [];
  const upcomingEvents = events.filter(event => isTicketUsable(event, now)).reverse();
  const pastEvents = events.filter(event => !isTicketUsable(event, now));
  const skeleton = (
    <>
      <SkeletonBlock width={110} height={28} />
      <CardSkeleton height={104} imageSize={72} count={3} />
    </>
  );

  return (
    <Screen>
      <Header title="My registrations" />
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <ScreenScrollView onRefresh={query.refetch}>
            <TicketSection title="Upcoming" events={upcomingEvents} />
            <TicketSection title="Past or cancelled" events={pastEvents} />
            {events.length === 0 && (
              <EmptyState
                illustration="ticket"
                tint="purple"
                title="No registrations yet"
                message="Register for an event and your ticket will be here, even offline."
                action={{ label: 'Browse events', onPress: () => navigation.popTo('Events') }}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
