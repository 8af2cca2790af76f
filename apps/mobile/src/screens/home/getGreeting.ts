import { getLocalTime } from '@pasyal/core/rules/manilaTime';

function getDayPeriod(now: Date): string {
  const localTime = getLocalTime(now);
  if (localTime < '12:00') return 'morning';
  return localTime < '18:00' ? 'afternoon' : 'evening';
}

/** Returns, for example, "Good evening, Bea". A shopper has no name until the first checkout. */
export function getGreeting(fullName: string | null, now: Date): string {
  const greeting = `Good ${getDayPeriod(now)}`;
  return fullName ? `${greeting}, ${fullName.split(' ')[0]}` : greeting;
}
