import { MAX_LINE_QTY } from '@pasyal/core/contracts/carts';
import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Stepper } from '../design-system/components/Stepper';
import { changeLineQty, selectLineQty } from '../store/cartLines';
import { useAppDispatch, useAppSelector, useIsOffline } from '../store/hooks';
import { AddButton } from './AddButton';
import { useCartReplacement } from './useCartReplacement';

/**
 * An add button that becomes a stepper, or opens the Product screen if there is a variant to choose.
 * It reads the cached cart, and renders again only when its own quantity changes.
 */
export function AddToCartControl({ product }: { product: ProductSummary }): ReactNode {
  const { variantId } = product;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const qty = useAppSelector(state => (variantId ? selectLineQty(state, variantId) : 0));
  const { runCartWrite, replacementSheet } = useCartReplacement();

  if (!variantId) {
    return (
      <AddButton
        label={`Choose an option for ${product.name}`}
        disabled={isOffline}
        onPress={() => navigation.navigate('Product', { productId: product.id })}
      />
    );
  }

  const changeQty = (nextQty: number): Promise<void> =>
    runCartWrite(replaceCart => dispatch(changeLineQty(variantId, nextQty, replaceCart)));
  return (
    <>
      {qty === 0 ? (
        <AddButton
          label={`Add ${product.name} to cart`}
          disabled={isOffline}
          onPress={() => changeQty(1)}
        />
      ) : (
        <Stepper
          isAccented
          label={product.name}
          value={qty}
          min={0}
          max={Math.min(product.stock, MAX_LINE_QTY)}
          disabled={isOffline}
          onChange={changeQty}
        />
      )}
      {replacementSheet}
    </>
  );
}
