import type { Mall } from '@pasyal/core/contracts/malls';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUpdateProfileMutation } from '../../api/users';
import { SubmitButton } from '../../components/SubmitButton';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useUser } from '../../store/hooks';

export function ChooseMallButton({ mall }: { mall: Mall }): ReactNode {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const isFirstChoice = useUser().preferredMall === null;
  const [updateProfile] = useUpdateProfileMutation();

  async function saveMall(): Promise<void> {
    const { error } = await updateProfile({ preferredMallId: mall.id });
    if (error) showError(error);
    else if (!isFirstChoice) navigation.goBack();
  }

  return (
    <SubmitButton
      label={`${mall.fullService ? 'Shop at' : 'Explore'} ${mall.name}`}
      onPress={saveMall}
    />
  );
}
