import type { InstallmentPlan, MonthlyPrice } from '@pasyal/core/contracts/catalog';
import { calculateInstallment } from '@pasyal/core/rules/installments';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { buildJsonArray, selectJson } from '../../db/json';
import { installmentPlans, products, stores, type VariantRow } from '../../db/schema/catalog';

type PlanTerms = Omit<InstallmentPlan, 'id'>;

const { id, months, interestPct, minAmountCentavos, archivedAt } = installmentPlans;

/** Selects the plans that a product lists. Only the products of a gadgets store have any. */
export const productPlans = buildJsonArray(
  selectJson({ months, interestPct, minAmountCentavos })
    .from(installmentPlans)
    .where(
      and(
        eq(stores.category, 'gadgets'),
        sql`${id} = any(${products.installmentPlanIds})`,
        isNull(archivedAt),
      ),
    ),
);

/** Returns the offers for one unit of `variant`, lowest monthly amount first. */
export function calculateMonthlyPrices(
  variant: Pick<VariantRow, 'priceCentavos' | 'salePriceCentavos'>,
  plans: PlanTerms[],
): MonthlyPrice[] {
  const unitPriceCentavos = variant.salePriceCentavos ?? variant.priceCentavos;
  return plans
    .filter(plan => unitPriceCentavos >= plan.minAmountCentavos)
    .map(plan => ({
      months: plan.months,
      interestPct: plan.interestPct,
      monthlyCentavos: calculateInstallment(unitPriceCentavos, plan).monthlyCentavos,
    }))
    .sort((first, second) => first.monthlyCentavos - second.monthlyCentavos);
}

export function listInstallmentPlans(db: Queryable): Promise<InstallmentPlan[]> {
  return db
    .select({ id, months, interestPct, minAmountCentavos })
    .from(installmentPlans)
    .where(isNull(archivedAt))
    .orderBy(months, interestPct);
}
