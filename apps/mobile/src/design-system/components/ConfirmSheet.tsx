import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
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
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Text color="secondary">{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button label={cancelLabel} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
