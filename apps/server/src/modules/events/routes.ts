import { eventEndpoints } from '@pasyal/core/contracts/events';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getEvent } from './getEvent';
import { listMallEvents } from './listEvents';
import { cancelRegistration, listRegistrations, saveRegistration } from './registrations';

export const eventRoutes: Route[] = [
  defineRoute(eventEndpoints.listEvents, ({ context, input }) => listMallEvents(context, input)),
  defineRoute(eventEndpoints.getEvent, ({ context, user, input }) =>
    getEvent(context.db, user.id, input.eventId),
  ),
  defineRoute(eventEndpoints.saveRegistration, ({ context, user, input }) =>
    saveRegistration(context, user.id, input),
  ),
  defineRoute(eventEndpoints.cancelRegistration, ({ context, user, input }) =>
    cancelRegistration(context, user.id, input.eventId),
  ),
  defineRoute(eventEndpoints.listRegistrations, ({ context, user }) =>
    listRegistrations(context.db, user.id),
  ),
];
