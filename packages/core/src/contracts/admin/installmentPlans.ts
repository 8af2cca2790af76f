import { z } from 'zod';
import { enteredCentavosSchema, idSchema } from '../fields';
import { listRequestFields } from './lists';
import { defineRecordEndpoints } from './records';

const newPlanSchema = z.object({
  months: z.int().refine(months => [3, 6, 12].includes(months), 'Choose 3, 6 or 12 months'),
  interestPct: z.number().min(0).max(100).multipleOf(0.01, 'Use up to 2 decimal places'),
  minAmountCentavos: enteredCentavosSchema,
});

const adminPlanSchema = newPlanSchema.extend({ id: idSchema });
export type AdminInstallmentPlan = z.infer<typeof adminPlanSchema>;

export const adminInstallmentPlanEndpoints = defineRecordEndpoints(
  '/admin/installment-plans',
  'installment plan',
  {
    listRequest: z.object({
      ...listRequestFields,
      sort: z.enum(['months', 'interestPct', 'minAmountCentavos']).default('months'),
    }),
    listItem: adminPlanSchema,
    record: adminPlanSchema,
    createRequest: newPlanSchema,
    updateRequest: adminPlanSchema,
  },
);

/** Returns, for example, "12 months at 0%". */
export function getPlanLabel(plan: { months: number; interestPct: number }): string {
  return `${plan.months} months at ${plan.interestPct}%`;
}
