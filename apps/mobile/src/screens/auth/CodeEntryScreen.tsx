import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../api/auth';
import { Header } from '../../components/Header';
import { OneTimeCodeForm } from '../../components/OneTimeCodeForm';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Card } from '../../design-system/components/Card';
import { LinkButton } from '../../design-system/components/LinkButton';
import { ListRow } from '../../design-system/components/ListRow';
import { Column } from '../../design-system/components/Stack';
import type { ScreenProps } from '../../navigation/params';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>): ReactNode {
  const { recipient } = route.params;
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode] = useRequestCodeMutation();

  return (
    <Screen>
      <Header title="Enter your code" subtitle="It expires in 10 minutes" />
      <ScreenScrollView>
        <Column gap="xl">
          <Card>
            <ListRow
              icon={recipient.includes('@') ? Mail : Smartphone}
              title={formatMobileNumber(recipient)}
              subtitle="We sent a 6-digit code here"
              trailing={<LinkButton label="Edit" onPress={() => navigation.goBack()} />}
            />
          </Card>
          <OneTimeCodeForm
            onSubmit={code => verifyCode({ recipient, code })}
            onResend={() => requestCode({ recipient })}
          />
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}
