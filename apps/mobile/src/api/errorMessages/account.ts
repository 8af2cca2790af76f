import type { ACCOUNT_ERROR_STATUSES } from '@pasyal/core/contracts/errors/account';
import type { ErrorMessages } from '../RequestError';

export const ACCOUNT_ERROR_MESSAGES: ErrorMessages<keyof typeof ACCOUNT_ERROR_STATUSES> = {};
