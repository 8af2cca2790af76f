import { useState, type ReactNode } from 'react';
import { useUnlinkLoyaltyCardMutation } from '../../api/loyalty';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { SubmitButton } from '../../components/SubmitButton';

export function UnlinkCardButton(): ReactNode {
  const [unlinkCard] = useUnlinkLoyaltyCardMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SubmitButton
        variant="danger"
        size="small"
        label="Unlink card"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmRequestSheet
        isOpen={isSheetOpen}
        title="Unlink your card?"
        message="Your orders will stop earning points, and you won’t see member offers. The points you have stay on the card."
        confirmLabel="Yes, unlink it"
        cancelLabel="Keep my card"
        onConfirm={() => unlinkCard({}).unwrap()}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
