import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@pasyal/core/contracts/auth';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import type { ReactNode } from 'react';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/auth';
import { Header } from '../../components/Header';
import { OneTimeCodeForm } from '../../components/OneTimeCodeForm';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../../navigation/params';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>): ReactNode {
  const { recipient } = route.params;
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode] = useRequestCodeMutation();

  return (
    <Screen>
      <Header title="Enter your code" subtitle={`It expires in ${CODE_LIFETIME_MINUTES} minutes`} />
      <ScreenScrollView>
        <OneTimeCodeForm
          recipient={formatMobileNumber(recipient)}
          description={`We sent a ${CODE_LENGTH}-digit code here`}
          onEdit={() => navigation.goBack()}
          onSubmit={code => verifyCode({ recipient, code })}
          onResend={() => requestCode({ recipient })}
        />
      </ScreenScrollView>
    </Screen>
  );
}
