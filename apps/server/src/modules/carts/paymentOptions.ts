import type { Cart } from '@pasyal/core/contracts/carts';
import type { PaymentMethod } from '@pasyal/core/contracts/enums';
import { DIRECT_PAYMENT_METHODS } from '@pasyal/core/contracts/payments';
import { calculateInstallment, isPlanOffered } from '@pasyal/core/rules/installments';
import type { CartContents } from './loadCart';

type CartAmounts = Pick<Cart, 'subtotal' | 'total'>;

function listInstallmentOptions(
  { plans, items }: CartContents,
  { subtotal, total }: CartAmounts,
): Cart['installmentOptions'] {
  return plans
    .filter(plan => isPlanOffered(plan, items, total))
    .map(plan => ({
      ...calculateInstallment(total, plan),
      planId: plan.id,
      subtotalMonthlyCentavos: calculateInstallment(subtotal, plan).monthlyCentavos,
    }));
}

export function listPaymentOptions(
  contents: CartContents,
  amounts: CartAmounts,
  hasGateway: boolean,
): Pick<Cart, 'paymentMethods' | 'installmentOptions'> {
  const installmentOptions = hasGateway ? listInstallmentOptions(contents, amounts) : [];
  const onlineMethods: PaymentMethod[] = [...DIRECT_PAYMENT_METHODS];
  if (installmentOptions.length > 0) onlineMethods.unshift('installment');
  // A total of 0 is paid without the gateway.
  const disabledReason = hasGateway || amounts.total === 0 ? null : ('gatewayDisabled' as const);
  return {
    installmentOptions,
    paymentMethods: [
      ...onlineMethods.map(method => ({ method, disabledReason })),
      { method: 'cod', disabledReason: contents.mode === 'pickup' ? 'pickup' : null },
    ],
  };
}
