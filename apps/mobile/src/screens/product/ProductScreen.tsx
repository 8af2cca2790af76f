import type { ProductDetail } from '@pasyal/core/contracts/catalog';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Share, StyleSheet, View } from 'react-native';
import { useGetProductQuery } from '../../api/catalog';
import { useLoadFavoriteIds } from '../../api/favorites';
import { CoverScreen } from '../../components/CoverScreen';
import { FavoriteButton } from '../../components/FavoriteButton';
import { QueryView } from '../../components/QueryView';
import { useCoverInset } from '../../components/Screen';
import { IconButton } from '../../design-system/components/IconButton';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Row } from '../../design-system/components/Stack';
import { useToast } from '../../design-system/components/Toast';
import { spacing } from '../../design-system/tokens/layout';
import type { ScreenProps } from '../../navigation/params';
import { useServices } from '../../services/Services';
import { ProductContent } from './ProductContent';
import { GALLERY_HEIGHT } from './ProductGallery';

/** The offset at which the product's panel reaches the top bar. */
const COLLAPSE_OFFSET = GALLERY_HEIGHT - 90;

function ProductSkeleton(): ReactNode {
  return (
    <>
      <View style={styles.gallerySkeleton}>
        <SkeletonBlock height={useCoverInset() + GALLERY_HEIGHT - spacing.lg} borderRadius={0} />
      </View>
      <SkeletonBlock width={140} height={23} />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock width="35%" height={18} />
      <SkeletonBlock height={68} />
      <Row>
        <SkeletonBlock flex={1} height={55} count={3} />
      </Row>
      <SkeletonBlock height={50} count={2} />
    </>
  );
}

function ProductActions({ product }: { product: ProductDetail }): ReactNode {
  const { clipboard } = useServices();
  const showToast = useToast();

  async function shareProduct(): Promise<void> {
    const link = `pasyal://products/${product.id}`;
    try {
      await Share.share({
        message: `${product.name} from ${product.brandName}, on Pasyal: ${link}`,
      });
    } catch {
      clipboard.copyText(link);
      showToast('Link copied');
    }
  }

  return (
    <>
      <IconButton icon={ShareIcon} label="Share" onPress={shareProduct} />
      <FavoriteButton product={product} size="large" />
    </>
  );
}

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactNode {
  const query = useGetProductQuery({ productId: route.params.productId });
  const loadedProduct = query.currentData;
  useLoadFavoriteIds();

  return (
    <CoverScreen
      title={loadedProduct?.name}
      brightness={loadedProduct?.imageUrl ? 'light' : 'themed'}
      collapseOffset={COLLAPSE_OFFSET}
      actions={loadedProduct && <ProductActions product={loadedProduct} />}
    >
      {onScroll => (
        <QueryView query={query} skeleton={<ProductSkeleton />}>
          {product => (
            <ProductContent product={product} onScroll={onScroll} onRefresh={query.refetch} />
          )}
        </QueryView>
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({ gallerySkeleton: { marginHorizontal: -spacing.gutter } });
