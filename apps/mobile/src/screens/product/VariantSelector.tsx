import type { ProductVariant } from '@pasyal/core/contracts/catalog';
import { formatPrice } from '@pasyal/core/rules/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../design-system/components/Card';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { radius, spacing } from '../../design-system/tokens/layout';

interface VariantSelectorProps {
  variants: ProductVariant[];
  selectedId: string;
  onSelect: (variantId: string) => void;
}

export function VariantSelector({
  variants,
  selectedId,
  onSelect,
}: VariantSelectorProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="bodyBold" role="heading">
        Choose an option
      </Text>
      <Row wrap role="radiogroup" align="stretch">
        {variants.map(({ id, name, stock, priceCentavos, salePriceCentavos }) => (
          <Card
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            isSelected={id === selectedId}
            disabled={stock === 0}
            onPress={() => onSelect(id)}
            style={styles.option}
          >
            <Text variant="label" color={stock === 0 ? 'tertiary' : 'primary'}>
              {name || 'Regular'}
            </Text>
            <Text variant="footnote" color="tertiary">
              {stock === 0 ? 'Sold out' : formatPrice(salePriceCentavos ?? priceCentavos)}
            </Text>
          </Card>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minWidth: '21%',
    maxWidth: '100%',
    gap: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radius.field,
  },
});
