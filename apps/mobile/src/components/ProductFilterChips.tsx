import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { Chip } from '../design-system/components/Chip';
import { HorizontalScroll } from '../design-system/components/HorizontalScroll';
import { ChoiceRow } from '../design-system/components/ListRow';
import { Sheet } from '../design-system/components/Sheet';
import { listFlagOptions, SORT_OPTIONS, toggleFlag, type ProductFilters } from './productFilters';

interface ProductFilterChipsProps<Filters> {
  filters: Filters;
  hasDelivery: boolean;
  onChange: (filters: Filters) => void;
  /** Further chips, shown first. */
  children?: ReactNode;
}

export function ProductFilterChips<Filters extends ProductFilters>({
  filters,
  hasDelivery,
  onChange,
  children,
}: ProductFilterChipsProps<Filters>): ReactNode {
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sortOption = SORT_OPTIONS.find(({ sort }) => sort === filters.sort) ?? SORT_OPTIONS[0];

  function selectSort(sort: ProductFilters['sort']): void {
    setIsSortOpen(false);
    onChange({ ...filters, sort });
  }

  return (
    <HorizontalScroll>
      {children}
      <Chip icon={ArrowUpDown} label={sortOption.label} onPress={() => setIsSortOpen(true)} />
      {listFlagOptions(filters, hasDelivery).map(({ flag, label }) => (
        <Chip
          key={flag}
          role="checkbox"
          label={label}
          isSelected={filters[flag] === true}
          onPress={() => onChange(toggleFlag(filters, flag))}
        />
      ))}
      <Sheet isOpen={isSortOpen} title="Sort by" onClose={() => setIsSortOpen(false)}>
        {SORT_OPTIONS.map(({ sort, label }) => (
          <ChoiceRow
            key={label}
            title={label}
            isSelected={sort === filters.sort}
            onPress={() => selectSort(sort)}
          />
        ))}
      </Sheet>
    </HorizontalScroll>
  );
}
