import type { InstallmentPlan, MonthlyPrice } from '@pasyal/core/contracts/catalog';
import { calculateInstallment } from '@pasyal/core/rules/installments';
import { isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { installmentPlans, products, stores, type VariantRow } from '../../db/schema/catalog';

type PlanTerms = Omit<InstallmentPlan, 'id'>;

/** Selects the plans that a product lists. Only the products of a gadgets store have any. */
export const productPlans = sql<PlanTerms[] | null>`(
  select json_agg(json_build_object(
    'months', ${installmentPlans.months},
    'interestPct', ${installmentPlans.interestPct},
    'minAmountCentavos', ${installmentPlans.minAmountCentavos}))
  from ${installmentPlans}
  where ${stores.category} = 'gadgets'
    and ${installmentPlans.id} = any(${products.installmentPlanIds})
    and ${installmentPlans.archivedAt} is null)`;

/** Returns the offers for one unit of `variant`, lowest monthly amount first. */
export function calculateMonthlyPrices(
  variant: Pick<VariantRow, 'priceCentavos' | 'salePriceCentavos'>,
  plans: PlanTerms[] | null,
): MonthlyPrice[] {
  const unitPriceCentavos = variant.salePriceCentavos ?? variant.priceCentavos;
  return (plans ?? [])
    .filter(plan => unitPriceCentavos >= plan.minAmountCentavos)
    .map(plan => ({
      months: plan.months,
      interestPct: plan.interestPct,
      monthlyCentavos: calculateInstallment(unitPriceCentavos, plan).monthlyCentavos,
    }))
    .sort((first, second) => first.monthlyCentavos - second.monthlyCentavos);
}

export function listInstallmentPlans(db: Queryable): Promise<InstallmentPlan[]> {
  const { id, months, interestPct, minAmountCentavos, archivedAt } = installmentPlans;
  return db
    .select({ id, months, interestPct, minAmountCentavos })
    .from(installmentPlans)
    .where(isNull(archivedAt))
    .orderBy(months, interestPct);
}
