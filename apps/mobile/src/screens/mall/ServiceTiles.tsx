import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../design-system/components/Card';
import { Illustration } from '../../design-system/components/Illustration';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import type { IllustrationName } from '../../design-system/tokens/illustrations';
import { spacing } from '../../design-system/tokens/layout';

interface ServiceTileProps {
  label: string;
  illustration: IllustrationName;
  onPress: () => void;
  isWide?: boolean;
}

function ServiceTile({ label, illustration, onPress, isWide }: ServiceTileProps): ReactNode {
  return (
    <Card onPress={onPress} style={[styles.tile, isWide ? styles.wideTile : styles.regularTile]}>
      <Illustration name={illustration} size={40} />
      <Text
        variant="footnoteBold"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Card>
  );
}

export function ServiceTiles({ hasCommunities }: { hasCommunities: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row align="stretch">
      <ServiceTile
        label="Parking"
        illustration="car"
        onPress={() => navigation.navigate('Parking')}
      />
      <ServiceTile
        label="Stores"
        illustration="mall"
        onPress={() => navigation.navigate('StoreList')}
      />
      <ServiceTile
        label="Events"
        illustration="ticket"
        onPress={() => navigation.navigate('Events')}
      />
      <ServiceTile
        label="Communities"
        illustration="speech"
        isWide
        onPress={() =>
          navigation.navigate('Communities', { tab: hasCommunities ? 'feed' : 'discover' })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  regularTile: { flex: 1 },
  // Fits "Communities", the longest label. Yoga would add a flex share on top of a minWidth.
  wideTile: { width: 92 },
});
