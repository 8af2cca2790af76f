import { formatInManila, getInstant, type Instant } from '@pasyal/core/rules/manilaTime';

/** Returns, for example, "Jan 8, 2027". */
export function formatDate(instant: Instant): string {
  return formatInManila(instant, 'MMM d, yyyy');
}

/** Formats `2027-01-08` as "Jan 8, 2027". */
export function formatLocalDate(localDate: string): string {
  return formatDate(getInstant(localDate));
}

/** Returns, for example, "Jan 8, 2027, 5:42 PM". */
export function formatDateTime(instant: Instant): string {
  return formatInManila(instant, 'MMM d, yyyy, h:mm a');
}
