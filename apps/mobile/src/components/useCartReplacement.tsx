import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../api/getErrorMessage';
import { getRequestError } from '../api/RequestError';
import { ConfirmSheet } from '../design-system/components/ConfirmSheet';
import { useErrorToast } from '../hooks/useErrorToast';

/** Rejects with the RequestError. `replaceCart` allows removing the lines of another mall. */
type CartWrite = (replaceCart: boolean) => Promise<unknown>;

interface CartReplacement {
  runCartWrite: (write: CartWrite) => Promise<void>;
  /** The caller renders it. */
  replacementSheet: ReactNode;
}

/** Runs a write that adds to the cart. It asks before replacing another mall's cart, and shows any other failure. */
export function useCartReplacement(): CartReplacement {
  const showError = useErrorToast();
  const [conflict, setConflict] = useState<{ write: CartWrite; error: unknown }>();
  const [isOpen, setIsOpen] = useState(false);

  async function runCartWrite(write: CartWrite): Promise<void> {
    try {
      await write(false);
    } catch (error) {
      if (getRequestError(error)?.code !== 'CART_MALL_MISMATCH') return showError(error);
      setConflict({ write, error });
      setIsOpen(true);
    }
  }

  async function replaceCart(write: CartWrite): Promise<void> {
    await write(true).catch(showError);
    setIsOpen(false);
  }

  const replacementSheet = conflict && (
    <ConfirmSheet
      isOpen={isOpen}
      title="Start a new cart?"
      message={`${getErrorMessage(conflict.error)} A cart holds one mall at a time, so they’ll be removed.`}
      confirmLabel="Start a new cart"
      cancelLabel="Keep my cart"
      onConfirm={() => replaceCart(conflict.write)}
      onClose={() => setIsOpen(false)}
    />
  );
  return { runCartWrite, replacementSheet };
}
