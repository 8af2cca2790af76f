import { formatLocalTime } from '@pasyal/core/rules/manilaTime';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { InvalidCell, type Cell, type CellType } from './CellType';

/** A time cell is a date on day 0 of the workbook's epoch, which is in 1899 or in 1904. */
const LATEST_EPOCH_YEAR = 1904;
const TWELVE_HOUR_PATTERN = /^(0?[1-9]|1[0-2])(?:[:.]([0-5]\d)(?::00)?)?\s*([ap])\.?\s?m\.?$/i;
const TWENTY_FOUR_HOUR_PATTERN = /^([01]?\d|2[0-3]|24(?=:00)):([0-5]\d)(?::00)?$/;
const MORNING_OR_EVENING_PATTERN = /^((?:[1-9]|1[0-2]):[0-5]\d)(?::00)?$/;

function parseMinutes(cell: Cell): number | undefined {
  if (cell instanceof Date && cell.getUTCFullYear() <= LATEST_EPOCH_YEAR)
    return Math.round(cell.getTime() / millisecondsInMinute);
  // A time cell that has lost its format is a fraction of a day.
  if (typeof cell === 'number' && cell > 0 && cell < 1) return Math.round(cell * minutesInDay);

  const text = String(cell);
  if (/^(12(:00)?\s*)?(nn|noon)$/i.test(text)) return minutesInDay / 2;
  if (/^(12(:00)?\s*)?(mn|midnight)$/i.test(text)) return 0;
  const match = TWELVE_HOUR_PATTERN.exec(text) ?? TWENTY_FOUR_HOUR_PATTERN.exec(text);
  if (!match) return undefined;
  const [, hour, minute = '0', period] = match;
  const periodStartHour = period?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = period ? periodStartHour + (Number(hour) % 12) : Number(hour);
  return hourOfDay * 60 + Number(minute);
}

function parseTime(cell: Cell): string | InvalidCell {
  const minutes = parseMinutes(cell);
  if (minutes === undefined) return new InvalidCell('Enter a time like 10:00 AM or 22:00');
  return new Date(minutes * millisecondsInMinute).toISOString().slice(11, 16);
}

export const openTimeCell: CellType<string> = { parseCell: parseTime, formatCell: formatLocalTime };

/** People write "10:00 to 9:00" for a store that closes in the evening. */
export const closeTimeCell: CellType<string> = {
  parseCell(cell) {
    const time = MORNING_OR_EVENING_PATTERN.exec(String(cell))?.[1];
    return time
      ? new InvalidCell(`This could be morning or evening. Write ${time} AM or ${time} PM`)
      : parseTime(cell);
  },
  formatCell: formatLocalTime,
};
