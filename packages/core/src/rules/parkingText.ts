import type { Instant } from './manilaTime';

/** Separates a leading group of letters from the digits: `BC204817` becomes `BC-204817`. */
export function formatTicketNo(ticketNo: string): string {
  return ticketNo.replace(/^([A-Z]+)(\d+)$/, '$1-$2');
}

/** Returns, for example, "3 h 42 min". A started minute counts in full, as it does in the fee. */
export function formatParkedTime(entryAt: Instant, until: Instant): string {
  const durationMs = new Date(until).getTime() - new Date(entryAt).getTime();
  const totalMinutes = Math.max(1, Math.ceil(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
