/** Returns the E.164 form of a Philippine mobile number, or `text` unchanged if it is not one. */
export function normalizeMobileNumber(text: string): string {
  // Numbers copied from a contacts app carry Unicode dashes and direction marks.
  const compactText = text.replace(/[\s().\-\u200e-\u2015\u202a-\u202e]/g, '');
  const match = /^(?:\+63|0063|63)?0?([89]\d{9})$/.exec(compactText);
  return match ? `+63${match[1]}` : text;
}

/** Formats `+639171234567` as `0917 123 4567`. Other text, such as an email, is unchanged. */
export function formatMobileNumber(text: string): string {
  return text.replace(/^\+63(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
