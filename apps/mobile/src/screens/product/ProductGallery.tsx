import type { ProductDetail } from '@pasyal/core/contracts/catalog';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { CATEGORIES } from '../../components/categories';
import { PageCarousel } from '../../components/PageCarousel';
import { RemoteImage } from '../../components/RemoteImage';
import { useCoverInset } from '../../components/Screen';
import { Scrim } from '../../components/Scrim';
import { Badge } from '../../design-system/components/Badge';
import { Illustration } from '../../design-system/components/Illustration';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useColors } from '../../design-system/theme';
import { colorsByScheme, palette } from '../../design-system/tokens/colors';
import { radius, spacing } from '../../design-system/tokens/layout';
import { ProductPhoto } from './ProductPhoto';
import { useAspectRatio } from './useAspectRatio';

/** Below the status bar, including the part that the product's panel overlaps. */
export const GALLERY_HEIGHT = 312;
const MAX_CROPPED_ASPECT_RATIO = 1.25;

interface SlideProps {
  url: string;
  label: string;
  onPress: PressableProps['onPress'];
}

/** A photo that is nearly square fills the slide. Any other is shown whole, over a blurred copy. */
function Slide({ url, label, onPress }: SlideProps): ReactNode {
  const aspectRatio = useAspectRatio(url);
  const isCropped = Math.max(aspectRatio, 1 / aspectRatio) <= MAX_CROPPED_ASPECT_RATIO;

  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={styles.slide}>
      {!isCropped && <RemoteImage url={url} blurRadius={60} style={StyleSheet.absoluteFill} />}
      <ProductPhoto url={url} resizeMode={isCropped ? 'cover' : 'contain'} />
    </Pressable>
  );
}

export function ProductGallery({ product }: { product: ProductDetail }): ReactNode {
  const navigation = useNavigation();
  const coverInset = useCoverInset();
  const { tint } = CATEGORIES[product.category];
  const backgroundColor = useColors().tint[tint];
  const [currentIndex, setCurrentIndex] = useState(0);
  const height = coverInset + GALLERY_HEIGHT;
  const imageCount = product.imageUrls.length;

  if (imageCount === 0) {
    return (
      <Column align="center" justify="center" gap="sm" style={{ height, backgroundColor }}>
        <Illustration name="bags" size={112} style={styles.placeholder} />
        <Text variant="caption" color="secondary">
          No photo yet
        </Text>
      </Column>
    );
  }
  // The status bar is dark over a photo in both themes, so the space beside the photo stays light.
  return (
    <View style={{ backgroundColor: colorsByScheme.light.tint[tint] }}>
      <PageCarousel
        data={product.imageUrls}
        renderItem={({ item, index, onPress }) => (
          <Slide
            url={item}
            label={`Enlarge photo ${index + 1} of ${imageCount}`}
            onPress={onPress}
          />
        )}
        onItemPress={(_url, initialIndex) =>
          navigation.navigate('Gallery', { productId: product.id, initialIndex })
        }
        scrollEnabled={imageCount > 1}
        onSnapToItem={setCurrentIndex}
        style={{ height }}
      />
      <Scrim height={coverInset * 2} color={palette.white} opacity={0.7} />
      {imageCount > 1 && (
        <Badge
          tone="overlay"
          label={`${currentIndex + 1} / ${imageCount}`}
          style={styles.counter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1 },
  placeholder: { opacity: 0.6 },
  counter: { position: 'absolute', right: spacing.gutter, bottom: radius.banner + spacing.md },
});
