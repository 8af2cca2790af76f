import { hasValidCheckDigit } from '@pasyal/core/rules/loyalty';
import { formatCode, normalizeCode } from '@pasyal/core/rules/text';
import { InvalidCell, type Cell, type CellType } from './CellType';
import { parseText } from './textCells';

/** A spreadsheet keeps 15 digits of a number. One in ten rounded numbers passes the Luhn check. */
function isRounded(cell: Cell, cardNumber: string): boolean {
  if (!/^\d{16}$/.test(cardNumber)) return false;
  const endsInZero = cardNumber.endsWith('0');
  const failsCheck = !hasValidCheckDigit(cardNumber);
  return typeof cell === 'number' ? endsInZero || failsCheck : endsInZero && failsCheck;
}

export const cardNumberCell: CellType<string> = {
  parseCell(cell) {
    const text = parseText(cell);
    if (text instanceof InvalidCell) return text;
    const cardNumber = normalizeCode(text);
    return isRounded(cell, cardNumber)
      ? new InvalidCell(
          'The last digit looks rounded: spreadsheets keep only 15 digits of a number. Format the column as Text and enter it again',
        )
      : cardNumber;
  },
  // The spaces make a spreadsheet treat it as text.
  formatCell: cardNumber => formatCode(cardNumber, 4),
};
