import type { Cart } from '@pasyal/core/contracts/carts';
import { formatPesos, formatPrice } from '@pasyal/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatInstallmentTerms, formatMonthlyPrice } from '../../components/installmentText';
import { PaymentMethodRow } from '../../components/PaymentMethodRow';
import { Card } from '../../design-system/components/Card';
import { Divider } from '../../design-system/components/Divider';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { radius, spacing } from '../../design-system/tokens/layout';
import type { InstallmentOption, PaymentChoice } from './usePaymentChoice';

const DISABLED_REASONS = {
  pickup: 'Not available for pickup',
  gatewayDisabled: 'Not available right now',
};

/** Explains each way in which the plan differs from the price divided by the months. */
function explainPlan(plan: InstallmentOption, { deliveryFee, total }: Cart): string {
  return [
    deliveryFee > 0 &&
      `The plan covers your whole order, so it includes the ${formatPrice(deliveryFee)} delivery fee.`,
    plan.payableCentavos > total &&
      `With ${plan.interestPct}% interest, you pay ${formatPesos(plan.payableCentavos)} in all.`,
    plan.lastMonthCentavos !== plan.monthlyCentavos &&
      `The last month is ${formatPesos(plan.lastMonthCentavos)}.`,
  ]
    .filter(sentence => sentence !== false)
    .join(' ');
}

interface PaymentMethodCardProps {
  cart: Cart;
  choice: PaymentChoice;
}

function InstallmentSection({ cart, choice }: PaymentMethodCardProps): ReactNode {
  const explanation = choice.plan ? explainPlan(choice.plan, cart) : '';
  return (
    <>
      <PaymentMethodRow
        method="installment"
        isSelected={choice.method === 'installment'}
        onPress={() => choice.selectMethod('installment', choice.plan?.planId)}
      />
      <Row wrap align="stretch">
        {cart.installmentOptions.map(plan => (
          <Card
            key={plan.planId}
            role="radio"
            aria-label={`${formatMonthlyPrice(plan.monthlyCentavos)} for ${formatInstallmentTerms(plan)}`}
            aria-checked={plan === choice.plan}
            isSelected={plan === choice.plan}
            onPress={() => choice.selectMethod('installment', plan.planId)}
            style={styles.plan}
          >
            <Text variant="footnote" color="secondary">
              {plan.months} months, {plan.interestPct}%
            </Text>
            <Text variant="price">{formatPrice(plan.monthlyCentavos)}</Text>
            <Text variant="footnote" color="secondary">
              /month
            </Text>
          </Card>
        ))}
      </Row>
      {explanation !== '' && (
        <Text variant="caption" color="secondary">
          {explanation}
        </Text>
      )}
      <Divider />
    </>
  );
}

export function PaymentMethodCard({ cart, choice }: PaymentMethodCardProps): ReactNode {
  const offersInstallment = cart.paymentMethods.some(
    ({ method, disabledReason }) => method === 'installment' && disabledReason === null,
  );
  return (
    <Card role="radiogroup">
      {offersInstallment && <InstallmentSection cart={cart} choice={choice} />}
      {cart.paymentMethods
        .filter(({ method }) => method !== 'installment')
        .map(({ method, disabledReason }) => (
          <PaymentMethodRow
            key={method}
            method={method}
            isSelected={method === choice.method}
            disabledReason={disabledReason ? DISABLED_REASONS[disabledReason] : undefined}
            onPress={() => choice.selectMethod(method)}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
});
