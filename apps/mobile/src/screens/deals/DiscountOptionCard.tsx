import type { CouponOption, VoucherOption } from '@pasyal/core/contracts/carts';
import { formatPrice } from '@pasyal/core/rules/money';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CouponCard } from '../../components/CouponCard';
import { describeDiscountIssue } from '../../components/describeDiscountIssue';
import { Badge } from '../../design-system/components/Badge';
import { Icon } from '../../design-system/components/Icon';
import { Row } from '../../design-system/components/Stack';
import { spacing } from '../../design-system/tokens/layout';
import { describeMinSpend } from './describeMinSpend';
import { ExpiryText } from './ExpiryText';

interface DiscountOptionCardProps {
  option: CouponOption | VoucherOption;
  isSelected: boolean;
  /** True for the first of several options, which saves the most. */
  isBest: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** A coupon or voucher with its savings on the cart, or the reason why it does not apply. */
export function DiscountOptionCard({
  option,
  isSelected,
  isBest,
  disabled,
  onPress,
}: DiscountOptionCardProps): ReactNode {
  const issue = describeDiscountIssue(option);
  // A selected option that no longer applies can still be removed.
  const isSelectable = issue === undefined || isSelected;
  const appearance =
    'brand' in option
      ? {
          amount: `${option.discountPct}%`,
          color: option.brand.color,
          title: option.brand.name,
          subtitle: `Up to ${formatPrice(option.maxDiscountCentavos)} off`,
        }
      : {
          amount: formatPrice(option.discountCentavos),
          title: option.title,
          subtitle: describeMinSpend(option.minSpend),
        };

  return (
    <CouponCard
      {...appearance}
      role="checkbox"
      aria-checked={isSelected}
      isSelected={isSelected}
      isInactive={issue !== undefined}
      disabled={disabled || !isSelectable}
      onPress={onPress}
      trailing={
        isSelectable && (
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'accent' : 'tertiary'}
            size={24}
          />
        )
      }
    >
      {issue === undefined && <ExpiryText validTo={option.validTo} />}
      <Row wrap gap="xs" style={styles.badges}>
        {issue === undefined ? (
          <>
            <Badge tone="success" label={`Saves ${formatPrice(option.savingsCentavos)}`} />
            {isBest && <Badge tone="gold" label="Best deal" />}
          </>
        ) : (
          <Badge tone="warning" label={issue} />
        )}
      </Row>
    </CouponCard>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });
