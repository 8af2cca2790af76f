import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';

// Manila has no daylight saving time, and Hermes has returned wrong results for named time zones.
const MANILA_OFFSET = '+08:00';
const MANILA_OFFSET_MS = 8 * 3_600_000;
const DAY_MS = 86_400_000;

/** A Date, an ISO 8601 timestamp or milliseconds since the epoch. */
export type Instant = Date | string | number;

/** Formats `instant` in Manila time with a date-fns `pattern`. */
export function formatInManila(instant: Instant, pattern: string): string {
  return format(toZonedTime(new Date(instant), MANILA_OFFSET), pattern);
}

function getManilaIsoString(instant: Instant): string {
  return new Date(new Date(instant).getTime() + MANILA_OFFSET_MS).toISOString();
}

/** Returns the calendar date in Manila as `yyyy-MM-dd`. */
export function getLocalDate(instant: Instant): string {
  return getManilaIsoString(instant).slice(0, 10);
}

/** Returns the time of day in Manila as `HH:mm`. These strings sort in time order. */
export function getLocalTime(instant: Instant): string {
  return getManilaIsoString(instant).slice(11, 16);
}

/** Returns the instant at which Manila's clocks show `localTime` (`HH:mm`) on `localDate`. */
export function getInstant(localDate: string, localTime = '00:00'): Date {
  return new Date(`${localDate}T${localTime}:00${MANILA_OFFSET}`);
}

/** Returns the last millisecond of `localDate` in Manila, for "valid until" dates. */
export function getEndOfLocalDate(localDate: string): Date {
  return new Date(getInstant(localDate).getTime() + DAY_MS - 1);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return getLocalDate(getInstant(localDate).getTime() + dayCount * DAY_MS);
}

/** Returns, for example, "5:42 PM". */
export function formatTime(instant: Instant): string {
  return formatInManila(instant, 'h:mm a');
}

/** Formats `21:00` as "9:00 PM". */
export function formatLocalTime(localTime: string): string {
  return formatTime(getInstant('2000-01-01', localTime));
}

/** Returns "Today", "Tomorrow", "Yesterday", "Jan 5", or "Jan 5, 2026" in another year than `now`. */
export function formatDay(instant: Instant, now: Instant): string {
  const localDate = getLocalDate(instant);
  const today = getLocalDate(now);
  if (localDate === today) return 'Today';
  if (localDate === addLocalDays(today, 1)) return 'Tomorrow';
  if (localDate === addLocalDays(today, -1)) return 'Yesterday';
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatInManila(instant, isSameYear ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns, for example, "Today, 5:42 PM". */
export function formatDayAndTime(instant: Instant, now: Instant): string {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}
