import type { ProductDetail, ProductVariant } from '@pasyal/core/contracts/catalog';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInstallmentTerms, formatMonthlyPrice } from '../../components/installmentText';
import { ProductCard } from '../../components/ProductCard';
import { StoreCard } from '../../components/StoreCard';
import { AmountRow } from '../../design-system/components/AmountRow';
import { Card } from '../../design-system/components/Card';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';

interface ProductDetailsProps {
  product: ProductDetail;
  variant: ProductVariant;
}

export function ProductDetails({ product, variant }: ProductDetailsProps): ReactNode {
  return (
    <>
      {product.description !== '' && (
        <Column gap="xs">
          <SectionHeader title="About this item" />
          <Text color="secondary">{product.description}</Text>
        </Column>
      )}
      {variant.installments.length > 1 && (
        <>
          <SectionHeader title="Monthly plans" />
          <Card>
            {variant.installments.map((plan, index) => (
              <AmountRow
                key={index}
                label={formatInstallmentTerms(plan)}
                value={formatMonthlyPrice(plan.monthlyCentavos)}
              />
            ))}
          </Card>
        </>
      )}
      <SectionHeader title="Sold by" />
      <StoreCard store={product.store} />
      {product.moreFromStore.length > 0 && (
        <>
          <SectionHeader title="More from this store" />
          <HorizontalScroll>
            {product.moreFromStore.map(otherProduct => (
              <View key={otherProduct.id} style={styles.productCell}>
                <ProductCard product={otherProduct} layout="grid" />
              </View>
            ))}
          </HorizontalScroll>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ productCell: { width: 156 } });
