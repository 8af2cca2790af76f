import type { CATALOG_ERROR_STATUSES } from '@pasyal/core/contracts/errors/catalog';
import type { ErrorMessages } from '../RequestError';

export const CATALOG_ERROR_MESSAGES: ErrorMessages<keyof typeof CATALOG_ERROR_STATUSES> = {};
