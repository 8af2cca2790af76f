/** Accepts thousands separators. Returns NaN, which every schema rejects, for any other text. */
export function parseNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  const isNumber = /^[+-]?(\d*|\d{1,3}(,\d{3})+)(\.\d*)?$/.test(trimmedText);
  return isNumber ? Number(trimmedText.replaceAll(',', '')) : NaN;
}

/** Converts pesos with up to two decimals to centavos. Returns NaN for any other text. */
export function parseCentavos(text: string): number | null {
  if (/\.\d{3}/.test(text)) return NaN;
  const pesos = parseNumber(text.replace('₱', ''));
  return pesos === null ? null : Math.round(pesos * 100);
}
