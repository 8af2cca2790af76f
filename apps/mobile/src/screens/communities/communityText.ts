import { formatDay } from '@pasyal/core/rules/manilaTime';
import { formatCount } from '@pasyal/core/rules/text';

export function formatMemberCount(memberCount: number): string {
  return memberCount === 0 ? 'Be the first to join' : formatCount(memberCount, 'member');
}

/** Returns, for example, "Just now", "2 hours ago", "Yesterday" or "Jan 5". */
export function formatPostAge(createdAt: string, now: Date): string {
  const minutes = Math.floor((now.getTime() - Date.parse(createdAt)) / 60_000);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${formatCount(minutes, 'minute')} ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${formatCount(hours, 'hour')} ago` : formatDay(createdAt, now);
}
