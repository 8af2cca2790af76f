import type { CATALOG_ERROR_STATUSES } from '@pasyal/core/contracts/errors/catalog';
import { MAX_FAVORITE_COUNT } from '@pasyal/core/contracts/favorites';
import type { ErrorMessages } from '../RequestError';

export const CATALOG_ERROR_MESSAGES: ErrorMessages<keyof typeof CATALOG_ERROR_STATUSES> = {
  FAVORITES_FULL: `You can keep ${MAX_FAVORITE_COUNT} favorites. Remove one to add another.`,
  STOCK_CHANGED: ({ stock }) =>
    `The stock changed to ${Number(stock)} while you were editing. Check your number, then save again.`,
};
