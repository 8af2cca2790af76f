import type { ListedOrder } from '@pasyal/core/contracts/admin/orders';
import type { OrderStatus } from '@pasyal/core/contracts/enums';
import { isAwaitingPayment, type PaymentState } from '@pasyal/core/rules/orderDeadlines';
import type { BadgeProps } from '../components/Badge';

export const STATUS_BADGES: Record<OrderStatus, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'info' },
  ready: { label: 'Ready', tone: 'success' },
  out_for_delivery: { label: 'Out for delivery', tone: 'info' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
  rejected: { label: 'Rejected', tone: 'error' },
};

export const UNPAID_BADGE: BadgeProps = { label: 'Awaiting payment', tone: 'warning' };

export function getOrderBadge(order: PaymentState): BadgeProps {
  return isAwaitingPayment(order) ? UNPAID_BADGE : STATUS_BADGES[order.status];
}

export function formatFulfillment({
  mode,
  sameDay,
}: Pick<ListedOrder, 'mode' | 'sameDay'>): string {
  if (mode === 'pickup') return 'Pickup';
  return sameDay ? 'Same-day delivery' : 'Next-day delivery';
}

export function getOrderPath({ id }: { id: string }): string {
  return `/orders/${id}/show`;
}
