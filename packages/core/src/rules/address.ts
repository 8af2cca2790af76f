import { formatDistance } from './distance';

type AddressParts = Record<'unit' | 'line' | 'barangay' | 'city', string>;

/** Returns, for example, "21F Narra Tower, 5th Ave, Fort Bonifacio, Taguig". */
export function formatAddress({ unit, line, barangay, city }: AddressParts): string {
  return [unit, line, barangay, city].filter(part => part !== '').join(', ');
}

/** Returns, for example, "Home · 5.0 km". */
export function formatAddressLabel(
  { label }: { label: string },
  distanceKm: number | null,
): string {
  return distanceKm === null ? label : `${label} · ${formatDistance(distanceKm)}`;
}
