import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from './Badge';

const BADGES = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  active: { label: 'Active', tone: 'success' },
  fully_claimed: { label: 'Fully claimed', tone: 'warning' },
  expired: { label: 'Expired', tone: 'neutral' },
} satisfies Record<string, BadgeProps>;

export function ValidityBadge({ status }: { status: keyof typeof BADGES }): ReactElement {
  return <Badge {...BADGES[status]} />;
}
