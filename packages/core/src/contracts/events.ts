import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  imageUrlSchema,
  pageRequestFields,
  timestampSchema,
} from './fields';

export const MAX_HEADCOUNT = 10;

export const eventSummarySchema = z.object({
  id: idSchema,
  mallId: idSchema,
  mallName: z.string(),
  title: z.string(),
  venue: z.string(),
  imageUrl: imageUrlSchema.nullable(),
  startsAt: timestampSchema,
  capacity: z.int(),
  registeredCount: z.int(),
  isCancelled: z.boolean(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

export const registrationFormSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter a name for the ticket'),
  headcount: z
    .int()
    .min(1, 'Register at least 1 person')
    .max(MAX_HEADCOUNT, `Register up to ${MAX_HEADCOUNT} people`),
});
export type RegistrationForm = z.infer<typeof registrationFormSchema>;

const registrationSchema = z.object({
  id: idSchema,
  name: z.string(),
  headcount: z.int(),
  ticketCode: z.string(),
  checkedInAt: timestampSchema.nullable(),
});
export type Registration = z.infer<typeof registrationSchema>;

const listedRegistrationSchema = registrationSchema.extend({ event: eventSummarySchema });
export type ListedRegistration = z.infer<typeof listedRegistrationSchema>;

const eventDetailSchema = eventSummarySchema.extend({
  description: z.string(),
  /** The caller's own registration. */
  registration: registrationSchema.nullable(),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

export const eventEndpoints = {
  listEvents: defineEndpoint({
    method: 'get',
    path: '/malls/:mallId/events',
    access: 'signedIn',
    summary: 'List the events of a mall that have not started, soonest first',
    request: z.object({ mallId: idSchema, ...pageRequestFields }),
    response: createPageSchema(eventSummarySchema),
  }),
  getEvent: defineEndpoint({
    method: 'get',
    path: '/events/:eventId',
    access: 'signedIn',
    summary: 'Get an event with the caller’s registration',
    request: z.object({ eventId: idSchema }),
    response: eventDetailSchema,
  }),
  saveRegistration: defineEndpoint({
    method: 'put',
    path: '/events/:eventId/registration',
    access: 'signedIn',
    summary: 'Register for an event, or change the caller’s registration',
    request: registrationFormSchema.extend({ eventId: idSchema }),
    response: registrationSchema,
  }),
  cancelRegistration: defineEndpoint({
    method: 'delete',
    path: '/events/:eventId/registration',
    access: 'signedIn',
    summary: 'Cancel the caller’s registration',
    request: z.object({ eventId: idSchema }),
    response: z.void(),
  }),
  listRegistrations: defineEndpoint({
    method: 'get',
    path: '/me/registrations',
    access: 'signedIn',
    summary: 'List the caller’s registrations, latest event first',
    request: emptySchema,
    response: z.array(listedRegistrationSchema),
  }),
};
