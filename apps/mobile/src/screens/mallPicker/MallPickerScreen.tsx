import type { ListedMall } from '@pasyal/core/contracts/malls';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { CardSkeleton } from '../../components/CardSkeleton';
import { ChooseMallButton } from '../../components/ChooseMallButton';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BottomBar } from '../../design-system/components/BottomBar';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SearchField } from '../../design-system/components/SearchField';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { ScreenProps } from '../../navigation/params';
import { useServices } from '../../services/Services';
import { useUser } from '../../store/hooks';
import { LocationStatus } from './LocationStatus';
import { MallCard } from './MallCard';
import { MallMap } from './MallMap';
import { useDeviceLocation } from './useDeviceLocation';
import { useNearbyMalls } from './useNearbyMalls';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List', icon: List },
  { value: 'map', label: 'Map', icon: MapIcon },
] as const;

function normalizeText(text: string): string {
  return text.toLowerCase().replaceAll('ñ', 'n');
}

function filterMalls(malls: ListedMall[], searchText: string): ListedMall[] {
  const words = normalizeText(searchText).split(/[\s,]+/);
  return malls.filter(({ name, city, region }) =>
    words.every(word => normalizeText(`${name} ${city} ${region}`).includes(word)),
  );
}

export function MallPickerScreen({ navigation }: ScreenProps<'MallPicker'>): ReactNode {
  const { preferredMall } = useUser();
  const hasMap = useServices().MapView !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  const deviceLocation = useDeviceLocation();
  const { query, location } = useNearbyMalls(deviceLocation.result);
  const [searchText, setSearchText] = useState('');
  const [view, setView] = useState<'list' | 'map'>('list');
  const [selectedMallId, setSelectedMallId] = useState(preferredMall?.id);
  const malls = filterMalls(query.currentData ?? [], searchText);
  const selectedMall = malls.find(mall => mall.id === selectedMallId) ?? malls[0];

  /** The first choice needs no navigation: it starts the shopper's stack. */
  function closePicker(): void {
    if (preferredMall) navigation.goBack();
  }

  function renderMalls(): ReactNode {
    if (!selectedMall) {
      return (
        <ScreenScrollView onRefresh={query.refetch}>
          {searchText === '' ? (
            <EmptyState
              illustration="mall"
              title="No malls yet"
              message="We’re still setting up. Please check back soon."
              action={{ label: 'Check again', onPress: query.refetch }}
            />
          ) : (
            <EmptyState
              illustration="magnifier"
              title="No mall matches that"
              message="Try the name of a city or a province."
              action={{ label: 'Show all malls', onPress: () => setSearchText('') }}
            />
          )}
        </ScreenScrollView>
      );
    }
    if (view === 'map')
      return <MallMap malls={malls} selectedMall={selectedMall} onSelect={setSelectedMallId} />;
    return (
      <ScreenScrollView onRefresh={query.refetch}>
        <LocationStatus location={location} onOpenSettings={deviceLocation.openSettings} />
        {malls.map(mall => (
          <MallCard
            key={mall.id}
            mall={mall}
            isSelected={mall === selectedMall}
            onSelect={setSelectedMallId}
          />
        ))}
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <Header
        kind={preferredMall ? 'modal' : 'root'}
        title="Choose your mall"
        subtitle="You can switch any time from Home."
      >
        <SearchField
          label="Search by mall or city"
          value={searchText}
          onChangeText={setSearchText}
        />
        {hasMap && !isKeyboardVisible && (
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
        )}
      </Header>
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonBlock width={130} height={18} />
            <CardSkeleton height={96} imageSize={62} count={5} />
          </>
        }
      >
        {renderMalls}
      </QueryView>
      {selectedMall && (
        <BottomBar>
          <ChooseMallButton mall={selectedMall} onChosen={closePicker} />
        </BottomBar>
      )}
    </Screen>
  );
}
