import { eventEndpoints } from '@pasyal/core/contracts/events';
import { api } from './api';
import { buildMutation, buildPagedQuery, buildQuery } from './buildEndpoints';

const eventsApi = api.injectEndpoints({
  endpoints: builder => ({
    listEvents: buildPagedQuery(builder, eventEndpoints.listEvents, { providesTags: ['Events'] }),
    getEvent: buildQuery(builder, eventEndpoints.getEvent, { providesTags: ['Events'] }),
    listRegistrations: buildQuery(builder, eventEndpoints.listRegistrations, {
      providesTags: ['Events'],
    }),
    saveRegistration: buildMutation(builder, eventEndpoints.saveRegistration, {
      invalidatesTags: ['Events', 'Home'],
    }),
    cancelRegistration: buildMutation(builder, eventEndpoints.cancelRegistration, {
      invalidatesTags: ['Events', 'Home'],
    }),
  }),
});

export const {
  useListEventsInfiniteQuery,
  useGetEventQuery,
  useListRegistrationsQuery,
  useSaveRegistrationMutation,
  useCancelRegistrationMutation,
} = eventsApi;

/** Reads the cached registrations, and sends no request. */
export function useIsRegistered(eventId: string): boolean {
  const { data: registrations = [] } = eventsApi.endpoints.listRegistrations.useQueryState({});
  return registrations.some(({ event }) => event.id === eventId);
}
