import type { StoreCategory } from '@pasyal/core/contracts/enums';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CategoryChips } from '../../components/CategoryChips';
import {
  countActiveFilters,
  listFlagOptions,
  SORT_OPTIONS,
  toggleFlag,
  type ProductFilters,
} from '../../components/productFilters';
import { Button } from '../../design-system/components/Button';
import { Chip } from '../../design-system/components/Chip';
import { Sheet } from '../../design-system/components/Sheet';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { spacing } from '../../design-system/tokens/layout';

export interface SearchFilters extends ProductFilters {
  category?: StoreCategory;
}

interface SearchFilterSheetProps {
  isOpen: boolean;
  filters: SearchFilters;
  /** False in a search within one store. */
  hasCategories: boolean;
  hasDelivery: boolean;
  onChange: (filters: SearchFilters) => void;
  onClose: () => void;
}

function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" role="heading">
        {title}
      </Text>
      <Row wrap style={styles.chips}>
        {children}
      </Row>
    </Column>
  );
}

export function SearchFilterSheet({
  isOpen,
  filters,
  hasCategories,
  hasDelivery,
  onChange,
  onClose,
}: SearchFilterSheetProps): ReactNode {
  const hasFilters = countActiveFilters(filters) > 0;
  return (
    <Sheet isOpen={isOpen} title="Sort and filter" onClose={onClose}>
      <ChipGroup title="Sort by">
        {SORT_OPTIONS.map(({ sort, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={sort === filters.sort}
            onPress={() => onChange({ ...filters, sort })}
          />
        ))}
      </ChipGroup>
      {hasCategories && (
        <ChipGroup title="Category">
          <CategoryChips
            value={filters.category}
            onChange={category => onChange({ ...filters, category })}
          />
        </ChipGroup>
      )}
      <ChipGroup title="Show only">
        {listFlagOptions(filters, hasDelivery).map(({ flag, label, icon }) => (
          <Chip
            key={flag}
            role="checkbox"
            icon={icon}
            label={label}
            isSelected={filters[flag] === true}
            onPress={() => onChange(toggleFlag(filters, flag))}
          />
        ))}
      </ChipGroup>
      <Row>
        <Button
          variant="secondary"
          label="Reset"
          disabled={!hasFilters}
          onPress={() => onChange({})}
        />
        <Button
          label={hasFilters ? 'Show results' : 'Done'}
          onPress={onClose}
          style={styles.confirmButton}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 0, columnGap: spacing.sm },
  confirmButton: { flex: 1 },
});
