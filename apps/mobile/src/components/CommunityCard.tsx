import type { JoinedCommunity } from '@pasyal/core/contracts/communities';
import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../design-system/components/Card';
import { Icon } from '../design-system/components/Icon';
import { IllustrationTile } from '../design-system/components/Illustration';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { radius } from '../design-system/tokens/layout';
import { RemoteImage } from './RemoteImage';

export function CommunityIcon({ url, size }: { url: string | null; size: number }): ReactNode {
  return (
    <RemoteImage
      url={url}
      fallback={<IllustrationTile name="speech" tint="teal" size={size} />}
      style={{ width: size, height: size, borderRadius: radius.pill }}
    />
  );
}

interface CommunityCardProps {
  community: JoinedCommunity;
  /** Shares a wrapping Row with other cards, two to a line where they fit. */
  isCompact?: boolean;
}

export function CommunityCard({ community, isCompact = false }: CommunityCardProps): ReactNode {
  const navigation = useNavigation();
  const hasNewPosts = community.newPostCount > 0;
  return (
    <Card
      onPress={() => navigation.navigate('Community', { communityId: community.id })}
      style={isCompact && styles.compactCard}
    >
      <Row gap={isCompact ? 'sm' : 'md'}>
        <CommunityIcon url={community.iconUrl} size={isCompact ? 44 : 52} />
        <Column fill>
          <Text variant={isCompact ? 'label' : 'bodyBold'} numberOfLines={2}>
            {community.name}
          </Text>
          <Text variant="caption" color={hasNewPosts ? 'accent' : 'tertiary'}>
            {hasNewPosts ? formatCount(community.newPostCount, 'new post') : 'All caught up'}
          </Text>
        </Column>
        {!isCompact && <Icon icon={ChevronRight} color="tertiary" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { flexGrow: 1, flexBasis: 156, justifyContent: 'center', padding: 10 },
});
