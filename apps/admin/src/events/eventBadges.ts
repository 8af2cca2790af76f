import type { AdminEvent } from '@pasyal/core/contracts/admin/events';
import type { BadgeProps } from '../components/Badge';

export const EVENT_BADGES: Record<AdminEvent['status'], BadgeProps> = {
  upcoming: { label: 'Upcoming', tone: 'success' },
  started: { label: 'Started', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};
