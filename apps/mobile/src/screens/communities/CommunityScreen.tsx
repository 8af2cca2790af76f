import type { Community, Post } from '@pasyal/core/contracts/communities';
import type { EventSummary } from '@pasyal/core/contracts/events';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  useGetCommunityQuery,
  useListCommunityEventsInfiniteQuery,
  useListCommunityPostsInfiniteQuery,
  useMarkCommunityReadMutation,
} from '../../api/communities';
import { CoverHeader, CoverHeaderSkeleton } from '../../components/CoverHeader';
import { CoverScreen, type ScrollHandler } from '../../components/CoverScreen';
import { EventCard } from '../../components/EventCard';
import { PagedList } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import type { ScreenProps } from '../../navigation/params';
import { formatMemberCount } from './communityText';
import { MembershipButton } from './MembershipButton';
import { PostCard } from './PostCard';

const TABS = [
  { value: 'posts', label: 'Posts' },
  { value: 'events', label: 'Events' },
] as const;

type Tab = (typeof TABS)[number]['value'];

function renderItem(item: Post | EventSummary): ReactNode {
  return 'community' in item ? <PostCard post={item} /> : <EventCard event={item} />;
}

function CommunityHeader({ community }: { community: Community }): ReactNode {
  return (
    <CoverHeader imageUrl={community.coverUrl} illustration="speech">
      <Row wrap justify="space-between">
        <Column style={styles.title}>
          <Text variant="heading" role="heading">
            {community.name}
          </Text>
          <Text variant="caption" color="secondary">
            {formatMemberCount(community.memberCount)}
          </Text>
        </Column>
        <MembershipButton community={community} />
      </Row>
      {community.description !== '' && (
        <Text variant="small" color="secondary">
          {community.description}
        </Text>
      )}
    </CoverHeader>
  );
}

function EmptyTab({ tab, isMember }: { tab: Tab; isMember: boolean }): ReactNode {
  const navigation = useNavigation();
  if (tab === 'posts') {
    return (
      <EmptyState
        illustration="speech"
        tint="teal"
        title="No posts yet"
        message="News and perks from this community will show up here."
      />
    );
  }
  return (
    <EmptyState
      illustration="calendar"
      tint="purple"
      title={isMember ? 'No upcoming events' : 'No public events'}
      message={
        isMember
          ? 'Events that this community shares will show up here.'
          : 'Join to see any members-only events.'
      }
      action={{ label: 'Browse mall events', onPress: () => navigation.navigate('Events') }}
    />
  );
}

function CommunityContent({
  community,
  onScroll,
  onRefresh,
}: {
  community: Community;
  onScroll: ScrollHandler;
  onRefresh: () => unknown;
}): ReactNode {
  const { id: communityId, isMember } = community;
  const [tab, setTab] = useState<Tab>('posts');
  const postsQuery = useListCommunityPostsInfiniteQuery({ communityId });
  const eventsQuery = useListCommunityEventsInfiniteQuery(
    { communityId },
    { skip: tab !== 'events' },
  );
  const tabQuery = tab === 'posts' ? postsQuery : eventsQuery;
  const [markCommunityRead] = useMarkCommunityReadMutation();
  const latestPostId = postsQuery.currentData?.pages[0]?.items[0]?.id;

  useEffect(() => {
    if (isMember && latestPostId) void markCommunityRead({ communityId });
  }, [communityId, isMember, latestPostId, markCommunityRead]);

  return (
    <PagedList<Post | EventSummary>
      query={tabQuery}
      onRefresh={() => Promise.all([onRefresh(), tabQuery.refetch()])}
      renderItem={renderItem}
      onScroll={onScroll}
      header={
        <>
          <CommunityHeader community={community} />
          <SegmentedControl options={TABS} value={tab} onChange={setTab} />
        </>
      }
      skeleton={<SkeletonBlock height={tab === 'posts' ? 220 : 94} count={2} />}
      emptyState={<EmptyTab tab={tab} isMember={isMember} />}
    />
  );
}

export function CommunityScreen({ route }: ScreenProps<'Community'>): ReactNode {
  const query = useGetCommunityQuery({ communityId: route.params.communityId });
  const skeleton = (
    <>
      <CoverHeaderSkeleton cardHeight={126} />
      <SkeletonBlock height={46} />
      <SkeletonBlock height={220} count={2} />
    </>
  );
  return (
    <CoverScreen title={query.currentData?.name}>
      {onScroll => (
        <QueryView query={query} skeleton={skeleton}>
          {community => (
            <CommunityContent community={community} onScroll={onScroll} onRefresh={query.refetch} />
          )}
        </QueryView>
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
