import { notificationEndpoints } from '@pasyal/core/contracts/notifications';
import { defineRoute, type Route } from '../../http/defineRoute';
import {
  getNotificationPreferences,
  listNotifications,
  markNotificationsRead,
  setNotificationPreferences,
} from './notifications';

export const notificationRoutes: Route[] = [
  defineRoute(notificationEndpoints.listNotifications, ({ context, user, input }) =>
    listNotifications(context.db, user.id, input),
  ),
  defineRoute(notificationEndpoints.markNotificationsRead, ({ context, user, input }) =>
    markNotificationsRead(context, user.id, input.notificationId),
  ),
  defineRoute(notificationEndpoints.getNotificationPreferences, ({ context, user }) =>
    getNotificationPreferences(context.db, user.id),
  ),
  defineRoute(notificationEndpoints.setNotificationPreferences, ({ context, user, input }) =>
    setNotificationPreferences(context.db, user.id, input),
  ),
];
