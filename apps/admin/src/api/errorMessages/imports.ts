import { formatMegabytes } from '../../formatMegabytes';
import type { ErrorMessages } from '../RequestError';

export const IMPORT_ERROR_MESSAGES: ErrorMessages = {
  IMPORT_STATUS_CHANGED: 'This import changed in the meantime. The page now shows where it stands.',
  IMPORT_FORMAT_UNSUPPORTED:
    'Only CSV and .xlsx files can be imported. Open this one and save it as an Excel Workbook (.xlsx).',
  IMPORT_NOT_UTF8:
    'This file isn’t saved as UTF-8, so letters like ñ and ₱ would be garbled. In Excel, choose Save As, then “CSV UTF-8” or .xlsx.',
  IMPORT_WORKBOOK_INVALID:
    'This workbook is damaged, has a password, or is another kind of file. Open it and save it again as .xlsx.',
  IMPORT_WORKBOOK_TOO_LARGE: ({ maxBytes }) =>
    `This workbook holds more than ${formatMegabytes(Number(maxBytes))} once unzipped. Split it, or save the sheet as CSV.`,
  CATALOG_COPY_TOO_LARGE: 'That is too much to copy at once. Choose fewer malls.',
  CATALOG_EMPTY: 'This store has no products to copy yet.',
};
