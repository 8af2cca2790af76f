import type { Cart } from '@pasyal/core/contracts/carts';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { AddressRow } from '../../components/AddressRow';
import { Card } from '../../design-system/components/Card';
import { Icon } from '../../design-system/components/Icon';
import { LinkButton } from '../../design-system/components/LinkButton';
import { ListRow } from '../../design-system/components/ListRow';
import { useIsOffline } from '../../store/hooks';
import { AddressSheet } from './AddressSheet';

interface DestinationCardProps {
  cart: Cart;
  onAddressChange: (addressId: string) => void;
}

/** The mall of a pickup, or the address of a delivery with the controls to change it. */
export function DestinationCard({ cart, onAddressChange }: DestinationCardProps): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addAddress(): void {
    setIsSheetOpen(false);
    navigation.navigate('AddressForm', { isForCart: true });
  }

  if (cart.mode === 'pickup') {
    return (
      <Card>
        <ListRow
          leading={<Icon icon={Store} color="accent" />}
          title={`Pick up today at ${cart.mall?.name}`}
          subtitle="Show your code at each store’s counter."
        />
      </Card>
    );
  }
  if (!cart.address) {
    return (
      <Card>
        <ListRow
          leading={<Icon icon={MapPin} color="accent" />}
          title="Add a delivery address"
          subtitle="We’ll show your fee and when it arrives."
          onPress={addAddress}
        />
      </Card>
    );
  }
  return (
    <Card>
      <AddressRow
        leading={<Icon icon={MapPin} color="accent" />}
        address={cart.address}
        distanceKm={cart.distanceKm}
        trailing={
          <LinkButton
            label="Change"
            aria-label="Change address"
            disabled={isOffline}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <AddressSheet
        isOpen={isSheetOpen}
        mallId={cart.mall?.id}
        selectedAddressId={cart.address.id}
        onSelect={address => {
          setIsSheetOpen(false);
          onAddressChange(address.id);
        }}
        onAdd={addAddress}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
