import { Decimal } from 'decimal.js';
import type { StoreCategory } from '../contracts/enums';
import type { Installment } from '../contracts/payments';

/** Below this, rounding up the monthly amounts could make the last one negative. */
const MIN_PRINCIPAL_CENTAVOS = 100;

export interface InstallmentTerms {
  months: number;
  /** Flat interest over the whole term. */
  interestPct: number;
}

function roundHalfUp(amountCentavos: Decimal): number {
  return amountCentavos.toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber();
}

export function calculateInstallment(
  principalCentavos: number,
  { months, interestPct }: InstallmentTerms,
): Installment {
  const payable = new Decimal(interestPct).div(100).plus(1).times(principalCentavos);
  const payableCentavos = roundHalfUp(payable);
  const monthlyCentavos = roundHalfUp(payable.div(months));
  const lastMonthCentavos = payableCentavos - monthlyCentavos * (months - 1);
  return { months, interestPct, monthlyCentavos, lastMonthCentavos, payableCentavos };
}

/** A plan is offered when every line is a gadget that lists it and the total reaches its minimum. */
export function isPlanOffered(
  plan: { id: string; minAmountCentavos: number },
  lines: { category: StoreCategory; installmentPlanIds: string[] }[],
  totalCentavos: number,
): boolean {
  return (
    totalCentavos >= Math.max(plan.minAmountCentavos, MIN_PRINCIPAL_CENTAVOS) &&
    lines.every(line => line.category === 'gadgets' && line.installmentPlanIds.includes(plan.id))
  );
}

/** Returns the longest of the plans with the lowest interest. */
export function findDefaultPlan<Plan extends InstallmentTerms>(plans: Plan[]): Plan | undefined {
  return [...plans].sort(
    (first, second) => first.interestPct - second.interestPct || second.months - first.months,
  )[0];
}
