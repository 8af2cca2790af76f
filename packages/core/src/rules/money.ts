import { formatInteger } from './text';

/** Formats an amount for a bill or a receipt, always with centavos: `₱1,284.50`, `−₱50.00`. */
export function formatPesos(amountCentavos: number): string {
  const sign = amountCentavos < 0 ? '−' : '';
  const magnitude = Math.abs(amountCentavos);
  const centavos = String(magnitude % 100).padStart(2, '0');
  return `${sign}₱${formatInteger(Math.floor(magnitude / 100))}.${centavos}`;
}

/** Formats a catalog price, without centavos when they are zero: `₱219`, `₱67.50`. */
export function formatPrice(amountCentavos: number): string {
  return formatPesos(amountCentavos).replace(/\.00$/, '');
}

export function sumCentavos(amountsCentavos: number[]): number {
  return amountsCentavos.reduce((total, amount) => total + amount, 0);
}
