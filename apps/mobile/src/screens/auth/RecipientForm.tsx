import { zodResolver } from '@hookform/resolvers/zod';
import type { SignInMethod } from '@pasyal/core/contracts/auth';
import { emailSchema, mobileNumberSchema } from '@pasyal/core/contracts/fields';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRequestCodeMutation } from '../../api/auth';
import { getRequestError } from '../../api/RequestError';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Button } from '../../design-system/components/Button';
import { FormTextField } from '../../design-system/components/FormTextField';
import { Text } from '../../design-system/components/Text';
import type { TextFieldProps } from '../../design-system/components/TextField';

/** Both values stay in the form when the method changes, and only the chosen one is validated. */
const FORM_SCHEMAS = {
  phone: z.object({ phone: mobileNumberSchema, email: z.string() }),
  email: z.object({ phone: z.string(), email: emailSchema }),
};

const FIELD_PROPS: Record<SignInMethod, TextFieldProps> = {
  phone: {
    label: 'Mobile number',
    placeholder: '917 123 4567',
    keyboardType: 'phone-pad',
    autoComplete: 'tel',
    leading: <Text variant="button">+63</Text>,
  },
  email: {
    label: 'Email address',
    placeholder: 'name@example.com',
    keyboardType: 'email-address',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
};

export function RecipientForm({ method }: { method: SignInMethod }): ReactNode {
  const navigation = useNavigation();
  const [requestCode, { error, isLoading, reset }] = useRequestCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(FORM_SCHEMAS[method]),
    defaultValues: { phone: '', email: '' },
  });

  const submitForm = handleSubmit(async values => {
    const recipient = values[method];
    const result = await requestCode({ recipient });
    // After CODE_RESEND_TOO_SOON, the code that was just sent is still valid.
    if (result.error && getRequestError(result.error)?.code !== 'CODE_RESEND_TOO_SOON') return;
    reset();
    navigation.navigate('CodeEntry', { recipient });
  });

  return (
    <>
      <FormTextField
        key={method}
        control={control}
        name={method}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
        {...FIELD_PROPS[method]}
      />
      <ErrorNotice error={error} />
      <Button
        label={error ? 'Try again' : 'Send code'}
        isLoading={isLoading}
        onPress={submitForm}
      />
    </>
  );
}
