import { formatPrice } from '@pasyal/core/rules/money';

export function describeMinSpend(minSpendCentavos: number): string {
  return minSpendCentavos > 0
    ? `On orders of ${formatPrice(minSpendCentavos)} or more`
    : 'On any order';
}
