import type { InstallmentTerms } from '@pasyal/core/rules/installments';
import { formatPrice } from '@pasyal/core/rules/money';

/** Returns, for example, "₱2,500/month". */
export function formatMonthlyPrice(monthlyCentavos: number): string {
  return `${formatPrice(monthlyCentavos)}/month`;
}

/** Returns, for example, "12 months at 0%". */
export function formatInstallmentTerms({ months, interestPct }: InstallmentTerms): string {
  return `${months} months at ${interestPct}%`;
}
