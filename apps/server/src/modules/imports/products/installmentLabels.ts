import { isNull } from 'drizzle-orm';
import type { Queryable } from '../../../db/database';
import { installmentPlans } from '../../../db/schema/catalog';
import { groupItems } from '../collections';

/** The text that stands for each installment plan in a file, by ID. */
export type InstallmentLabels = Map<string, string>;

/** A label is the number of months, `12`. Plans that share it add their terms: `12 at 3% from 5000`. */
export async function loadInstallmentLabels(db: Queryable): Promise<InstallmentLabels> {
  const plans = await db
    .select()
    .from(installmentPlans)
    .where(isNull(installmentPlans.archivedAt))
    .orderBy(installmentPlans.months, installmentPlans.id);
  const plansByMonths = groupItems(plans, plan => plan.months);
  return new Map(
    plans.map(({ id, months, interestPct, minAmountCentavos }) => [
      id,
      plansByMonths.get(months)?.length === 1
        ? String(months)
        : `${months} at ${interestPct}% from ${minAmountCentavos / 100}`,
    ]),
  );
}

/** Omits archived plans, whose IDs stay in the products that list them. */
export function getInstallmentLabels(
  installmentLabels: InstallmentLabels,
  planIds: string[],
): string[] {
  return [
    ...new Set(
      [...installmentLabels].filter(([id]) => planIds.includes(id)).map(([, label]) => label),
    ),
  ];
}

export function getInstallmentPlanIds(
  installmentLabels: InstallmentLabels,
  labels: string[],
): string[] {
  return [...installmentLabels].filter(([, label]) => labels.includes(label)).map(([id]) => id);
}
