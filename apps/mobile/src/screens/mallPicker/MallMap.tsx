import type { ListedMall } from '@pasyal/core/contracts/malls';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../../design-system/components/Stack';
import { createThemedStyles } from '../../design-system/theme';
import { radius, spacing } from '../../design-system/tokens/layout';
import { useServices } from '../../services/Services';
import { MallCard } from './MallCard';

const MAP_SPAN_KM = 30;

interface MallMapProps {
  malls: ListedMall[];
  selectedMall: ListedMall;
  onSelect: (mallId: string) => void;
}

export function MallMap({ malls, selectedMall, onSelect }: MallMapProps): ReactNode {
  const styles = useStyles();
  const { MapView } = useServices();
  const markers = malls.map(({ id, name, lat, lng }) => ({
    id,
    title: name,
    lat,
    lng,
    isSelected: id === selectedMall.id,
  }));

  return (
    <Column fill gap="md" style={styles.container}>
      <View style={styles.map}>
        {MapView && (
          <MapView
            center={selectedMall}
            spanKm={MAP_SPAN_KM}
            markers={markers}
            onMarkerPress={onSelect}
          />
        )}
      </View>
      <MallCard mall={selectedMall} isSelected onSelect={onSelect} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  map: { flex: 1, borderRadius: radius.card, backgroundColor: colors.track, overflow: 'hidden' },
}));
