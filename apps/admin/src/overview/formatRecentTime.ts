import { formatDayAndTime, formatTime, getLocalDate } from '@pasyal/core/rules/manilaTime';

/** Returns "5:42 PM" for an instant of today, and otherwise "Yesterday, 5:42 PM". */
export function formatRecentTime(instant: string, now: string): string {
  const isToday = getLocalDate(instant) === getLocalDate(now);
  return isToday ? formatTime(instant) : formatDayAndTime(instant, now);
}
