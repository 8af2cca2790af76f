import type { ErrorMessages } from '../RequestError';

export const ORDER_ERROR_MESSAGES: ErrorMessages = {};
