import type { ComponentProps, ReactNode } from 'react';
import { ConfirmSheet } from '../design-system/components/ConfirmSheet';
import { useErrorToast } from '../hooks/useErrorToast';

interface ConfirmRequestSheetProps extends ComponentProps<typeof ConfirmSheet> {
  onConfirm: () => Promise<unknown>;
}

/** Asks before a destructive request. It closes after the response, and shows a failure as a toast. */
export function ConfirmRequestSheet({ onConfirm, ...props }: ConfirmRequestSheetProps): ReactNode {
  const showError = useErrorToast();

  async function sendRequest(): Promise<void> {
    await onConfirm().catch(showError);
    props.onClose();
  }

  return <ConfirmSheet {...props} onConfirm={sendRequest} />;
}
