import type { EventDetail } from '@pasyal/core/contracts/events';
import { formatAvailability, getEventState, isTicketUsable } from '@pasyal/core/rules/eventState';
import { formatInManila, formatTime } from '@pasyal/core/rules/manilaTime';
import { formatInteger } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useGetEventQuery } from '../../api/events';
import { CoverHeader, CoverHeaderSkeleton } from '../../components/CoverHeader';
import { CoverScreen } from '../../components/CoverScreen';
import { QueryView } from '../../components/QueryView';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { ListRow } from '../../design-system/components/ListRow';
import { Notice } from '../../design-system/components/Notice';
import { ProgressBar } from '../../design-system/components/ProgressBar';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Text } from '../../design-system/components/Text';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { CLOSED_REASONS, formatHeadcount } from './eventText';

interface EventSectionProps {
  event: EventDetail;
  now: Date;
}

function EventDetails({ event, now }: EventSectionProps): ReactNode {
  const state = getEventState(event, now);
  return (
    <CoverHeader imageUrl={event.imageUrl} illustration="ticket">
      <Text variant="title" role="heading">
        {event.title}
      </Text>
      <ListRow
        icon={CalendarClock}
        title={formatInManila(event.startsAt, 'EEEE, MMMM d')}
        subtitle={formatTime(event.startsAt)}
      />
      <ListRow icon={MapPin} title={event.venue} subtitle={event.mallName} />
      {(state === 'open' || state === 'full') && (
        <>
          <ListRow
            icon={Users}
            title={state === 'full' ? 'Full' : formatAvailability(event)}
            subtitle={`${formatInteger(event.registeredCount)} of ${formatInteger(event.capacity)} taken`}
          />
          <ProgressBar fraction={event.registeredCount / event.capacity} />
        </>
      )}
    </CoverHeader>
  );
}

function EventNotice({ event, now }: EventSectionProps): ReactNode {
  if (event.isCancelled)
    return (
      <Notice tone="error" title="Cancelled" message="We’re sorry. This event won’t go ahead." />
    );
  if (!event.registration || !isTicketUsable(event, now)) return null;
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      title="You’re going"
      message={`Your ticket admits ${formatHeadcount(event.registration.headcount)}.`}
    />
  );
}

function EventAction({ event, now }: EventSectionProps): ReactNode {
  const navigation = useNavigation();
  const params = { eventId: event.id };
  if (event.registration && isTicketUsable(event, now))
    return (
      <Button
        icon={QrCodeIcon}
        label="View ticket"
        onPress={() => navigation.navigate('EventTicket', params)}
      />
    );
  return (
    <SubmitButton
      label="Register"
      disabledReason={CLOSED_REASONS[getEventState(event, now)]}
      onPress={() => navigation.navigate('EventRegistration', params)}
    />
  );
}

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const query = useGetEventQuery({ eventId: route.params.eventId });
  const now = useNow();
  const skeleton = (
    <>
      <CoverHeaderSkeleton cardHeight={246} />
      <SkeletonBlock width="45%" height={24} />
      <SkeletonBlock height={16} count={4} />
    </>
  );

  return (
    <CoverScreen title={query.currentData?.title}>
      {onScroll => (
        <QueryView query={query} skeleton={skeleton}>
          {event => (
            <>
              <ScreenScrollView onScroll={onScroll} onRefresh={query.refetch}>
                <EventDetails event={event} now={now} />
                <EventNotice event={event} now={now} />
                {event.description !== '' && (
                  <>
                    <SectionHeader title="About this event" />
                    <Text color="secondary">{event.description}</Text>
                  </>
                )}
              </ScreenScrollView>
              <BottomBar>
                <EventAction event={event} now={now} />
              </BottomBar>
            </>
          )}
        </QueryView>
      )}
    </CoverScreen>
  );
}
