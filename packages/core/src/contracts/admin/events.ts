import { z } from 'zod';
import { normalizeCode } from '../../rules/text';
import { defineEndpoint } from '../endpoint';
import {
  createTextSchema,
  idSchema,
  imageUrlSchema,
  queryBooleanSchema,
  timestampSchema,
} from '../fields';
import { createListSchema, listRequestFields } from './lists';
import { defineRecordEndpoints, recordIdSchema } from './records';

const statusSchema = z.enum(['upcoming', 'started', 'cancelled']);

const editableSchema = z.object({
  title: createTextSchema(100).min(1),
  description: createTextSchema(4_000).default(''),
  venue: createTextSchema(80).min(1),
  imageUrl: imageUrlSchema.nullable().default(null),
  startsAt: timestampSchema,
  capacity: z.int().min(1).max(100_000),
});
const newEventSchema = editableSchema.extend({ mallId: idSchema });

const adminEventSchema = newEventSchema.extend({
  id: idSchema,
  mallName: z.string(),
  registeredCount: z.int(),
  /** The total headcount of the registrations that are checked in. */
  checkedInCount: z.int(),
  status: statusSchema,
});
export type AdminEvent = z.infer<typeof adminEventSchema>;

const adminRegistrationSchema = z.object({
  id: idSchema,
  name: z.string(),
  headcount: z.int(),
  ticketCode: z.string(),
  checkedInAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type AdminRegistration = z.infer<typeof adminRegistrationSchema>;

export const adminEventEndpoints = {
  ...defineRecordEndpoints('/admin/events', 'event', {
    listRequest: z.object({
      ...listRequestFields,
      sort: z.enum(['startsAt', 'title', 'registeredCount']).default('startsAt'),
      mallId: idSchema.optional(),
      status: statusSchema.optional(),
    }),
    listItem: adminEventSchema,
    record: adminEventSchema,
    createRequest: newEventSchema,
    updateRequest: editableSchema.extend({ id: idSchema }),
  }),
  cancel: defineEndpoint({
    method: 'post',
    path: '/admin/events/:id/cancellation',
    access: 'admin',
    summary: 'Cancel one event and notify its registrants',
    request: recordIdSchema,
    response: recordIdSchema,
  }),
};

const registrationKeySchema = z.object({ eventId: idSchema, registrationId: idSchema });

export const adminRegistrationEndpoints = {
  list: defineEndpoint({
    method: 'get',
    path: '/admin/events/:eventId/registrations',
    access: 'admin',
    summary: 'List the registrations of one event',
    request: z.object({
      ...listRequestFields,
      sort: z.enum(['name', 'createdAt']).default('name'),
      eventId: idSchema,
      checkedIn: queryBooleanSchema.optional(),
    }),
    response: createListSchema(adminRegistrationSchema),
  }),
  checkIn: defineEndpoint({
    method: 'post',
    path: '/admin/events/:eventId/check-ins',
    access: 'admin',
    summary: 'Check in the registration with ticketCode, once',
    request: z.object({
      eventId: idSchema,
      ticketCode: createTextSchema(40).overwrite(normalizeCode).min(1, 'Enter the ticket code'),
    }),
    response: adminRegistrationSchema,
  }),
  undoCheckIn: defineEndpoint({
    method: 'delete',
    path: '/admin/events/:eventId/check-ins/:registrationId',
    access: 'admin',
    summary: 'Undo a check-in, so that the ticket is valid again',
    request: registrationKeySchema,
    response: z.void(),
  }),
  remove: defineEndpoint({
    method: 'delete',
    path: '/admin/events/:eventId/registrations/:registrationId',
    access: 'admin',
    summary: 'Remove a registration, release its spots and notify its shopper',
    request: registrationKeySchema,
    response: z.void(),
  }),
};
