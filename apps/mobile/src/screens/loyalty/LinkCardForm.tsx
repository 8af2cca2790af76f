import { zodResolver } from '@hookform/resolvers/zod';
import { loyaltyEndpoints } from '@pasyal/core/contracts/loyalty';
import { formatCode, formatCount } from '@pasyal/core/rules/text';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../api/getErrorMessage';
import { useLinkLoyaltyCardMutation } from '../../api/loyalty';
import { getRequestError } from '../../api/RequestError';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { LoyaltyCardFace } from '../../components/LoyaltyCard';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Card } from '../../design-system/components/Card';
import { FormTextField } from '../../design-system/components/FormTextField';
import { ListRow } from '../../design-system/components/ListRow';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { useToast } from '../../design-system/components/Toast';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { HolderCodeForm, type PendingLink } from './HolderCodeForm';

/** Groups the digits of typed or pasted text in fours, as they are printed on the card. */
function formatCardNumberInput(text: string): string {
  return formatCode(text.replace(/\D/g, '').slice(0, 16), 4);
}

export function LinkCardForm({ offerCount }: { offerCount: number }): ReactNode {
  const showToast = useToast();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [linkCard] = useLinkLoyaltyCardMutation();
  const [pendingLink, setPendingLink] = useState<PendingLink>();
  const { control, handleSubmit, setValue, setError, clearErrors, formState } = useForm({
    resolver: zodResolver(loyaltyEndpoints.linkLoyaltyCard.request),
    defaultValues: { cardNumber: '' },
  });

  const submitForm = handleSubmit(async ({ cardNumber }) => {
    const { data: result, error } = await linkCard({ cardNumber });
    // A refusal to resend has the recipient too, because the earlier code is still valid.
    const maskedRecipient = getRequestError(error)?.details?.maskedRecipient;
    if (typeof maskedRecipient === 'string') setPendingLink({ cardNumber, maskedRecipient });
    else if (!result) setError('cardNumber', { message: getErrorMessage(error) });
    else if (result.status === 'linked') showToast('Your card is linked');
    else setPendingLink({ cardNumber, maskedRecipient: result.maskedRecipient });
  });

  function handleChangeText(text: string): void {
    setValue('cardNumber', formatCardNumberInput(text), { shouldDirty: true });
    clearErrors();
  }

  if (pendingLink)
    return <HolderCodeForm {...pendingLink} onCancel={() => setPendingLink(undefined)} />;
  return (
    <>
      <ScreenScrollView>
        {!isKeyboardVisible && <LoyaltyCardFace card={null} />}
        <FormTextField
          control={control}
          name="cardNumber"
          label="Card number"
          placeholder="0000 0000 0000 0000"
          hint="No card yet? Ask at any Pasyal mall desk."
          icon={CreditCard}
          keyboardType="number-pad"
          autoComplete="off"
          returnKeyType="done"
          onChangeText={handleChangeText}
          onSubmitEditing={() => submitForm()}
        />
        <SectionHeader title="Why link your card" />
        <Card>
          <ListRow
            icon={Sparkles}
            title="Points on app orders"
            subtitle="Added when you receive your order"
          />
          <ListRow
            icon={Gift}
            title={offerCount > 0 ? formatCount(offerCount, 'member offer') : 'Member offers'}
            subtitle="Perks from brands in our malls"
          />
          <ListRow
            icon={QrCodeIcon}
            title="Your card on your phone"
            subtitle="Show it at the counter, even offline"
          />
        </Card>
      </ScreenScrollView>
      <BottomBar>
        <SubmitButton label="Link card" isLoading={formState.isSubmitting} onPress={submitForm} />
      </BottomBar>
      <DiscardChangesGuard hasChanges={formState.isDirty} isSaving={formState.isSubmitting} />
    </>
  );
}
