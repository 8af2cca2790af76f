import type { ListedAddress } from '@pasyal/core/contracts/addresses';
import { formatAddress, formatAddressLabel } from '@pasyal/core/rules/address';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useListAddressesQuery } from '../../api/addresses';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Button } from '../../design-system/components/Button';
import { ChoiceRow } from '../../design-system/components/ListRow';
import { Sheet } from '../../design-system/components/Sheet';
import { Skeleton, SkeletonBlock } from '../../design-system/components/Skeleton';

interface AddressSheetProps {
  isOpen: boolean;
  mallId: string | undefined;
  selectedAddressId: string;
  onSelect: (address: ListedAddress) => void;
  onAdd: () => void;
  onClose: () => void;
}

export function AddressSheet({
  isOpen,
  mallId,
  selectedAddressId,
  onSelect,
  onAdd,
  onClose,
}: AddressSheetProps): ReactNode {
  const { data: addresses, error } = useListAddressesQuery({ mallId }, { skip: !isOpen });
  return (
    <Sheet isOpen={isOpen} title="Deliver to" onClose={onClose}>
      <ErrorNotice error={error} />
      {!addresses && !error && (
        <Skeleton>
          <SkeletonBlock height={48} count={2} />
        </Skeleton>
      )}
      {addresses?.map(address => (
        <ChoiceRow
          key={address.id}
          title={formatAddressLabel(address, address.distanceKm)}
          subtitle={formatAddress(address)}
          isSelected={address.id === selectedAddressId}
          onPress={() => onSelect(address)}
        />
      ))}
      <Button variant="secondary" icon={Plus} label="Add an address" onPress={onAdd} />
    </Sheet>
  );
}
