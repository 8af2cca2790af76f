import type { Cart } from '@pasyal/core/contracts/carts';
import type { PaymentMethod } from '@pasyal/core/contracts/enums';
import { useState } from 'react';

export type InstallmentOption = Cart['installmentOptions'][number];

export interface PaymentChoice {
  /** Undefined when the cart does not offer what the shopper chose, or offers nothing. */
  method: PaymentMethod | undefined;
  /** Set when `method` is installment. */
  plan: InstallmentOption | undefined;
  selectMethod: (method: PaymentMethod, planId?: string) => void;
}

export function usePaymentChoice({ paymentMethods, installmentOptions }: Cart): PaymentChoice {
  const [selection, setSelection] = useState<{ method: PaymentMethod; planId?: string }>();
  const method = paymentMethods
    .filter(option => option.disabledReason === null)
    .find(option => !selection || option.method === selection.method)?.method;
  const plan =
    installmentOptions.find(option => option.planId === selection?.planId) ??
    installmentOptions.at(-1);

  return {
    method,
    plan: method === 'installment' ? plan : undefined,
    selectMethod: (selectedMethod, planId) => setSelection({ method: selectedMethod, planId }),
  };
}
