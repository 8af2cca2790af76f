import type { Address, AddressFields } from '@pasyal/core/contracts/addresses';
import type { ReactNode } from 'react';
import {
  useCreateAddressMutation,
  useListAddressesQuery,
  useUpdateAddressMutation,
} from '../../api/addresses';
import { useUpdateCartMutation } from '../../api/carts';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { ScreenProps } from '../../navigation/params';
import { useMall } from '../../store/hooks';
import { AddressForm } from './AddressForm';
import { ICONS_BY_LABEL } from './addressLabels';

function suggestLabel(addresses: Address[]): string {
  const usedLabels = addresses.map(address => address.label);
  return [...ICONS_BY_LABEL.keys()].find(label => !usedLabels.includes(label)) ?? '';
}

export function AddressFormScreen({ navigation, route }: ScreenProps<'AddressForm'>): ReactNode {
  const { addressId, isForCart } = route.params ?? {};
  const showError = useErrorToast();
  const query = useListAddressesQuery({ mallId: useMall().id });
  const [createAddress, creation] = useCreateAddressMutation();
  const [updateAddress, update] = useUpdateAddressMutation();
  const [updateCart] = useUpdateCartMutation();

  async function saveAddress(fields: AddressFields): Promise<void> {
    const { data: address } = await (addressId
      ? updateAddress({ ...fields, addressId })
      : createAddress(fields));
    if (!address) return;
    if (isForCart) await updateCart({ addressId: address.id }).unwrap().catch(showError);
    navigation.goBack();
  }

  return (
    <Screen>
      <Header kind="modal" title={addressId ? 'Edit address' : 'New address'} />
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonBlock height={200} />
            <SkeletonBlock height={56} count={5} />
          </>
        }
      >
        {addresses => (
          <AddressForm
            initialValues={
              addresses.find(address => address.id === addressId) ?? {
                label: suggestLabel(addresses),
                isDefault: addresses.length === 0,
              }
            }
            error={creation.error ?? update.error}
            onSubmit={saveAddress}
          />
        )}
      </QueryView>
    </Screen>
  );
}
