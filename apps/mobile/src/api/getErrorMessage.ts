import { ACCOUNT_ERROR_MESSAGES } from './errorMessages/account';
import { CATALOG_ERROR_MESSAGES } from './errorMessages/catalog';
import { COMMON_ERROR_MESSAGES } from './errorMessages/common';
import { DEAL_ERROR_MESSAGES } from './errorMessages/deals';
import { MALL_SERVICE_ERROR_MESSAGES } from './errorMessages/mallServices';
import { ORDERING_ERROR_MESSAGES } from './errorMessages/ordering';
import { getRequestError, type ErrorMessages, type RequestErrorCode } from './RequestError';

const ERROR_MESSAGES: Partial<ErrorMessages<RequestErrorCode>> = {
  ...COMMON_ERROR_MESSAGES,
  ...ACCOUNT_ERROR_MESSAGES,
  ...CATALOG_ERROR_MESSAGES,
  ...ORDERING_ERROR_MESSAGES,
  ...DEAL_ERROR_MESSAGES,
  ...MALL_SERVICE_ERROR_MESSAGES,
};

/** Returns what happened in the user's words, for the `error` of a query or a mutation. */
export function getErrorMessage(error: unknown): string {
  const requestError = getRequestError(error);
  const message = requestError && ERROR_MESSAGES[requestError.code];
  if (message === undefined) return 'Something went wrong on our side. Please try again.';
  return typeof message === 'string' ? message : message(requestError?.details ?? {});
}
