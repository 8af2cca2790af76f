import { CODE_LIFETIME_MINUTES, type SignInMethod } from '@pasyal/core/contracts/auth';
import type { AppContext } from '../../context';
import type { OneTimeCodeRow } from '../../db/schema/auth';
import { ApiError } from '../../errors';

export type CodeTarget = Pick<OneTimeCodeRow, 'recipient' | 'purpose'>;

const CODE_DESCRIPTIONS: Record<CodeTarget['purpose'], string> = {
  sign_in: 'Pasyal sign-in code',
  loyalty_link: 'code for linking your Pasyal Rewards card',
};

export function getSignInMethod(recipient: string): SignInMethod {
  return recipient.includes('@') ? 'email' : 'phone';
}

export function listSignInMethods({ smsSender, emailSender }: AppContext): SignInMethod[] {
  const methods: SignInMethod[] = [];
  if (smsSender) methods.push('phone');
  if (emailSender) methods.push('email');
  return methods;
}

/** Throws SIGN_IN_METHOD_DISABLED if the provider for `target.recipient` is not configured. */
export function getCodeSender(
  { emailSender, smsSender }: AppContext,
  target: CodeTarget,
): (code: string) => Promise<void> {
  const to = target.recipient;
  const method = getSignInMethod(to);
  const description = CODE_DESCRIPTIONS[target.purpose];
  const formatText = (code: string): string =>
    `${code} is your ${description}. It expires in ${CODE_LIFETIME_MINUTES} minutes. Never share it.`;

  if (method === 'email' && emailSender) {
    return code =>
      emailSender.sendEmail({ to, subject: `Your ${description}`, text: formatText(code) });
  }
  if (method === 'phone' && smsSender)
    return code => smsSender.sendSms({ to, text: formatText(code) });
  throw new ApiError('SIGN_IN_METHOD_DISABLED', `no sender is configured for method ${method}`);
}
