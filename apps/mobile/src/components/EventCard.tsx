import type { EventSummary } from '@pasyal/core/contracts/events';
import { getEventState, getRemainingCount } from '@pasyal/core/rules/eventState';
import { formatInManila, getLocalDate } from '@pasyal/core/rules/manilaTime';
import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

interface EventCardProps {
  event: EventSummary;
  /** Replaces the event's availability, for a shopper who is registered. */
  badge?: BadgeProps;
  /** Defaults to opening the event. */
  onPress?: () => void;
}

/** Returns nothing while registration is open. */
function getStateBadge(event: EventSummary, now: Date): BadgeProps | undefined {
  const state = getEventState(event, now);
  if (state === 'open') return undefined;
  if (state === 'full') return { tone: 'warning', label: 'Full' };
  if (state === 'cancelled') return { tone: 'error', label: 'Cancelled' };
  const isToday = getLocalDate(event.startsAt) === getLocalDate(now);
  return { tone: 'neutral', label: isToday ? 'Started' : 'Ended' };
}

export function EventCard({ event, badge, onPress }: EventCardProps): ReactNode {
  const navigation = useNavigation();
  const mall = useMall();
  const now = useNow();
  const visibleBadge = badge ?? getStateBadge(event, now);
  const location = event.mallId === mall.id ? event.venue : `${event.venue}, ${event.mallName}`;
  const availability = `${formatCount(getRemainingCount(event), 'spot')} left`;

  return (
    <Card
      onPress={onPress ?? (() => navigation.navigate('Event', { eventId: event.id }))}
      style={styles.card}
    >
      <Row gap="md">
        <RemoteImage
          url={event.imageUrl}
          fallback={<IllustrationTile name="ticket" tint="purple" size={IMAGE_SIZE} />}
          style={styles.image}
        />
        <Column fill>
          <Text variant="footnoteBold" color="error" style={styles.date}>
            {formatInManila(event.startsAt, 'EEE, MMM d · h:mm a')}
          </Text>
          <Text variant="bodyBold" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="tertiary">
            {visibleBadge ? location : `${location} · ${availability}`}
          </Text>
          {visibleBadge && (
            <Row style={styles.badgeRow}>
              <Badge {...visibleBadge} />
            </Row>
          )}
        </Column>
        <Icon icon={ChevronRight} color="tertiary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radius.field },
  date: { textTransform: 'uppercase' },
  badgeRow: { marginTop: spacing.xs },
});
