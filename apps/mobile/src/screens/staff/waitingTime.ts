import type { StaffOrder } from '@pasyal/core/contracts/staffOrders';
import type { BadgeProps } from '../../design-system/components/Badge';

const MINUTE_MS = 60_000;
const SLOW_ACCEPTANCE_MINUTES = 5;
const SLOW_PREPARATION_MINUTES = 20;
const DEADLINE_WARNING_MINUTES = 15;

function formatMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h`;
}

/** Returns the time since `order` entered the queue, in a tone that shows when it is late. */
export function getWaitingBadge(order: StaffOrder, now: Date): BadgeProps {
  const minutes = Math.floor((now.getTime() - Date.parse(order.queuedAt)) / MINUTE_MS);
  if (minutes < 1) return { label: 'Just now', tone: 'info' };

  const label = `Waiting ${formatMinutes(minutes)}`;
  if (order.isNextDay) return { label, tone: 'neutral' };
  if (order.status === 'pending' && minutes >= SLOW_ACCEPTANCE_MINUTES) {
    return { label, tone: 'error' };
  }
  if (order.status === 'accepted' && minutes >= SLOW_PREPARATION_MINUTES) {
    return { label, tone: 'warning' };
  }
  return { label, tone: 'neutral' };
}

export function isAcceptDeadlineNear(order: StaffOrder, now: Date): boolean {
  const remainingMs = Date.parse(order.acceptDueAt) - now.getTime();
  return order.status === 'pending' && remainingMs <= DEADLINE_WARNING_MINUTES * MINUTE_MS;
}
