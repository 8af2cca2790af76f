import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { NOTIFICATION_TOPICS } from './enums';
import {
  createPageSchema,
  emptySchema,
  idSchema,
  pageRequestFields,
  timestampSchema,
} from './fields';

const topicSchema = z.enum(NOTIFICATION_TOPICS);

const notificationSchema = z.object({
  id: idSchema,
  topic: topicSchema,
  title: z.string(),
  body: z.string(),
  /** The path of a `pasyal://` link. */
  link: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

const preferencesSchema = z.object({
  mutedTopics: z.array(topicSchema).max(NOTIFICATION_TOPICS.length),
});
export type NotificationPreferences = z.infer<typeof preferencesSchema>;

export const notificationEndpoints = {
  listNotifications: defineEndpoint({
    method: 'get',
    path: '/notifications',
    access: 'signedIn',
    summary: 'List notifications, newest first',
    request: z.object(pageRequestFields),
    response: createPageSchema(notificationSchema),
  }),
  markNotificationsRead: defineEndpoint({
    method: 'post',
    path: '/notifications/read',
    access: 'signedIn',
    summary: 'Mark one notification as read, or all without notificationId',
    request: z.object({ notificationId: idSchema.optional() }),
    response: z.void(),
  }),
  getNotificationPreferences: defineEndpoint({
    method: 'get',
    path: '/notifications/preferences',
    access: 'signedIn',
    summary: 'Get the muted topics',
    request: emptySchema,
    response: preferencesSchema,
  }),
  setNotificationPreferences: defineEndpoint({
    method: 'put',
    path: '/notifications/preferences',
    access: 'signedIn',
    summary: 'Set the muted topics',
    request: preferencesSchema,
    response: z.void(),
  }),
};
