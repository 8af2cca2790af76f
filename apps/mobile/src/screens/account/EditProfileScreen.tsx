import { zodResolver } from '@hookform/resolvers/zod';
import { contactSchema } from '@pasyal/core/contracts/users';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useUpdateProfileMutation } from '../../api/users';
import { ContactFields } from '../../components/ContactFields';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Notice } from '../../design-system/components/Notice';
import { useToast } from '../../design-system/components/Toast';
import type { ScreenProps } from '../../navigation/params';
import { useUser } from '../../store/hooks';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const user = useUser();
  const showToast = useToast();
  const [updateProfile, { error }] = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { name: user.name ?? '', phone: formatMobileNumber(user.phone ?? '') },
  });

  const saveProfile = form.handleSubmit(async contact => {
    if ((await updateProfile(contact)).error) return;
    showToast('Profile saved');
    navigation.goBack();
  });

  return (
    <Screen>
      <Header kind="modal" title="Edit profile" />
      <ScreenScrollView>
        <ContactFields form={form} />
        <Notice
          tone="info"
          icon={ShieldCheck}
          title={`You sign in with ${formatMobileNumber(user.authId)}`}
          message="Changing the number above doesn’t change that."
        />
      </ScreenScrollView>
      <BottomBar>
        <ErrorNotice error={error} />
        <SubmitButton label="Save" onPress={saveProfile} />
      </BottomBar>
      <DiscardChangesGuard
        hasChanges={form.formState.isDirty}
        isSaving={form.formState.isSubmitting}
      />
    </Screen>
  );
}
