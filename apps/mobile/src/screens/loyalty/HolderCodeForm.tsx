import type { ReactNode } from 'react';
import { useLinkLoyaltyCardMutation, useVerifyLoyaltyLinkMutation } from '../../api/loyalty';
import { OneTimeCodeForm } from '../../components/OneTimeCodeForm';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../design-system/components/SectionHeader';

export interface PendingLink {
  cardNumber: string;
  maskedRecipient: string;
}

/** Takes the one-time code that the holder of the card has received. */
export function HolderCodeForm({
  cardNumber,
  maskedRecipient,
  onCancel,
}: PendingLink & { onCancel: () => void }): ReactNode {
  const [verifyLink] = useVerifyLoyaltyLinkMutation();
  const [linkCard] = useLinkLoyaltyCardMutation();
  return (
    <ScreenScrollView>
      <SectionHeader title="Confirm it’s your card" />
      <OneTimeCodeForm
        recipient={maskedRecipient}
        description={`We sent a code to the holder of the card ending in ${cardNumber.slice(-4)}`}
        onEdit={onCancel}
        onSubmit={code => verifyLink({ cardNumber, code })}
        onResend={() => linkCard({ cardNumber })}
      />
    </ScreenScrollView>
  );
}
