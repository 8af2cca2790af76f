import type { ErrorMessages } from '../RequestError';

export const RECORD_ERROR_MESSAGES: ErrorMessages = {};
