import type { Mall } from '@pasyal/core/contracts/malls';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useListMallsQuery } from '../api/malls';
import { Chip } from '../design-system/components/Chip';
import { ChoiceRow } from '../design-system/components/ListRow';
import { Sheet } from '../design-system/components/Sheet';
import { SkeletonBlock } from '../design-system/components/Skeleton';
import { QueryFallback } from './QueryView';

interface MallFilterProps {
  mall: Mall;
  onChange: (mall: Mall) => void;
}

function MallOptions({ mall, onChange }: MallFilterProps): ReactNode {
  const query = useListMallsQuery({});
  if (!query.currentData)
    return <QueryFallback query={query} skeleton={<SkeletonBlock height={44} count={5} />} />;
  return query.currentData.map(option => (
    <ChoiceRow
      key={option.id}
      title={option.name}
      subtitle={`${option.city}, ${option.region}`}
      isSelected={option.id === mall.id}
      onPress={() => onChange(option)}
    />
  ));
}

/** Filters one list by mall, without changing the shopper's chosen mall. */
export function MallFilterChip({ mall, onChange }: MallFilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectMall(selectedMall: Mall): void {
    setIsOpen(false);
    onChange(selectedMall);
  }

  return (
    <>
      <Chip
        icon={MapPin}
        trailingIcon={ChevronDown}
        label={mall.name}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Filter by mall" onClose={() => setIsOpen(false)}>
        <MallOptions mall={mall} onChange={selectMall} />
      </Sheet>
    </>
  );
}
