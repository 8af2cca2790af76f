import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../design-system/components/ConfirmSheet';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  /** The form's `isSubmitting`, so that its submit handler can close the screen. */
  isSaving: boolean;
}

/** Asks before a back button or gesture closes a form with unsaved input. */
export function DiscardChangesGuard({ hasChanges, isSaving }: DiscardChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isSaving, ({ data }) => setPendingAction(data.action));

  function discardChanges(): void {
    setPendingAction(undefined);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      isOpen={pendingAction !== undefined}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
