import { STORE_CATEGORIES, type StoreCategory } from '@pasyal/core/contracts/enums';
import { formatCount } from '@pasyal/core/rules/text';
import { unescapeText } from '../../csv/escapedText';
import { InvalidCell, type Cell, type CellType } from './CellType';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR_PATTERN =
  /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|FIELD|BLOCKED|CONNECT|BUSY|UNKNOWN|ERROR)!)$/;

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function parseText(cell: Cell): string | InvalidCell {
  if (cell instanceof Date)
    return new InvalidCell(
      'The spreadsheet turned this into a date. Format the column as Text and enter it again',
    );
  const text = String(cell);
  if (SCIENTIFIC_NOTATION_PATTERN.test(text))
    return new InvalidCell(
      'The spreadsheet shortened this number and lost digits. Format the column as Text and enter it again',
    );
  if (FORMULA_ERROR_PATTERN.test(text))
    return new InvalidCell('A formula in the spreadsheet failed here. Enter the value');
  return unescapeText(text);
}

export const textCell: CellType<string> = { parseCell: parseText, formatCell: String };
export const optionalTextCell: CellType<string> = { ...textCell, emptyValue: '' };
export const nullableTextCell: CellType<string | null> = { ...textCell, emptyValue: null };

export const listCell: CellType<string[]> = {
  parseCell: cell =>
    String(cell)
      .split(/[,;\n]/)
      .map(item => item.trim())
      .filter(item => item !== ''),
  emptyValue: [],
  formatCell: items => items.join(', '),
};

export const photosCell: CellType<string[]> = {
  ...listCell,
  formatPreview: urls => (urls.length > 0 ? formatCount(urls.length, 'photo') : ''),
};

export const booleanCell: CellType<boolean> = {
  parseCell(cell) {
    if (/^(yes|y|true|t|1|oo)$/i.test(String(cell))) return true;
    if (/^(no|n|false|f|0|hindi)$/i.test(String(cell))) return false;
    return new InvalidCell('Enter Yes or No');
  },
  formatCell: value => (value ? 'Yes' : 'No'),
};

function formatCategory(category: StoreCategory): string {
  return category.charAt(0).toUpperCase() + category.slice(1);
}

export const categoryCell: CellType<StoreCategory> = {
  parseCell: cell =>
    STORE_CATEGORIES.find(category => category === String(cell).toLowerCase()) ??
    new InvalidCell(`Enter one of: ${STORE_CATEGORIES.map(formatCategory).join(', ')}`),
  formatCell: formatCategory,
};
