import { formatInManila } from '@pasyal/core/rules/manilaTime';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import type { ReactNode } from 'react';
import { Divider } from '../design-system/components/Divider';
import { Column } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { createThemedStyles } from '../design-system/theme';
import { radius, spacing } from '../design-system/tokens/layout';
import { DetailRow } from './DetailRow';

interface CouponTermsProps {
  promotion: {
    validTo: string;
    mallName?: string | null;
    terms: string;
    permitNumber: string | null;
  };
  /** How often and where it can be used. */
  usage: string;
}

/** The conditions, terms and promo permit number of a coupon or a voucher. */
export function CouponTerms({ promotion, usage }: CouponTermsProps): ReactNode {
  const { validTo, mallName, terms, permitNumber } = promotion;
  return (
    <Column gap="sm" style={useStyles().panel}>
      <DetailRow icon={Clock} text={`Valid until ${formatInManila(validTo, 'MMMM d, yyyy')}`} />
      <DetailRow icon={MapPin} text={mallName ? `At ${mallName} only` : 'At every Pasyal mall'} />
      <DetailRow icon={TicketCheck} text={usage} />
      {terms || permitNumber ? <Divider /> : null}
      {terms ? (
        <Text variant="caption" color="secondary">
          {terms}
        </Text>
      ) : null}
      {permitNumber ? (
        <Text variant="footnote" color="tertiary">
          Promo permit no. {permitNumber}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { padding: spacing.lg, borderRadius: radius.field, backgroundColor: colors.muted },
}));
