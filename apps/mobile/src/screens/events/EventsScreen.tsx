import type { EventSummary } from '@pasyal/core/contracts/events';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useListEventsInfiniteQuery, useListRegistrationsQuery } from '../../api/events';
import { CardSkeleton } from '../../components/CardSkeleton';
import { EventCard } from '../../components/EventCard';
import { Header } from '../../components/Header';
import { MallFilterChip } from '../../components/MallFilterChip';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Chip } from '../../design-system/components/Chip';
import { EmptyState } from '../../design-system/components/EmptyState';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import type { ScreenProps } from '../../navigation/params';
import { useMall } from '../../store/hooks';

function renderEvent(event: EventSummary): ReactNode {
  return <EventCard event={event} />;
}

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactNode {
  const [mall, setMall] = useState(useMall());
  const eventsQuery = useListEventsInfiniteQuery({ mallId: mall.id });
  // Each EventCard reads this response to mark the events that the shopper is registered for.
  const registrationsQuery = useListRegistrationsQuery({});

  return (
    <Screen>
      <Header title="Events">
        <HorizontalScroll>
          <MallFilterChip mall={mall} onChange={setMall} />
          <Chip
            icon={Ticket}
            label="My registrations"
            onPress={() => navigation.navigate('MyRegistrations')}
          />
        </HorizontalScroll>
      </Header>
      <PagedList
        query={eventsQuery}
        renderItem={renderEvent}
        resetKey={mall.id}
        onRefresh={() => Promise.all([eventsQuery.refetch(), registrationsQuery.refetch()])}
        skeleton={<CardSkeleton height={94} imageSize={72} count={6} />}
        emptyState={
          <EmptyState
            illustration="calendar"
            tint="purple"
            title="No events here yet"
            message={`Nothing is planned at ${mall.name} right now. Pick another mall above, or check back soon.`}
            action={{ label: 'Check again', onPress: eventsQuery.refetch }}
          />
        }
      />
    </Screen>
  );
}
