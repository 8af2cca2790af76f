import { formatPrice } from '@pasyal/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';

interface PriceProps {
  item: { priceCentavos: number; salePriceCentavos: number | null };
  isLarge?: boolean;
}

/** The current price, followed by the struck-through regular price during a sale. */
export function Price({ item, isLarge = false }: PriceProps): ReactNode {
  const regularPrice = formatPrice(item.priceCentavos);
  return (
    <Row wrap align="baseline" style={styles.row}>
      <Text variant={isLarge ? 'priceTitle' : 'price'}>
        {formatPrice(item.salePriceCentavos ?? item.priceCentavos)}
      </Text>
      {item.salePriceCentavos !== null && (
        <Text
          variant={isLarge ? 'small' : 'footnote'}
          color="tertiary"
          aria-label={`Was ${regularPrice}`}
          style={styles.regularPrice}
        >
          {regularPrice}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, gap: 0, columnGap: 6 },
  regularPrice: { textDecorationLine: 'line-through' },
});
