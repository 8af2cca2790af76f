import type { JoinedCommunity } from '@pasyal/core/contracts/communities';
import type { EventSummary } from '@pasyal/core/contracts/events';
import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { CardSkeleton } from '../../components/CardSkeleton';
import { CommunityCard } from '../../components/CommunityCard';
import { EventCard } from '../../components/EventCard';
import type { PagedQueryResult } from '../../components/PagedList';
import type { QueryResult } from '../../components/QueryView';
import { Card } from '../../design-system/components/Card';
import { IllustrationTile } from '../../design-system/components/Illustration';
import { LinkButton } from '../../design-system/components/LinkButton';
import { ListRow } from '../../design-system/components/ListRow';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Skeleton, SkeletonBlock } from '../../design-system/components/Skeleton';
import { Row } from '../../design-system/components/Stack';

const EVENT_COUNT = 2;
const COMMUNITY_COUNT = 4;

/** The loading or error state of one section. The rest of the tab stays usable. */
function SectionFallback({
  query,
  skeleton,
}: {
  query: QueryResult<unknown>;
  skeleton: ReactNode;
}): ReactNode {
  if (!query.error || query.isFetching) return <Skeleton>{skeleton}</Skeleton>;
  return (
    <Card>
      <ListRow
        icon={CloudOff}
        title="We couldn’t load this"
        trailing={<LinkButton label="Try again" onPress={() => query.refetch()} />}
      />
    </Card>
  );
}

export function MallEventSection({ query }: { query: PagedQueryResult<EventSummary> }): ReactNode {
  const navigation = useNavigation();
  const events = query.currentData?.pages[0]?.items.slice(0, EVENT_COUNT);
  const openEvents = (): void => navigation.navigate('Events');
  return (
    <>
      <SectionHeader title="Happening here" action={{ label: 'See all', onPress: openEvents }} />
      {!events && (
        <SectionFallback
          query={query}
          skeleton={<CardSkeleton height={94} imageSize={72} count={EVENT_COUNT} />}
        />
      )}
      {events?.length === 0 && (
        <Card>
          <ListRow
            leading={<IllustrationTile name="calendar" tint="purple" size={52} />}
            title="No events here yet"
            subtitle="See what’s on at other Pasyal malls"
            onPress={openEvents}
          />
        </Card>
      )}
      {events?.map(event => (
        <EventCard key={event.id} event={event} />
      ))}
    </>
  );
}

export function CommunitySection({ query }: { query: QueryResult<JoinedCommunity[]> }): ReactNode {
  const navigation = useNavigation();
  const communities = query.currentData?.slice(0, COMMUNITY_COUNT);
  const openDiscover = (): void => navigation.navigate('Communities', { tab: 'discover' });
  return (
    <>
      <SectionHeader
        title="Your communities"
        action={{ label: 'Discover', onPress: openDiscover }}
      />
      {!communities && <SectionFallback query={query} skeleton={<SkeletonBlock height={66} />} />}
      {communities?.length === 0 && (
        <Card>
          <ListRow
            leading={<IllustrationTile name="speech" tint="teal" size={52} />}
            title="Find your people"
            subtitle="Get members-only posts and perks"
            onPress={openDiscover}
          />
        </Card>
      )}
      {communities && communities.length > 0 && (
        <Row wrap gap="md" align="stretch">
          {communities.map(community => (
            <CommunityCard key={community.id} community={community} isCompact />
          ))}
        </Row>
      )}
    </>
  );
}
