import type { EventSummary } from '@pasyal/core/contracts/events';
import { formatAvailability, getEventState, type EventState } from '@pasyal/core/rules/eventState';
import { formatInManila } from '@pasyal/core/rules/manilaTime';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsRegistered } from '../api/events';
import { Badge, type BadgeProps } from '../design-system/components/Badge';
import { Card } from '../design-system/components/Card';
import { Icon } from '../design-system/components/Icon';
import { IllustrationTile } from '../design-system/components/Illustration';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { radius, spacing } from '../design-system/tokens/layout';
import { useNow } from '../hooks/useNow';
import { useMall } from '../store/hooks';
import { RemoteImage } from './RemoteImage';

const IMAGE_SIZE = 72;
const NO_BREAK_SPACE = '\u00A0';

const REGISTERED_BADGE: BadgeProps = { tone: 'success', icon: Check, label: 'You’re going' };
const STATE_BADGES: Record<EventState, BadgeProps | undefined> = {
  open: undefined,
  full: { tone: 'warning', label: 'Full' },
  started: { tone: 'info', label: 'Started' },
  ended: { tone: 'neutral', label: 'Ended' },
  cancelled: { tone: 'error', label: 'Cancelled' },
};

interface EventRowProps {
  event: EventSummary;
  caption?: string;
  badge?: BadgeProps;
  trailing?: ReactNode;
}

/** An event's image beside its time, title and `caption`, which defaults to its location. */
export function EventRow({
  event,
  caption = `${event.venue}, ${event.mallName}`,
  badge,
  trailing,
}: EventRowProps): ReactNode {
  return (
    <Row gap="md">
      <RemoteImage
        url={event.imageUrl}
        fallback={<IllustrationTile name="ticket" tint="purple" size={IMAGE_SIZE} />}
        style={styles.image}
      />
      <Column fill>
        <Text variant="footnoteBold" color="error" style={styles.date}>
          {formatInManila(event.startsAt, `EEE, MMM d · h:mm${NO_BREAK_SPACE}a`)}
        </Text>
        <Text variant="bodyBold" numberOfLines={3}>
          {event.title}
        </Text>
        <Text variant="caption" color="tertiary">
          {caption}
        </Text>
        {badge && (
          <Row style={styles.badgeRow}>
            <Badge {...badge} />
          </Row>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

interface EventCardProps {
  event: EventSummary;
  destination?: 'Event' | 'EventTicket';
}

export function EventCard({ event, destination = 'Event' }: EventCardProps): ReactNode {
  const navigation = useNavigation();
  const mall = useMall();
  const state = getEventState(event, useNow());
  const isAttending = useIsRegistered(event.id) && (state === 'open' || state === 'full');
  const badge = isAttending ? REGISTERED_BADGE : STATE_BADGES[state];
  const location = event.mallId === mall.id ? event.venue : `${event.venue}, ${event.mallName}`;
  const availability = formatAvailability(event).replaceAll(' ', NO_BREAK_SPACE);

  return (
    <Card
      onPress={() => navigation.navigate(destination, { eventId: event.id })}
      style={styles.card}
    >
      <EventRow
        event={event}
        caption={badge ? location : `${location} · ${availability}`}
        badge={badge}
        trailing={<Icon icon={ChevronRight} color="tertiary" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.field },
  date: { textTransform: 'uppercase' },
  badgeRow: { marginTop: spacing.xs },
});
