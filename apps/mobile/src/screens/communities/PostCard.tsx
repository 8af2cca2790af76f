import type { Post } from '@pasyal/core/contracts/communities';
import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { CommunityIcon } from '../../components/CommunityCard';
import { EventCard } from '../../components/EventCard';
import { RemoteImage } from '../../components/RemoteImage';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { Illustration } from '../../design-system/components/Illustration';
import { ListRow } from '../../design-system/components/ListRow';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { createThemedStyles } from '../../design-system/theme';
import { radius, spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';
import { formatPostAge } from './communityText';
import { JoinButton } from './MembershipButton';

interface PostCardProps {
  post: Post;
  /** Makes the heading open the community, for a feed of several communities. */
  hasCommunityLink?: boolean;
}

function LockedContent({ community }: Pick<Post, 'community'>): ReactNode {
  return (
    <Column align="center" gap="md" style={useStyles().locked}>
      <Illustration name="lock" size={48} />
      <Text variant="small" color="secondary" align="center">
        {`This post is for members of ${community.name}.`}
      </Text>
      <JoinButton community={community} label="Join to read" />
    </Column>
  );
}

export function PostCard({ post, hasCommunityLink = false }: PostCardProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useNow();
  const { community, content } = post;
  const openCommunity = (): void => navigation.navigate('Community', { communityId: community.id });

  return (
    <Card>
      <ListRow
        leading={<CommunityIcon url={community.iconUrl} size={40} />}
        title={community.name}
        maxTitleLines={2}
        subtitle={formatPostAge(post.createdAt, now)}
        trailing={
          post.exclusive && (
            <Badge tone="warning" icon={Crown} label="Members only" style={styles.badge} />
          )
        }
        onPress={hasCommunityLink ? openCommunity : undefined}
      />
      {content ? <Text selectable>{content.body}</Text> : <LockedContent community={community} />}
      {content?.imageUrl && (
        <RemoteImage url={content.imageUrl} rendition="detail" style={styles.image} />
      )}
      {content?.event && <EventCard event={content.event} />}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: { maxWidth: '45%' },
  image: { aspectRatio: 16 / 9, borderRadius: radius.field },
  locked: { padding: spacing.lg, borderRadius: radius.field, backgroundColor: colors.muted },
}));
