import type { ErrorDetails } from '@pasyal/core/contracts/errors';
import { formatCount } from '@pasyal/core/rules/text';
import type { ErrorMessages, RequestErrorCode } from '../RequestError';

function formatRetryDelay({ retryAfterSeconds = 60 }: ErrorDetails): string {
  return retryAfterSeconds < 60
    ? formatCount(retryAfterSeconds, 'second')
    : formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
}

export const COMMON_ERROR_MESSAGES: Partial<ErrorMessages<RequestErrorCode>> = {
  OFFLINE: 'We can’t reach Pasyal. Check your connection.',
  TIMEOUT: 'That took too long, so we couldn’t confirm it. Please try again.',
  VALIDATION_FAILED: ({ fields = {} }) =>
    Object.values(fields)[0] ?? 'Please check what you entered.',
  UNAUTHENTICATED: 'Please sign in again.',
  FORBIDDEN: 'Your account can’t do that.',
  NOT_FOUND: 'This is no longer available.',
  RATE_LIMITED: details => `Too many tries. Try again in ${formatRetryDelay(details)}.`,
  ACCOUNT_HAS_ROLE: 'Ask a mall admin to remove your staff or admin access first.',
  CODE_INVALID: 'Wrong or expired code',
  CODE_LOCKED: details => `Too many wrong codes. Try again in ${formatRetryDelay(details)}.`,
  CODE_RESEND_TOO_SOON: details =>
    `We just sent you a code. You can ask for another in ${formatRetryDelay(details)}.`,
  CODE_DELIVERY_FAILED: 'We couldn’t send your code. Please try again.',
  SIGN_IN_METHOD_DISABLED: 'We can’t send codes that way right now.',
  GATEWAY_UNAVAILABLE: 'Payments aren’t going through right now. You weren’t charged.',
};
