import type { ProductDetail, ProductVariant } from '@pasyal/core/contracts/catalog';
import { formatSaleDiscount } from '@pasyal/core/rules/catalogLabels';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { formatInstallmentTerms, formatMonthlyPrice } from '../../components/installmentText';
import { Price } from '../../components/Price';
import { Badge } from '../../design-system/components/Badge';
import { LinkButton } from '../../design-system/components/LinkButton';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { createThemedStyles } from '../../design-system/theme';
import { radius, spacing } from '../../design-system/tokens/layout';

const LOW_STOCK_THRESHOLD = 10;

function StockBadge({ stock }: { stock: number }): ReactNode {
  if (stock === 0) return <Badge tone="neutral" label="Sold out" />;
  if (stock <= LOW_STOCK_THRESHOLD) return <Badge tone="warning" label={`Only ${stock} left`} />;
  return <Badge tone="success" label="In stock" />;
}

function PricePanel({ variant }: { variant: ProductVariant }): ReactNode {
  const styles = useStyles();
  const [installment] = variant.installments;
  return (
    <Column style={styles.pricePanel}>
      <Row wrap justify="space-between">
        <Price
          isLarge
          currentCentavos={variant.salePriceCentavos ?? variant.priceCentavos}
          regularCentavos={variant.priceCentavos}
        />
        {variant.salePriceCentavos !== null && (
          <Badge
            tone="gold"
            label={formatSaleDiscount(variant.priceCentavos, variant.salePriceCentavos)}
          />
        )}
      </Row>
      {installment && (
        <Text variant="caption" color="secondary">
          or{' '}
          <Text variant="captionBold" color="accent">
            {formatMonthlyPrice(installment.monthlyCentavos)}
          </Text>
          {` for ${formatInstallmentTerms(installment)}`}
        </Text>
      )}
    </Column>
  );
}

interface ProductOverviewProps {
  product: ProductDetail;
  variant: ProductVariant;
}

export function ProductOverview({ product, variant }: ProductOverviewProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const isPickupOnly = product.category === 'services';
  return (
    <>
      {product.fullService && (
        <Row wrap>
          {variant.installments.length > 0 && (
            <Badge tone="info" icon={CalendarClock} label="Installment available" />
          )}
          {isPickupOnly && <Badge tone="warning" label="Pickup only" />}
          {!isPickupOnly && product.sameDayEligible && (
            <Badge tone="success" icon={Zap} label="Same-day eligible" />
          )}
          {!isPickupOnly && !product.sameDayEligible && (
            <Badge tone="neutral" label="Next-day delivery" />
          )}
        </Row>
      )}
      <Column>
        <Text variant="title" role="heading">
          {product.name}
        </Text>
        <Row justify="space-between" style={styles.storeRow}>
          <LinkButton
            label={product.brandName}
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('Store', { storeId: product.storeId })}
            style={styles.storeLink}
          />
          <StockBadge stock={variant.stock} />
        </Row>
      </Column>
      <PricePanel variant={variant} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  storeRow: { marginVertical: -spacing.sm },
  storeLink: { flexShrink: 1, paddingVertical: spacing.md },
  pricePanel: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.muted,
  },
}));
