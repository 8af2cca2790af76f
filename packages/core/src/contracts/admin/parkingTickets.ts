import { z } from 'zod';
import { defineEndpoint } from '../endpoint';
import { centavosSchema, idSchema, queryBooleanSchema, timestampSchema } from '../fields';
import { ticketNoSchema } from '../parking';
import { listRequestFields } from './lists';
import { defineRecordEndpoints, recordIdSchema } from './records';

const editableSchema = z.object({ ticketNo: ticketNoSchema, entryAt: timestampSchema });
const newTicketSchema = editableSchema.extend({ mallId: idSchema });

const adminTicketSchema = newTicketSchema.extend({
  id: idSchema,
  mallName: z.string(),
  exitAt: timestampSchema.nullable(),
  paidCentavos: centavosSchema,
});
export type AdminParkingTicket = z.infer<typeof adminTicketSchema>;

export const adminParkingTicketEndpoints = {
  ...defineRecordEndpoints('/admin/parking-tickets', 'parking ticket', {
    listRequest: z.object({
      ...listRequestFields,
      sort: z.enum(['entryAt', 'ticketNo']).default('entryAt'),
      mallId: idSchema.optional(),
      exited: queryBooleanSchema.optional(),
    }),
    listItem: adminTicketSchema,
    record: adminTicketSchema,
    createRequest: newTicketSchema,
    updateRequest: editableSchema.extend({ id: idSchema }),
  }),
  recordExit: defineEndpoint({
    method: 'post',
    path: '/admin/parking-tickets/:id/exit',
    access: 'admin',
    summary: 'Close one parking ticket whose exit the gate system did not report',
    request: recordIdSchema,
    response: recordIdSchema,
  }),
};
