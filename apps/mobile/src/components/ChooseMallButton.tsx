import type { Cart } from '@pasyal/core/contracts/carts';
import type { Mall } from '@pasyal/core/contracts/malls';
import { formatCount } from '@pasyal/core/rules/text';
import { useState, type ReactNode } from 'react';
import { useClearCartMutation, useLazyGetCartQuery } from '../api/carts';
import { useUpdateProfileMutation } from '../api/users';
import { SubmitButton } from './SubmitButton';
import { ConfirmSheet } from '../design-system/components/ConfirmSheet';
import { useErrorToast } from '../hooks/useErrorToast';
import { useUser } from '../store/hooks';

interface ChooseMallButtonProps {
  mall: Pick<Mall, 'id' | 'name' | 'fullService'>;
  onChosen?: () => void;
}

/** Makes `mall` the chosen mall. It asks before clearing a cart from another mall. */
export function ChooseMallButton({ mall, onChosen }: ChooseMallButtonProps): ReactNode {
  const showError = useErrorToast();
  const { preferredMall } = useUser();
  const [updateProfile] = useUpdateProfileMutation();
  const [getCart] = useLazyGetCartQuery();
  const [clearCart] = useClearCartMutation();
  const [conflictingCart, setConflictingCart] = useState<Cart>();
  const [isConfirming, setIsConfirming] = useState(false);

  async function saveMall(): Promise<void> {
    await updateProfile({ preferredMallId: mall.id }).unwrap();
    setIsConfirming(false);
    onChosen?.();
  }

  async function chooseMall(): Promise<void> {
    if (!preferredMall || preferredMall.id === mall.id) return saveMall();
    const cart = await getCart({}).unwrap();
    if (!cart.mall || cart.mall.id === mall.id) return saveMall();
    setConflictingCart(cart);
    setIsConfirming(true);
  }

  async function confirmSwitch(): Promise<void> {
    await clearCart({}).unwrap();
    await saveMall();
  }

  return (
    <>
      <SubmitButton
        label={`${mall.fullService ? 'Shop at' : 'Explore'} ${mall.name}`}
        onPress={() => chooseMall().catch(showError)}
      />
      {conflictingCart?.mall && (
        <ConfirmSheet
          isOpen={isConfirming}
          title={`Switch to ${mall.name}?`}
          message={`Your cart has ${formatCount(conflictingCart.itemCount, 'item')} from ${conflictingCart.mall.name}. Switching malls clears it.`}
          confirmLabel="Clear cart and switch"
          cancelLabel="Keep my cart"
          onConfirm={() => confirmSwitch().catch(showError)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
