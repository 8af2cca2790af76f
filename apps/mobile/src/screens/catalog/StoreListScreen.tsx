import type { StoreSummary } from '@pasyal/core/contracts/catalog';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { LONG_LIST_OPTIONS, useListStoresInfiniteQuery } from '../../api/catalog';
import { CardSkeleton } from '../../components/CardSkeleton';
import { CartBar } from '../../components/CartBar';
import { CategoryChips } from '../../components/CategoryChips';
import { Header } from '../../components/Header';
import { MallFilterChip } from '../../components/MallFilterChip';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StoreCard } from '../../components/StoreCard';
import { Chip } from '../../design-system/components/Chip';
import { EmptyState } from '../../design-system/components/EmptyState';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import { Column } from '../../design-system/components/Stack';
import type { ScreenProps } from '../../navigation/params';
import { useMall } from '../../store/hooks';
import { SearchButton } from './SearchButton';

function renderStore(store: StoreSummary): ReactNode {
  return <StoreCard store={store} />;
}

export function StoreListScreen({ route }: ScreenProps<'StoreList'>): ReactNode {
  const [mall, setMall] = useState(useMall());
  const [category, setCategory] = useState(route.params?.category);
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const request = { mallId: mall.id, category, openNow: isOpenOnly || undefined };
  const query = useListStoresInfiniteQuery(request, LONG_LIST_OPTIONS);

  function clearFilters(): void {
    setCategory(undefined);
    setIsOpenOnly(false);
  }

  const emptyState =
    category || isOpenOnly ? (
      <EmptyState
        illustration="magnifier"
        title="No stores match"
        message={`Clear the filters to see every store at ${mall.name}.`}
        action={{ label: 'Clear filters', onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        illustration="mall"
        title="No stores listed yet"
        message={`We’re still adding the stores of ${mall.name}.`}
        action={{ label: 'Check again', onPress: () => query.refetch() }}
      />
    );

  return (
    <Screen>
      <Header title="Stores and services" actions={<SearchButton category={category} />}>
        <Column>
          <HorizontalScroll>
            <MallFilterChip mall={mall} onChange={setMall} />
            <Chip
              role="checkbox"
              icon={Clock}
              label="Open now"
              isSelected={isOpenOnly}
              onPress={() => setIsOpenOnly(!isOpenOnly)}
            />
          </HorizontalScroll>
          <HorizontalScroll>
            <CategoryChips value={category} onChange={setCategory} />
          </HorizontalScroll>
        </Column>
      </Header>
      <PagedList
        hasFloatingBar
        query={query}
        resetKey={JSON.stringify(request)}
        renderItem={renderStore}
        skeleton={<CardSkeleton height={112} imageSize={56} count={7} />}
        emptyState={emptyState}
      />
      <CartBar />
    </Screen>
  );
}
