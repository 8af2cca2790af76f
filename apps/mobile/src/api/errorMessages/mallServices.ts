import type { MALL_SERVICE_ERROR_STATUSES } from '@pasyal/core/contracts/errors/mallServices';
import type { ErrorMessages } from '../RequestError';

export const MALL_SERVICE_ERROR_MESSAGES: ErrorMessages<keyof typeof MALL_SERVICE_ERROR_STATUSES> =
  {};
