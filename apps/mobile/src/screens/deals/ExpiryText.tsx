import { formatDay } from '@pasyal/core/rules/manilaTime';
import type { ReactNode } from 'react';
import { Text } from '../../design-system/components/Text';
import { useNow } from '../../hooks/useNow';

/** The expiry date of a usable coupon or voucher, highlighted on its last two days. */
export function ExpiryText({ validTo }: { validTo: string }): ReactNode {
  const day = formatDay(validTo, useNow());
  const isUrgent = day === 'Today' || day === 'Tomorrow';
  return (
    <Text variant={isUrgent ? 'captionBold' : 'caption'} color={isUrgent ? 'error' : 'tertiary'}>
      Expires {isUrgent ? day.toLowerCase() : day}
    </Text>
  );
}
