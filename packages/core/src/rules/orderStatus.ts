import { ORDER_STATUSES, type OrderStatus, type Role } from '../contracts/enums';
import type { OrderFilter } from '../contracts/orders';

export type ActorRole = Role | 'job';

/** For each status of a sub-order: the statuses that can follow it, and who may cause each. */
const TRANSITIONS: Record<OrderStatus, Partial<Record<OrderStatus, ActorRole[]>>> = {
  pending: {
    accepted: ['staff'],
    rejected: ['staff', 'job'],
    cancelled: ['shopper', 'job', 'admin'],
  },
  accepted: { ready: ['staff'], rejected: ['staff'], cancelled: ['admin'] },
  ready: { completed: ['staff'], out_for_delivery: ['admin'], cancelled: ['admin'] },
  out_for_delivery: { completed: ['admin'], cancelled: ['admin'] },
  completed: {},
  cancelled: {},
  rejected: {},
};

/** From the least advanced to the most. */
const ACTIVE_STATUSES: OrderStatus[] = ['pending', 'accepted', 'ready', 'out_for_delivery'];
const STATUS_PRECEDENCE: OrderStatus[] = [...ACTIVE_STATUSES, 'completed', 'cancelled'];

export function canTransition(from: OrderStatus, to: OrderStatus, actorRole: ActorRole): boolean {
  return TRANSITIONS[from][to]?.includes(actorRole) ?? false;
}

export function isActiveStatus(status: OrderStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}

/** A voided sub-order ended without being fulfilled, so nothing is owed for it. */
export function isVoidedStatus(status: OrderStatus): boolean {
  return status === 'cancelled' || status === 'rejected';
}

/** Returns the sub-orders that are neither cancelled nor rejected. */
export function getRemainingSubOrders<SubOrder extends { status: OrderStatus }>(
  subOrders: SubOrder[],
): SubOrder[] {
  return subOrders.filter(subOrder => !isVoidedStatus(subOrder.status));
}

/** An order is as far as its least advanced remaining sub-order, and rejected only if all are. */
export function deriveOrderStatus(subOrderStatuses: OrderStatus[]): OrderStatus {
  return STATUS_PRECEDENCE.find(status => subOrderStatuses.includes(status)) ?? 'rejected';
}

export const STATUSES_BY_FILTER: Record<OrderFilter, readonly OrderStatus[]> = {
  all: ORDER_STATUSES,
  active: ORDER_STATUSES.filter(isActiveStatus),
  completed: ['completed'],
  cancelled: ORDER_STATUSES.filter(isVoidedStatus),
};
