import type { ProductDetail } from '@pasyal/core/contracts/catalog';
import { useRef, useState, type ReactNode } from 'react';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { useGetProductQuery } from '../../api/catalog';
import { Header } from '../../components/Header';
import { PageCarousel } from '../../components/PageCarousel';
import { QueryView } from '../../components/QueryView';
import { RemoteImage } from '../../components/RemoteImage';
import { Screen } from '../../components/Screen';
import { BottomBar } from '../../design-system/components/BottomBar';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { ColorSchemeContext, createThemedStyles } from '../../design-system/theme';
import { radius } from '../../design-system/tokens/layout';
import type { ScreenProps } from '../../navigation/params';
import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerProps {
  product: ProductDetail;
  initialIndex: number;
}

function PhotoViewer({ product: { name, imageUrls }, initialIndex }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const carouselRef = useRef<CarouselRef>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function showPhoto(index: number): void {
    setIsZoomed(false);
    carouselRef.current?.scrollTo({ index });
  }

  return (
    <>
      <PageCarousel
        ref={carouselRef}
        data={imageUrls}
        defaultIndex={initialIndex}
        renderItem={({ item, index }) => (
          <ZoomableImage
            url={item}
            label={`${name}, photo ${index + 1}`}
            isZoomed={isZoomed && index === currentIndex}
            onZoomChange={setIsZoomed}
          />
        )}
        scrollEnabled={!isZoomed}
        onSnapToItem={setCurrentIndex}
        style={styles.carousel}
      />

      <BottomBar>
        <Row wrap justify="space-between">
          <Text variant="captionBold">{`${currentIndex + 1} of ${imageUrls.length}`}</Text>
          <Text variant="caption" color="tertiary">
            {isZoomed ? 'Double-tap to zoom out' : 'Pinch or double-tap to zoom'}
          </Text>
        </Row>
        {imageUrls.length > 1 && (
          <HorizontalScroll>
            {imageUrls.map((url, index) => (
              <Touchable
                key={index}
                role="radio"
                aria-label={`Photo ${index + 1}`}
                aria-checked={index === currentIndex}
                onPress={() => showPhoto(index)}
                style={[styles.ring, index === currentIndex && styles.selectedRing]}
              >
                <RemoteImage url={url} style={styles.thumbnail} />
              </Touchable>
            ))}
          </HorizontalScroll>
        )}
      </BottomBar>
    </>
  );
}

/** Dark in both themes, like the system photo viewer. */
export function GalleryScreen({ route }: ScreenProps<'Gallery'>): ReactNode {
  const { productId, initialIndex } = route.params;
  const query = useGetProductQuery({ productId }, { refetchOnMountOrArgChange: false });
  return (
    <ColorSchemeContext value="dark">
      <Screen>
        <Header
          kind="modal"
          title={query.currentData?.name ?? 'Photos'}
          subtitle={query.currentData?.brandName}
        />
        <QueryView query={query} skeleton={<SkeletonBlock height={420} />}>
          {product => <PhotoViewer product={product} initialIndex={initialIndex} />}
        </QueryView>
      </Screen>
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  carousel: { flex: 1 },
  ring: { padding: 2, borderRadius: radius.field, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  thumbnail: { width: 52, height: 52, borderRadius: radius.tile },
}));
