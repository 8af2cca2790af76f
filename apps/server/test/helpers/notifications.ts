import type { NotificationRow } from '../../src/db/schema/notifications';
import { notifyUsers } from '../../src/modules/notifications/notifyUsers';
import { getTestContext } from '../testServer';

export function createNotification(userId: string, overrides: Partial<NotificationRow> = {}) {
  const { db, clock } = getTestContext();
  return notifyUsers(db, [userId], {
    topic: 'orders',
    title: 'Order accepted',
    body: 'The store is preparing your order.',
    link: 'orders',
    createdAt: clock.now(),
    ...overrides,
  });
}
