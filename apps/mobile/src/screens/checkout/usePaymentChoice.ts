import type { Cart } from '@pasyal/core/contracts/carts';
import type { PaymentMethod } from '@pasyal/core/contracts/enums';
import { findDefaultPlan } from '@pasyal/core/rules/installments';
import { useState } from 'react';

export type InstallmentOption = Cart['installmentOptions'][number];

export interface PaymentChoice {
  /** Undefined when the cart does not offer what the shopper chose, or offers nothing. */
  method: PaymentMethod | undefined;
  /** Set when `method` is installment. */
  plan: InstallmentOption | undefined;
  selectMethod: (method: PaymentMethod, planId?: string) => void;
}

export function usePaymentChoice({
  paymentMethods,
  installmentOptions,
  total,
}: Cart): PaymentChoice {
  const [selection, setSelection] = useState<{ method: PaymentMethod; planId?: string }>();
  const plan =
    installmentOptions.find(option => option.planId === selection?.planId) ??
    findDefaultPlan(installmentOptions);
  const methods = paymentMethods
    .filter(option => option.disabledReason === null)
    .map(option => option.method);
  // A plan with interest is never preselected, and a total of 0 shows no choice of method.
  const defaultMethod = methods.find(method => method !== 'installment' || plan?.interestPct === 0);
  const method =
    selection && total > 0 ? methods.find(method => method === selection.method) : defaultMethod;

  return {
    method,
    plan: method === 'installment' ? plan : undefined,
    selectMethod: (selectedMethod, planId) => setSelection({ method: selectedMethod, planId }),
  };
}
