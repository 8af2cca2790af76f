import type { InventoryItem } from '@pasyal/core/contracts/inventory';
import { useState, type ReactNode } from 'react';
import { useListInventoryItemsInfiniteQuery } from '../../api/inventory';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState, type EmptyStateProps } from '../../design-system/components/EmptyState';
import { SearchField } from '../../design-system/components/SearchField';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOffline } from '../../store/hooks';
import { InventoryCard } from './InventoryCard';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All items' },
  { value: 'soldOut', label: 'Sold out' },
] as const;

function renderItem(item: InventoryItem): ReactNode {
  return <InventoryCard item={item} />;
}

export function StaffInventoryScreen(): ReactNode {
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<'all' | 'soldOut'>('all');
  const searchTerm = useDebouncedValue(searchText.trim());
  const query = useListInventoryItemsInfiniteQuery({
    q: searchTerm,
    soldOutOnly: filter === 'soldOut',
  });

  function showAllItems(): void {
    setSearchText('');
    setFilter('all');
  }

  function getEmptyState(): EmptyStateProps {
    const action = { label: 'Show all items', onPress: showAllItems };
    if (searchTerm !== '') {
      return {
        illustration: 'magnifier',
        title: 'No matching items',
        message: 'Try another name or SKU.',
        action,
      };
    }
    if (filter === 'soldOut') {
      return {
        illustration: 'sparkles',
        tint: 'green',
        title: 'Nothing is sold out',
        message: 'Every item is available to shoppers.',
        action,
      };
    }
    return {
      illustration: 'parcel',
      title: 'No products yet',
      message: 'Ask the mall office to add your products.',
    };
  }

  return (
    <Screen>
      <Header
        title="Inventory"
        subtitle={isOffline ? 'Reconnect to make changes' : 'Switch off what’s sold out'}
      >
        <SearchField
          label="Search by name or SKU"
          value={searchText}
          onChangeText={setSearchText}
        />
        <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </Header>
      <PagedList
        query={query}
        renderItem={renderItem}
        resetKey={`${filter}:${searchTerm}`}
        skeleton={<CardSkeleton hasFooter height={121} imageSize={48} count={5} />}
        emptyState={<EmptyState {...getEmptyState()} />}
      />
    </Screen>
  );
}
