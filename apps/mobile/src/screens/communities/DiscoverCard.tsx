import type { Community } from '@pasyal/core/contracts/communities';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { Card, CARD_PADDING } from '../../design-system/components/Card';
import { Illustration } from '../../design-system/components/Illustration';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { sizes } from '../../design-system/tokens/layout';
import { formatMemberCount } from './communityText';
import { MembershipButton } from './MembershipButton';

export function DiscoverCard({ community }: { community: Community }): ReactNode {
  const navigation = useNavigation();
  const openCommunity = (): void => navigation.navigate('Community', { communityId: community.id });

  return (
    <Card>
      <Touchable aria-label={`Open ${community.name}`} onPress={openCommunity} style={styles.cover}>
        <RemoteImage
          url={community.coverUrl}
          rendition="detail"
          fallback={<Illustration name="speech" size={72} />}
          style={styles.coverImage}
        />
      </Touchable>
      <Column gap="sm">
        <Row wrap justify="space-between">
          <Touchable onPress={openCommunity} style={styles.title}>
            <Text variant="heading">{community.name}</Text>
            <Text variant="caption" color="tertiary">
              {formatMemberCount(community.memberCount)}
            </Text>
          </Touchable>
          <MembershipButton community={community} />
        </Row>
        {community.description !== '' && (
          <Text variant="small" color="secondary" numberOfLines={3}>
            {community.description}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { marginTop: -CARD_PADDING, marginHorizontal: -CARD_PADDING },
  coverImage: { aspectRatio: 2.7 },
  title: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.tapTarget },
});
