import { formatPesos } from '@pasyal/core/rules/money';
import { formatInteger } from '@pasyal/core/rules/text';
import { parseCentavos, parseNumber } from '@pasyal/core/rules/typedNumbers';
import { InvalidCell, type Cell, type CellType } from './CellType';
import { parseText } from './textCells';

/** A spreadsheet displays this many digits. Later ones are floating-point noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const CURRENCY_PATTERN = /^(₱|PHP|P)\.?(?=\s)|^(₱|PHP|P)|(₱|PHP)$/i;
const DECIMAL_COMMA_PATTERN = /^(\d+|\d{1,3}(\.\d{3})+),\d{1,2}$/;
const AMBIGUOUS_PERIOD_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/** Returns `cell` as the console's forms accept it: with a decimal period and without spaces. */
function normalizeNumber(cell: Cell): string | InvalidCell {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  const cellText = parseText(cell);
  if (cellText instanceof InvalidCell) return cellText;
  const text = cellText.trim().replace(/(?<=\d)\s(?=\d{3}\b)/g, '');
  if (AMBIGUOUS_PERIOD_PATTERN.test(text)) {
    const wholeNumber = text.replace('.', '');
    return new InvalidCell(
      `The period could mark thousands or decimals. Write ${wholeNumber} if it marks thousands`,
    );
  }
  return DECIMAL_COMMA_PATTERN.test(text) ? text.replaceAll('.', '').replace(',', '.') : text;
}

export const pesosCell: CellType<number> = {
  parseCell(cell) {
    const text = normalizeNumber(
      typeof cell === 'string' ? cell.replace(CURRENCY_PATTERN, '') : cell,
    );
    if (text instanceof InvalidCell) return text;
    const centavos = parseCentavos(text) ?? NaN;
    return Number.isNaN(centavos)
      ? new InvalidCell('Enter pesos with up to two decimals, like 1,299.50')
      : centavos;
  },
  formatCell: centavos => centavos / 100,
  formatPreview: formatPesos,
};

export const nullablePesosCell: CellType<number | null> = { ...pesosCell, emptyValue: null };

export const countCell: CellType<number> = {
  parseCell(cell) {
    const text = normalizeNumber(cell);
    if (text instanceof InvalidCell) return text;
    const count = parseNumber(text) ?? NaN;
    return Number.isInteger(count) ? count : new InvalidCell('Enter a whole number');
  },
  formatCell: count => count,
  formatPreview: formatInteger,
};
