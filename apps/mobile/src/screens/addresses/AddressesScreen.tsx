import { MAX_ADDRESS_COUNT, type ListedAddress } from '@pasyal/core/contracts/addresses';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useListAddressesQuery } from '../../api/addresses';
import { getErrorMessage } from '../../api/getErrorMessage';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { EmptyState } from '../../design-system/components/EmptyState';
import type { ScreenProps } from '../../navigation/params';
import { useMall } from '../../store/hooks';
import { AddressCard } from './AddressCard';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>): ReactNode {
  const query = useListAddressesQuery({ mallId: useMall().id });
  const addAction = {
    label: 'Add an address',
    icon: Plus,
    onPress: () => navigation.navigate('AddressForm'),
  };

  function renderAddresses(addresses: ListedAddress[]): ReactNode {
    if (addresses.length === 0) {
      return (
        <ScreenScrollView onRefresh={query.refetch}>
          <EmptyState
            illustration="pin"
            tint="red"
            title="No addresses yet"
            message="Save one to see your delivery fee and check out faster."
            action={addAction}
          />
        </ScreenScrollView>
      );
    }
    const isAtLimit = addresses.length >= MAX_ADDRESS_COUNT;
    return (
      <>
        <ScreenScrollView onRefresh={query.refetch}>
          {addresses.map(address => (
            <AddressCard key={address.id} address={address} />
          ))}
        </ScreenScrollView>
        <BottomBar>
          <SubmitButton
            {...addAction}
            disabledReason={
              isAtLimit ? getErrorMessage({ code: 'ADDRESS_LIMIT_REACHED' }) : undefined
            }
          />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen>
      <Header title="Addresses" subtitle="Where we deliver your orders" />
      <QueryView query={query} skeleton={<CardSkeleton hasFooter height={160} count={3} />}>
        {renderAddresses}
      </QueryView>
    </Screen>
  );
}
