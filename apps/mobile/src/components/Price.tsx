import { formatPrice } from '@pasyal/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';

interface PriceProps {
  currentCentavos: number;
  /** Struck through if it is above `currentCentavos`. */
  regularCentavos: number;
  isLarge?: boolean;
}

/** An amount that is too wide shrinks, because a line break inside it would be misread. */
export function Price({
  currentCentavos,
  regularCentavos,
  isLarge = false,
}: PriceProps): ReactNode {
  const regularPrice = formatPrice(regularCentavos);

  return (
    <Row wrap align="baseline" style={styles.row}>
      <Text variant={isLarge ? 'priceTitle' : 'price'} numberOfLines={1} adjustsFontSizeToFit>
        {formatPrice(currentCentavos)}
      </Text>
      {regularCentavos > currentCentavos && (
        <Text
          variant={isLarge ? 'small' : 'footnote'}
          color="tertiary"
          numberOfLines={1}
          adjustsFontSizeToFit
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
