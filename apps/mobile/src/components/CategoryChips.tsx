import { STORE_CATEGORIES, type StoreCategory } from '@pasyal/core/contracts/enums';
import type { ReactNode } from 'react';
import { Chip } from '../design-system/components/Chip';
import { CATEGORIES } from './categories';

interface CategoryChipsProps {
  /** Undefined selects every category. */
  value: StoreCategory | undefined;
  onChange: (category: StoreCategory | undefined) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  return [undefined, ...STORE_CATEGORIES].map(category => {
    const label = category ? CATEGORIES[category].label : 'All';
    return (
      <Chip
        key={label}
        label={label}
        isSelected={category === value}
        onPress={() => onChange(category)}
      />
    );
  });
}
