import type { ORDERING_ERROR_STATUSES } from '@pasyal/core/contracts/errors/ordering';
import type { ErrorMessages } from '../RequestError';

export const ORDERING_ERROR_MESSAGES: ErrorMessages<keyof typeof ORDERING_ERROR_STATUSES> = {};
