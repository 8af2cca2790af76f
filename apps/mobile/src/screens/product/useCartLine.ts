import type { CartLine } from '@pasyal/core/contracts/carts';
import type { ReactNode } from 'react';
import { useGetCartQuery, useSetCartLineMutation } from '../../api/carts';
import { useCartReplacement } from '../../components/useCartReplacement';
import { selectCartLine } from '../../store/cartLines';
import { useAppSelector } from '../../store/hooks';

export interface CartLineEditor {
  /** The saved line, if the variant is in the cart. */
  line: CartLine | undefined;
  /** Calls `onSaved` on success and shows a failure itself. */
  saveLine: (values: { qty: number; note: string }, onSaved: () => void) => Promise<void>;
  isSaving: boolean;
  /** The caller renders it. It asks before replacing another mall's cart. */
  replacementSheet: ReactNode;
}

/** For a form that sets a variant's quantity and note together. */
export function useCartLine(variantId: string): CartLineEditor {
  useGetCartQuery({});
  const line = useAppSelector(state => selectCartLine(state, variantId));
  const [setCartLine, { isLoading: isSaving }] = useSetCartLineMutation();
  const { runCartWrite, replacementSheet } = useCartReplacement();

  const saveLine: CartLineEditor['saveLine'] = (values, onSaved) =>
    runCartWrite(async replaceCart => {
      await setCartLine({ ...values, variantId, replaceCart }).unwrap();
      onSaved();
    });
  return { line, saveLine, isSaving, replacementSheet };
}
