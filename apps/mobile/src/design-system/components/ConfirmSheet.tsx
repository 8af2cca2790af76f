import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => unknown;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Text color="secondary">{message}</Text>
      {children}
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button label={cancelLabel} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
