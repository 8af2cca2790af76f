import { formatCount } from '@pasyal/core/rules/text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useClearCartMutation } from '../../api/carts';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { IconButton } from '../../design-system/components/IconButton';
import { useIsOffline } from '../../store/hooks';

export function ClearCartButton({ itemCount }: { itemCount: number }): ReactNode {
  const isOffline = useIsOffline();
  const [clearCart] = useClearCartMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon={Trash}
        label="Clear cart"
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title="Clear your cart?"
        message={`This removes ${formatCount(itemCount, 'item')} and any notes. You keep your coupons and vouchers.`}
        confirmLabel="Remove everything"
        cancelLabel="Keep my cart"
        onConfirm={() => clearCart({}).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
