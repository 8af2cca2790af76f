import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useLinkLoyaltyCardMutation, useVerifyLoyaltyLinkMutation } from '../../api/loyalty';
import { OneTimeCodeForm } from '../../components/OneTimeCodeForm';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Card } from '../../design-system/components/Card';
import { LinkButton } from '../../design-system/components/LinkButton';
import { ListRow } from '../../design-system/components/ListRow';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Column } from '../../design-system/components/Stack';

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
      <Column gap="xl">
        <Card>
          <ListRow
            icon={maskedRecipient.includes('@') ? Mail : Smartphone}
            title={maskedRecipient}
            subtitle={`We sent a code to the holder of the card ending in ${cardNumber.slice(-4)}`}
            trailing={<LinkButton label="Edit" aria-label="Edit card number" onPress={onCancel} />}
          />
        </Card>
        <OneTimeCodeForm
          onSubmit={code => verifyLink({ cardNumber, code })}
          onResend={() => linkCard({ cardNumber })}
        />
      </Column>
    </ScreenScrollView>
  );
}
