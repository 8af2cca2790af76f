import type { DEAL_ERROR_STATUSES } from '@pasyal/core/contracts/errors/deals';
import type { ErrorMessages } from '../RequestError';

export const DEAL_ERROR_MESSAGES: ErrorMessages<keyof typeof DEAL_ERROR_STATUSES> = {};
