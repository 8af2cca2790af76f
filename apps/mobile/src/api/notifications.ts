import { notificationEndpoints } from '@pasyal/core/contracts/notifications';
import { api } from './api';
import { buildMutation, buildPagedQuery, buildQuery } from './buildEndpoints';

export const {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationPreferencesQuery,
  useSetNotificationPreferencesMutation,
} = api.injectEndpoints({
  endpoints: builder => ({
    listNotifications: buildPagedQuery(builder, notificationEndpoints.listNotifications, {
      providesTags: ['Notifications'],
    }),
    markNotificationsRead: buildMutation(builder, notificationEndpoints.markNotificationsRead, {
      invalidatesTags: ['Notifications', 'Home'],
    }),
    getNotificationPreferences: buildQuery(
      builder,
      notificationEndpoints.getNotificationPreferences,
      { providesTags: ['Preferences'] },
    ),
    setNotificationPreferences: buildMutation(
      builder,
      notificationEndpoints.setNotificationPreferences,
      { invalidatesTags: ['Preferences'] },
    ),
  }),
});
