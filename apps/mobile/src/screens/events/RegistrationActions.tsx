import type { ListedRegistration } from '@pasyal/core/contracts/events';
import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useCancelRegistrationMutation } from '../../api/events';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { SubmitButton } from '../../components/SubmitButton';
import { Button } from '../../design-system/components/Button';
import { useToast } from '../../design-system/components/Toast';
import { useIsOffline } from '../../store/hooks';

export function RegistrationActions({
  registration,
}: {
  registration: ListedRegistration;
}): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [cancelRegistration] = useCancelRegistrationMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { event, headcount } = registration;

  async function confirmCancellation(): Promise<void> {
    await cancelRegistration({ eventId: event.id }).unwrap();
    showToast('Registration cancelled');
    navigation.goBack();
  }

  return (
    <>
      <SubmitButton
        variant="secondary"
        label="Change registration"
        onPress={() => navigation.navigate('EventRegistration', { eventId: event.id })}
      />
      <Button
        variant="danger"
        label="Cancel registration"
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title="Cancel your registration?"
        message={`You’ll give up ${formatCount(headcount, 'spot')} at ${event.title}, and this ticket will stop working.`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep my ticket"
        onConfirm={confirmCancellation}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
