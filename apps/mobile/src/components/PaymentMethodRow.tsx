import type { PaymentMethod } from '@pasyal/core/contracts/enums';
import { PAYMENT_METHOD_LABELS } from '@pasyal/core/rules/orderLabels';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../design-system/components/ListRow';

const METHOD_DETAILS: Record<PaymentMethod, { icon: LucideIcon; hint: string }> = {
  card: { icon: CreditCard, hint: 'Credit or debit' },
  wallet: { icon: Wallet, hint: 'Confirm in your wallet app' },
  banking: { icon: Landmark, hint: 'Pay from your bank account' },
  cod: { icon: Banknote, hint: 'Pay the rider at your door' },
  installment: { icon: CalendarClock, hint: 'For Gadget Zone orders' },
};

interface PaymentMethodRowProps {
  method: PaymentMethod;
  isSelected: boolean;
  /** Disables the row, and replaces its hint. */
  disabledReason?: string;
  onPress: () => void;
}

export function PaymentMethodRow({
  method,
  disabledReason,
  ...props
}: PaymentMethodRowProps): ReactNode {
  const { icon, hint } = METHOD_DETAILS[method];
  return (
    <ChoiceRow
      icon={icon}
      title={PAYMENT_METHOD_LABELS[method]}
      subtitle={disabledReason ?? hint}
      disabled={disabledReason !== undefined}
      {...props}
    />
  );
}
