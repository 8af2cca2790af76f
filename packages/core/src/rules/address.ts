type AddressParts = Record<'unit' | 'line' | 'barangay' | 'city', string>;

/** Returns, for example, "21F Narra Tower, 5th Ave, Fort Bonifacio, Taguig". */
export function formatAddress({ unit, line, barangay, city }: AddressParts): string {
  return [unit, line, barangay, city].filter(part => part !== '').join(', ');
}
