import { expect, it } from 'vitest';
import { ORDER_STATUSES, type OrderStatus } from '../contracts/enums';
import { canTransition, deriveOrderStatus, type ActorRole } from './orderStatus';

function listTransitions(actorRole: ActorRole) {
  return ORDER_STATUSES.flatMap(from =>
    ORDER_STATUSES.filter(to => canTransition(from, to, actorRole)).map(to => `${from} > ${to}`),
  );
}

it.each<[ActorRole, string[]]>([
  ['shopper', ['pending > cancelled']],
  ['job', ['pending > cancelled', 'pending > rejected']],
  [
    'staff',
    [
      'pending > accepted',
      'pending > rejected',
      'accepted > ready',
      'accepted > rejected',
      'ready > completed',
    ],
  ],
  [
    'admin',
    [
      'pending > cancelled',
      'accepted > cancelled',
      'ready > out_for_delivery',
      'ready > cancelled',
      'out_for_delivery > completed',
      'out_for_delivery > cancelled',
    ],
  ],
])('limits the transitions of role %s', (actorRole, expectedTransitions) => {
  expect(listTransitions(actorRole)).toEqual(expectedTransitions);
});

it.each<[OrderStatus[], OrderStatus]>([
  [['ready', 'accepted'], 'accepted'],
  [['rejected', 'ready'], 'ready'],
  [['completed', 'pending'], 'pending'],
  [['completed', 'cancelled'], 'completed'],
  [['rejected', 'cancelled'], 'cancelled'],
  [['rejected', 'rejected'], 'rejected'],
])('derives from sub-orders %j the order status %s', (subOrderStatuses, expectedStatus) => {
  expect(deriveOrderStatus(subOrderStatuses)).toBe(expectedStatus);
});
