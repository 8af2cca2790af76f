import type { ErrorMessages } from '../RequestError';

export const IMPORT_ERROR_MESSAGES: ErrorMessages = {};
