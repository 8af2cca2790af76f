import type { Order } from '@pasyal/core/contracts/orders';
import { formatAddress, formatAddressLabel } from '@pasyal/core/rules/address';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { IconTile } from '../design-system/components/IconTile';
import { ListRow, type ListRowProps } from '../design-system/components/ListRow';

interface AddressRowProps extends Pick<ListRowProps, 'leading' | 'trailing'> {
  address: NonNullable<Order['address']>;
  distanceKm: number | null;
}

/** The delivery address of a cart or an order. */
export function AddressRow({
  address,
  distanceKm,
  leading = <IconTile icon={MapPin} />,
  trailing,
}: AddressRowProps): ReactNode {
  return (
    <ListRow
      leading={leading}
      title={formatAddressLabel(address, distanceKm)}
      subtitle={formatAddress(address)}
      trailing={trailing}
    />
  );
}
