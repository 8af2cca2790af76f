import { COMMON_ERROR_MESSAGES } from './errorMessages/common';
import { IMPORT_ERROR_MESSAGES } from './errorMessages/imports';
import { ORDER_ERROR_MESSAGES } from './errorMessages/orders';
import { RECORD_ERROR_MESSAGES } from './errorMessages/records';
import { RequestError, type ErrorMessages } from './RequestError';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';

const ERROR_MESSAGES: ErrorMessages = {
  ...COMMON_ERROR_MESSAGES,
  ...RECORD_ERROR_MESSAGES,
  ...ORDER_ERROR_MESSAGES,
  ...IMPORT_ERROR_MESSAGES,
};

/** Returns what happened in the operator's words, for the error of a query or a mutation. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return DEFAULT_MESSAGE;
  const message = ERROR_MESSAGES[error.code] ?? DEFAULT_MESSAGE;
  return typeof message === 'string' ? message : message(error.details);
}
