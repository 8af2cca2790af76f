import { hasValidCheckDigit } from '@pasyal/core/rules/loyalty';
import { formatCode, normalizeCode } from '@pasyal/core/rules/text';
import { InvalidCell, type CellType } from './CellType';
import { parseText } from './textCells';

const NUMBER_FORMATTING_PATTERN = /,|\.0{1,2}$/g;

/** A spreadsheet keeps 15 digits of a number. One in ten rounded numbers passes the Luhn check. */
function isRounded(cardNumber: string, wasNumber: boolean): boolean {
  if (!/^\d{16}$/.test(cardNumber)) return false;
  const endsInZero = cardNumber.endsWith('0');
  const failsCheck = !hasValidCheckDigit(cardNumber);
  return wasNumber ? endsInZero || failsCheck : endsInZero && failsCheck;
}

export const cardNumberCell: CellType<string> = {
  parseCell(cell) {
    const text = parseText(cell);
    if (text instanceof InvalidCell) return text;
    const unformattedText = text.replace(NUMBER_FORMATTING_PATTERN, '');
    const cardNumber = normalizeCode(unformattedText);
    return isRounded(cardNumber, typeof cell === 'number' || unformattedText !== text)
      ? new InvalidCell(
          'The last digit looks rounded: spreadsheets keep only 15 digits of a number. Format the column as Text and enter it again',
        )
      : cardNumber;
  },
  // The spaces make a spreadsheet treat it as text.
  formatCell: cardNumber => formatCode(cardNumber, 4),
};
