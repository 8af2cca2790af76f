import type { AdminCommunity, AdminPost } from '@pasyal/core/contracts/admin/communities';
import { formatInteger } from '@pasyal/core/rules/text';
import { MessageSquareText, MessagesSquare } from 'lucide-react';
import type { ReactElement } from 'react';
import { Badge } from '../components/Badge';
import { RecordName, Thumbnail } from '../components/RecordName';
import { formatDateTime } from '../formatDates';
import { RecordFilter, SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import { ListTabs } from '../lists/ListTabs';
import type { Column } from '../lists/RecordTable';

const TABS = { '/communities': 'Communities', '/posts': 'Posts' };
const AUDIENCE_LABELS = { true: 'Members only', false: 'Everyone' };

const COMMUNITY_COLUMNS: Column<AdminCommunity>[] = [
  {
    label: 'Community',
    sortField: 'name',
    render: community => (
      <RecordName
        name={community.name}
        detail={community.description}
        image={<Thumbnail imageUrl={community.iconUrl} Icon={MessagesSquare} />}
      />
    ),
  },
  { label: 'Posts', align: 'right', render: community => formatInteger(community.postCount) },
  { label: 'Members', align: 'right', render: community => formatInteger(community.memberCount) },
];

export function CommunityList(): ReactElement {
  return (
    <ListPage
      title="Communities"
      subtitle="Groups that shoppers join for posts and events"
      createLabel="New community"
      columns={COMMUNITY_COLUMNS}
      sort={{ field: 'name', order: 'ASC' }}
      filters={<SearchFilter label="Search by name" />}
      empty={{
        Icon: MessagesSquare,
        title: 'No communities yet',
        text: 'Bring together runners, pet owners or gamers, then post to them.',
      }}
    >
      <ListTabs tabs={TABS} />
    </ListPage>
  );
}

const POST_COLUMNS: Column<AdminPost>[] = [
  {
    label: 'Post',
    render: post => (
      <RecordName
        name={post.body}
        image={<Thumbnail imageUrl={post.imageUrl} Icon={MessageSquareText} />}
      />
    ),
  },
  { label: 'Community', render: post => post.communityName },
  {
    label: 'Audience',
    render: ({ exclusive }) => (
      <Badge label={AUDIENCE_LABELS[`${exclusive}`]} tone={exclusive ? 'warning' : 'neutral'} />
    ),
  },
  { label: 'Posted', sortField: 'createdAt', render: post => formatDateTime(post.createdAt) },
];

export function PostList(): ReactElement {
  return (
    <ListPage
      title="Communities"
      subtitle="What you’ve posted to each community’s feed"
      createLabel="New post"
      columns={POST_COLUMNS}
      sort={{ field: 'createdAt', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search posts" />
          <RecordFilter
            source="communityId"
            resource="communities"
            label="Community"
            emptyLabel="All communities"
          />
          <SelectFilter
            source="exclusive"
            label="Audience"
            emptyLabel="Any audience"
            options={AUDIENCE_LABELS}
          />
        </>
      }
      empty={{
        Icon: MessageSquareText,
        title: 'No posts yet',
        text: 'Share news, photos and events, with everyone or with members only.',
      }}
    >
      <ListTabs tabs={TABS} />
    </ListPage>
  );
}
