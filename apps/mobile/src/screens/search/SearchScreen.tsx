import { STORE_CATEGORIES } from '@pasyal/core/contracts/enums';
import { MAX_QUERY_LENGTH } from '@pasyal/core/contracts/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CartBar } from '../../components/CartBar';
import { CATEGORIES } from '../../components/categories';
import { BackButton, HeaderFrame } from '../../components/Header';
import { MallFilterChip } from '../../components/MallFilterChip';
import { ProductFilterChips } from '../../components/ProductFilterChips';
import { countActiveFilters } from '../../components/productFilters';
import { Screen } from '../../components/Screen';
import { Chip } from '../../design-system/components/Chip';
import { EmptyState } from '../../design-system/components/EmptyState';
import { IconButton } from '../../design-system/components/IconButton';
import { SearchField } from '../../design-system/components/SearchField';
import { Column, Row } from '../../design-system/components/Stack';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/params';
import { useAppDispatch, useMall } from '../../store/hooks';
import { querySearched } from '../../store/searchSlice';
import { SearchFilterSheet, type SearchFilters } from './SearchFilterSheet';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const { storeId, opensFilters = false } = route.params ?? {};
  // A deep link can carry any text in `category`.
  const category = STORE_CATEGORIES.find(value => value === route.params?.category);
  const dispatch = useAppDispatch();
  const [mall, setMall] = useState(useMall());
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({ category });
  const [isSheetOpen, setIsSheetOpen] = useState(opensFilters);
  const query = useDebouncedValue(text.trim());
  const filterCount = countActiveFilters(filters);
  const hasCriteria = query !== '' || filterCount > 0 || storeId !== undefined;

  function submitQuery(submittedQuery: string): void {
    Keyboard.dismiss();
    setText(submittedQuery);
    if (submittedQuery !== '') dispatch(querySearched(submittedQuery));
  }

  const emptyState = (
    <EmptyState
      illustration="magnifier"
      title={query === '' ? 'Nothing to show' : `No results for “${query}”`}
      message={
        filterCount > 0
          ? 'Your filters may be hiding it.'
          : 'Check the spelling, or try a more general word.'
      }
      action={
        filterCount > 0
          ? { label: 'Clear filters', onPress: () => setFilters({}) }
          : { label: 'Start over', onPress: () => setText('') }
      }
    />
  );

  return (
    <Screen>
      <HeaderFrame>
        <Column gap="xs">
          <Row>
            <BackButton />
            <Column fill>
              <SearchField
                label={storeId ? 'Search this store' : 'Search products and stores'}
                placeholder={storeId ? 'Search this store' : 'Search the mall'}
                value={text}
                onChangeText={setText}
                onSubmitEditing={() => submitQuery(text.trim())}
                maxLength={MAX_QUERY_LENGTH}
                autoFocus={!opensFilters}
              />
            </Column>
            <IconButton
              icon={SlidersHorizontal}
              label="Filters"
              badgeCount={filterCount}
              onPress={() => setIsSheetOpen(true)}
            />
          </Row>
          <ProductFilterChips
            filters={filters}
            hasDelivery={mall.fullService}
            onChange={setFilters}
          >
            {filters.category && (
              <Chip
                role="checkbox"
                isSelected
                label={CATEGORIES[filters.category].label}
                onPress={() => setFilters({ ...filters, category: undefined })}
              />
            )}
            {!storeId && <MallFilterChip mall={mall} onChange={setMall} />}
          </ProductFilterChips>
        </Column>
      </HeaderFrame>
      {hasCriteria ? (
        <SearchResults
          request={{ query, ...filters, ...(storeId ? { storeId } : { mallId: mall.id }) }}
          emptyState={emptyState}
        />
      ) : (
        <SearchSuggestions onSelectQuery={submitQuery} />
      )}
      <CartBar />
      <SearchFilterSheet
        isOpen={isSheetOpen}
        filters={filters}
        hasCategories={!storeId}
        hasDelivery={mall.fullService}
        onChange={setFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
