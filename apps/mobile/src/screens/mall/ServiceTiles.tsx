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
}

function ServiceTile({ label, illustration, onPress }: ServiceTileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Illustration name={illustration} size={40} />
      <Text variant="footnoteBold" align="center" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

export function ServiceTiles({ hasCommunities }: { hasCommunities: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row wrap align="stretch">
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
        onPress={() =>
          navigation.navigate('Communities', { tab: hasCommunities ? 'feed' : 'discover' })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // A tile is never narrower than its label, so no label breaks on a small phone or with large text.
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  label: { minWidth: 48 },
});
