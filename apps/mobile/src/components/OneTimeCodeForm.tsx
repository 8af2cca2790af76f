import { CODE_LENGTH, CODE_RESEND_DELAY_SECONDS } from '@pasyal/core/contracts/auth';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState, type ReactNode } from 'react';
import { getRequestError } from '../api/RequestError';
import { Button } from '../design-system/components/Button';
import { Card } from '../design-system/components/Card';
import { CodeInput } from '../design-system/components/CodeInput';
import { LinkButton } from '../design-system/components/LinkButton';
import { ListRow } from '../design-system/components/ListRow';
import { Column } from '../design-system/components/Stack';
import { useToast } from '../design-system/components/Toast';
import { ErrorNotice } from './ErrorNotice';

interface OneTimeCodeFormProps {
  /** The mobile number or email address that received the code, as it is displayed. */
  recipient: string;
  description: string;
  onEdit: () => void;
  onSubmit: (code: string) => Promise<{ error?: unknown }>;
  onResend: () => Promise<{ error?: unknown }>;
}

/** Counts against the clock, because timers pause while the shopper reads the code in another app. */
function useRemainingSeconds(sentTime: number): number {
  const [currentTime, setCurrentTime] = useState(sentTime);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.floor(Math.max(0, currentTime - sentTime) / 1_000);
  return Math.max(0, CODE_RESEND_DELAY_SECONDS - elapsedSeconds);
}

/** Takes a code that was just sent. It submits on the last digit and offers a delayed resend. */
export function OneTimeCodeForm({
  recipient,
  description,
  onEdit,
  onSubmit,
  onResend,
}: OneTimeCodeFormProps): ReactNode {
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();
  const [isBusy, setIsBusy] = useState(false);
  const [sentTime, setSentTime] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(sentTime);
  const errorCode = getRequestError(error)?.code;

  async function sendRequest(request: Promise<{ error?: unknown }>): Promise<boolean> {
    setIsBusy(true);
    const result = await request;
    if (getRequestError(result.error)?.code === 'CODE_INVALID') setCode('');
    setError(result.error);
    setIsBusy(false);
    return !result.error;
  }

  function handleChange(nextCode: string): void {
    if (isBusy || nextCode === code) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) void sendRequest(onSubmit(nextCode));
  }

  async function resendCode(): Promise<void> {
    if (!(await sendRequest(onResend()))) return;
    setCode('');
    setSentTime(Date.now());
    showToast('We sent you a new code');
  }

  return (
    <Column gap="lg">
      <Card>
        <ListRow
          icon={recipient.includes('@') ? Mail : Smartphone}
          title={recipient}
          subtitle={description}
          trailing={<LinkButton label="Edit" onPress={onEdit} />}
        />
      </Card>
      <CodeInput
        length={CODE_LENGTH}
        value={code}
        onChange={handleChange}
        isInvalid={errorCode === 'CODE_INVALID'}
      />
      <ErrorNotice error={error} />
      <Button
        label={errorCode === 'OFFLINE' || errorCode === 'TIMEOUT' ? 'Try again' : 'Continue'}
        disabled={code.length < CODE_LENGTH}
        isLoading={isBusy}
        onPress={() => sendRequest(onSubmit(code))}
      />
      <LinkButton
        label={remainingSeconds > 0 ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
        disabled={remainingSeconds > 0 || isBusy}
        onPress={resendCode}
      />
    </Column>
  );
}
