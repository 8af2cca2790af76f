import type { ErrorDetails } from '@pasyal/core/contracts/errors';
import { formatCount } from '@pasyal/core/rules/text';
import { formatMegabytes } from '../../formatMegabytes';
import type { ErrorMessages } from '../RequestError';

function formatRetryMinutes({ retryAfterSeconds = 60 }: ErrorDetails): string {
  return formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
}

export const COMMON_ERROR_MESSAGES: ErrorMessages = {
  OFFLINE: 'We can’t reach the server. Check your connection.',
  TIMEOUT:
    'The server took too long to answer. Check whether it went through before you try again.',
  VALIDATION_FAILED: ({ fields = {} }) =>
    Object.values(fields)[0] ?? 'Please check what you entered.',
  UNAUTHENTICATED: 'Please sign in again.',
  FORBIDDEN: 'This account isn’t an admin. Ask an admin to add you under Staff.',
  NOT_FOUND: 'This record no longer exists. It may have been deleted.',
  PAYLOAD_TOO_LARGE: ({ maxBytes }) =>
    `That is too large. The limit is ${formatMegabytes(Number(maxBytes))}.`,
  IMAGE_TOO_LARGE: 'That image has too many pixels. Use one of up to 50 megapixels.',
  IMAGE_UNSUPPORTED: 'Use a JPEG, PNG or WebP image.',
  RATE_LIMITED: details => `Too many tries. Try again in ${formatRetryMinutes(details)}.`,
  CODE_INVALID: 'Wrong or expired code',
  CODE_LOCKED: details => `Too many wrong codes. Try again in ${formatRetryMinutes(details)}.`,
  CODE_RESEND_TOO_SOON: 'We just sent you a code. Wait a moment before you ask for another.',
  CODE_DELIVERY_FAILED: 'We couldn’t send your code. Please try again.',
  SIGN_IN_METHOD_DISABLED: 'This server isn’t set up to send codes that way.',
  GATEWAY_UNAVAILABLE: 'The payment gateway isn’t answering. Try again in a few minutes.',
  SERVICE_UNAVAILABLE: 'The server is busy. Try again in a moment.',
};
