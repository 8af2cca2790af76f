/**
 * Matches text that a spreadsheet would evaluate as a formula, or alter as a number or a date:
 * `=1+1`, `00123`, `4800016644290`, `12E3`, `6-12`. Such text is written after an apostrophe. Text
 * that has its own leading apostrophes matches too, so that `unescapeText` restores every value.
 */
export const ESCAPED_TEXT_PATTERN =
  /^'*(?:[=+\-@\t\r\n]|(?:0\d+|\d{12,}|\d+e\d+|\d{1,2}[-/]\d{1,2})$)/i;

export function unescapeText(text: string): string {
  return text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}
