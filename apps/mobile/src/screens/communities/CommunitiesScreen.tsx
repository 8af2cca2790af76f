import type { Community, Post } from '@pasyal/core/contracts/communities';
import type { ReactNode } from 'react';
import {
  useListCommunitiesInfiniteQuery,
  useListFeedPostsInfiniteQuery,
  useListJoinedCommunitiesQuery,
} from '../../api/communities';
import { CardSkeleton } from '../../components/CardSkeleton';
import { CommunityCard } from '../../components/CommunityCard';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Button, type ButtonProps } from '../../design-system/components/Button';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import type { ScreenProps } from '../../navigation/params';
import { DiscoverCard } from './DiscoverCard';
import { PostCard } from './PostCard';

const TABS = [
  { value: 'feed', label: 'Feed' },
  { value: 'joined', label: 'Joined' },
  { value: 'discover', label: 'Discover' },
] as const;

function renderPost(post: Post): ReactNode {
  return <PostCard post={post} hasCommunityLink />;
}

function renderCommunity(community: Community): ReactNode {
  return <DiscoverCard community={community} />;
}

function FeedList({ discoverAction }: { discoverAction: ButtonProps }): ReactNode {
  const query = useListFeedPostsInfiniteQuery({});
  return (
    <PagedList
      query={query}
      renderItem={renderPost}
      skeleton={<SkeletonBlock height={220} count={3} />}
      emptyState={
        <EmptyState
          illustration="speech"
          tint="teal"
          title="Your feed is quiet"
          message="Posts and events from the communities you join show up here."
          action={discoverAction}
        />
      }
    />
  );
}

function JoinedList({ discoverAction }: { discoverAction: ButtonProps }): ReactNode {
  const query = useListJoinedCommunitiesQuery({});
  return (
    <QueryView query={query} skeleton={<CardSkeleton height={82} imageSize={52} count={3} />}>
      {communities => (
        <ScreenScrollView onRefresh={query.refetch}>
          {communities.map(community => (
            <CommunityCard key={community.id} community={community} />
          ))}
          {communities.length > 0 ? (
            <Button variant="secondary" {...discoverAction} />
          ) : (
            <EmptyState
              illustration="heart"
              tint="red"
              title="You haven’t joined any yet"
              message="Join a community to read its members-only posts."
              action={discoverAction}
            />
          )}
        </ScreenScrollView>
      )}
    </QueryView>
  );
}

function DiscoverList(): ReactNode {
  const query = useListCommunitiesInfiniteQuery({});
  return (
    <PagedList
      query={query}
      renderItem={renderCommunity}
      skeleton={<SkeletonBlock height={252} count={3} />}
      emptyState={
        <EmptyState
          illustration="speech"
          tint="teal"
          title="No communities yet"
          message="We’re getting the first ones ready. Please check back soon."
          action={{ label: 'Check again', onPress: query.refetch }}
        />
      }
    />
  );
}

export function CommunitiesScreen({ navigation, route }: ScreenProps<'Communities'>): ReactNode {
  // A deep link can carry any text in `tab`.
  const tab = TABS.find(({ value }) => value === route.params?.tab)?.value ?? 'feed';
  const discoverAction = {
    label: 'Discover communities',
    onPress: () => navigation.setParams({ tab: 'discover' }),
  };

  return (
    <Screen>
      <Header title="Communities">
        <SegmentedControl
          options={TABS}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      </Header>
      {tab === 'feed' && <FeedList discoverAction={discoverAction} />}
      {tab === 'joined' && <JoinedList discoverAction={discoverAction} />}
      {tab === 'discover' && <DiscoverList />}
    </Screen>
  );
}
