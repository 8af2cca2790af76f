import type { StoreDetail } from '@pasyal/core/contracts/catalog';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  LONG_LIST_OPTIONS,
  useGetStoreQuery,
  useListProductsInfiniteQuery,
} from '../../api/catalog';
import { CardSkeleton } from '../../components/CardSkeleton';
import { CartBar } from '../../components/CartBar';
import { CoverHeaderSkeleton } from '../../components/CoverHeader';
import { CoverScreen } from '../../components/CoverScreen';
import { DealStrip } from '../../components/DealStrip';
import { ProductList } from '../../components/ProductList';
import { QueryView } from '../../components/QueryView';
import { StoreBlockerNotice } from '../../components/StoreBlockerNotice';
import { Chip } from '../../design-system/components/Chip';
import { EmptyState } from '../../design-system/components/EmptyState';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Row } from '../../design-system/components/Stack';
import type { ScreenProps } from '../../navigation/params';
import { getSectionOptions, type SectionOption } from './getSectionOptions';
import { SearchButton } from './SearchButton';
import { StoreHeader } from './StoreHeader';

function StoreSkeleton(): ReactNode {
  return (
    <>
      <CoverHeaderSkeleton cardHeight={130} />
      <Row>
        <SkeletonBlock flex={1} height={36} count={4} />
      </Row>
      <CardSkeleton height={110} imageSize={88} count={4} />
    </>
  );
}

interface SectionChipsProps {
  options: SectionOption[];
  value: string | undefined;
  onChange: (section: string | undefined) => void;
}

function SectionChips({ options, value, onChange }: SectionChipsProps): ReactNode {
  return (
    <HorizontalScroll>
      {options.map(({ section, label }, index) => (
        <Chip
          key={index}
          label={label}
          isSelected={section === value}
          onPress={() => onChange(section)}
        />
      ))}
    </HorizontalScroll>
  );
}

function StoreContent({ navigation, route }: ScreenProps<'Store'>): ReactNode {
  const { storeId } = route.params;
  const [selectedSection, setSelectedSection] = useState<string>();
  const storeQuery = useGetStoreQuery({ storeId });
  const productsQuery = useListProductsInfiniteQuery(
    { storeId, section: selectedSection },
    LONG_LIST_OPTIONS,
  );
  const [chipsOffset, setChipsOffset] = useState(Infinity);
  const sectionOptions = getSectionOptions(storeQuery.currentData?.sections ?? []);
  const sectionChips = sectionOptions.length > 0 && (
    <SectionChips options={sectionOptions} value={selectedSection} onChange={setSelectedSection} />
  );

  function renderHeader(store: StoreDetail): ReactNode {
    return (
      <>
        <StoreHeader store={store} />
        <StoreBlockerNotice store={store} />
        <DealStrip deals={store.deals} showsBrand={false} />
        {sectionChips && (
          <View onLayout={({ nativeEvent }) => setChipsOffset(nativeEvent.layout.y)}>
            {sectionChips}
          </View>
        )}
      </>
    );
  }

  const emptyState = (
    <EmptyState
      illustration="bags"
      title="Nothing listed yet"
      message="Drop by the store to see what they have."
      action={{ label: 'Browse other stores', onPress: () => navigation.popTo('StoreList') }}
    />
  );

  return (
    <CoverScreen
      title={storeQuery.currentData?.brandName}
      actions={storeQuery.currentData && <SearchButton storeId={storeId} />}
      toolbar={{ controls: sectionChips, contentOffset: chipsOffset }}
    >
      {onScroll => (
        <>
          <QueryView query={storeQuery} skeleton={<StoreSkeleton />}>
            {store => (
              <ProductList
                layout={store.category === 'food' || store.category === 'services' ? 'row' : 'grid'}
                query={productsQuery}
                resetKey={selectedSection}
                header={renderHeader(store)}
                emptyState={emptyState}
                onScroll={onScroll}
                onRefresh={() => Promise.all([storeQuery.refetch(), productsQuery.refetch()])}
              />
            )}
          </QueryView>
          <CartBar />
        </>
      )}
    </CoverScreen>
  );
}

export function StoreScreen(props: ScreenProps<'Store'>): ReactNode {
  // The key resets the section filter when a deep link changes `storeId`.
  return <StoreContent key={props.route.params.storeId} {...props} />;
}
