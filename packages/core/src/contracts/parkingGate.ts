import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { centavosSchema, enteredCentavosSchema, timestampSchema } from './fields';
import { ticketNoSchema } from './parking';

/** Carries the mall's gate key, which also identifies the mall. */
export const GATE_KEY_HEADER = 'X-Api-Key';

const exitDecisionSchema = z.object({
  /** `paid`: open the gate. `unpaid`: collect the amount due. `exited`: the ticket was already used. */
  status: z.enum(['paid', 'unpaid', 'exited']),
  entryAt: timestampSchema,
  exitAt: timestampSchema.nullable(),
  /** What was paid in the app. */
  paidCentavos: centavosSchema,
  amountDueCentavos: centavosSchema,
});
export type ExitDecision = z.infer<typeof exitDecisionSchema>;

export const parkingGateEndpoints = {
  reportEntry: defineEndpoint({
    method: 'post',
    path: '/parking-gate/entries',
    access: 'integration',
    summary: `Report an issued parking ticket. Requires ${GATE_KEY_HEADER}; safe to repeat`,
    request: z.object({ ticketNo: ticketNoSchema, entryAt: timestampSchema }),
    response: z.void(),
  }),
  requestExit: defineEndpoint({
    method: 'post',
    path: '/parking-gate/exits',
    access: 'integration',
    summary: `Get a ticket’s state at the exit, and close it if nothing is due. Requires ${GATE_KEY_HEADER}; safe to repeat`,
    request: z.object({
      ticketNo: ticketNoSchema,
      /** What the driver paid to the cashier at the gate. */
      collectedCentavos: enteredCentavosSchema.default(0),
    }),
    response: exitDecisionSchema,
  }),
};
