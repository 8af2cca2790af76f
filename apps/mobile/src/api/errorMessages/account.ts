import { MAX_ADDRESS_COUNT } from '@pasyal/core/contracts/addresses';
import type { ACCOUNT_ERROR_STATUSES } from '@pasyal/core/contracts/errors/account';
import type { ErrorMessages } from '../RequestError';

export const ACCOUNT_ERROR_MESSAGES: ErrorMessages<keyof typeof ACCOUNT_ERROR_STATUSES> = {
  ADDRESS_LIMIT_REACHED: `You can save up to ${MAX_ADDRESS_COUNT} addresses. Delete one to add another.`,
};
