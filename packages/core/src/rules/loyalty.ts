export const CENTAVOS_PER_POINT = 20_000;

/** Returns the points for one sub-order. `amountCentavos` is its subtotal after discounts. */
export function calculatePoints(amountCentavos: number): number {
  return Math.floor(amountCentavos / CENTAVOS_PER_POINT);
}

/** Returns `digits` followed by their Luhn check digit. */
export function appendCheckDigit(digits: string): string {
  const sum = Array.from(digits, Number)
    .reverse()
    .map((digit, index) => (index % 2 === 0 ? digit * 2 : digit))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

export function hasValidCheckDigit(cardNumber: string): boolean {
  return appendCheckDigit(cardNumber.slice(0, -1)) === cardNumber;
}
