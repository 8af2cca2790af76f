/**
 * Matches text that a spreadsheet would evaluate as a formula, or read as a number, a date or an
 * error: `=1+1`, `00123`, `4800016644290`, `12E3`, `6-12`, `#N/A`. Such text is written after an
 * apostrophe. Text with leading apostrophes matches too, so that `unescapeText` restores any value.
 */
export const ESCAPED_TEXT_PATTERN =
  /^'*(?:[=+\-@\t\r\n]|(?:0\d+|\d{12,}|[\d.,]+e\+?\d+|\d{1,2}[-/]\d{1,2}|#N\/A|#[A-Z/0]+[!?])$)/i;

export function unescapeText(text: string): string {
  return text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}
