import { formatDuration } from './countdown';
import type { Instant } from './manilaTime';

/** Separates a leading group of letters from the digits: `BC204817` becomes `BC-204817`. */
export function formatTicketNo(ticketNo: string): string {
  return ticketNo.replace(/^([A-Z]+)(\d+)$/, '$1-$2');
}

/** Returns, for example, "3 h 42 min". A started minute counts in full, as it does in the fee. */
export function formatParkedTime(entryAt: Instant, until: Instant): string {
  const durationMs = new Date(until).getTime() - new Date(entryAt).getTime();
  return formatDuration(Math.max(1, Math.ceil(durationMs / 60_000)));
}
