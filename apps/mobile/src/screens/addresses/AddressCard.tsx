import type { ListedAddress } from '@pasyal/core/contracts/addresses';
import { formatAddress } from '@pasyal/core/rules/address';
import { formatDistance } from '@pasyal/core/rules/distance';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useDeleteAddressMutation, useUpdateAddressMutation } from '../../api/addresses';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { Badge } from '../../design-system/components/Badge';
import { Card } from '../../design-system/components/Card';
import { Divider } from '../../design-system/components/Divider';
import { IconButton } from '../../design-system/components/IconButton';
import { IconTile } from '../../design-system/components/IconTile';
import { LinkButton } from '../../design-system/components/LinkButton';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline, useMall } from '../../store/hooks';
import { ICONS_BY_LABEL } from './addressLabels';

export function AddressCard({ address }: { address: ListedAddress }): ReactNode {
  const { id: addressId, distanceKm, ...fields } = address;
  const navigation = useNavigation();
  const mall = useMall();
  const isOffline = useIsOffline();
  const showError = useErrorToast();
  const [updateAddress, { isLoading: isUpdating }] = useUpdateAddressMutation();
  const [deleteAddress] = useDeleteAddressMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function makeDefault(): Promise<void> {
    await updateAddress({ ...fields, addressId, isDefault: true })
      .unwrap()
      .catch(showError);
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={ICONS_BY_LABEL.get(address.label) ?? MapPin} />
        <Column fill>
          <Text variant="bodyBold">{address.label}</Text>
          <Text variant="small" color="secondary">
            {formatAddress(address)}
          </Text>
          {address.landmark !== '' && (
            <Text variant="caption" color="tertiary">
              {address.landmark}
            </Text>
          )}
          {distanceKm !== null && (
            <Text variant="caption" color="tertiary">
              {formatDistance(distanceKm)} from {mall.name}
            </Text>
          )}
        </Column>
      </Row>
      <Divider />
      <Row>
        <Row fill>
          {address.isDefault ? (
            <Badge label="Default" tone="success" />
          ) : (
            <LinkButton
              label="Make default"
              aria-label={`Make ${address.label} the default`}
              disabled={isOffline || isUpdating}
              onPress={makeDefault}
            />
          )}
        </Row>
        <IconButton
          icon={Pencil}
          label={`Edit ${address.label}`}
          onPress={() => navigation.navigate('AddressForm', { addressId })}
        />
        <IconButton
          icon={Trash}
          color="error"
          label={`Delete ${address.label}`}
          disabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title={`Delete ${address.label}?`}
        message={`${formatAddress(address)} will be removed. Orders you’ve already placed still go there.`}
        confirmLabel="Delete address"
        cancelLabel="Keep it"
        onConfirm={() => deleteAddress({ addressId }).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
