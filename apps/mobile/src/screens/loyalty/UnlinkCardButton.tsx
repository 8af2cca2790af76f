import { useState, type ReactNode } from 'react';
import { useUnlinkLoyaltyCardMutation } from '../../api/loyalty';
import { SubmitButton } from '../../components/SubmitButton';
import { ConfirmSheet } from '../../design-system/components/ConfirmSheet';
import { useErrorToast } from '../../hooks/useErrorToast';

export function UnlinkCardButton(): ReactNode {
  const showError = useErrorToast();
  const [unlinkCard] = useUnlinkLoyaltyCardMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmUnlink(): Promise<void> {
    const { error } = await unlinkCard({});
    setIsSheetOpen(false);
    if (error) showError(error);
  }

  return (
    <>
      <SubmitButton
        variant="danger"
        size="small"
        label="Unlink card"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title="Unlink your card?"
        message="Your orders will stop earning points, and you won’t see member offers. The points you have stay on the card."
        confirmLabel="Yes, unlink it"
        cancelLabel="Keep my card"
        onConfirm={confirmUnlink}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
