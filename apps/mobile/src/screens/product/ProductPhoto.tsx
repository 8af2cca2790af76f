import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';

interface ProductPhotoProps {
  url: string;
  resizeMode: 'cover' | 'contain';
}

/**
 * Fills its parent. The thumbnail that a list has cached shows until the detail image covers it,
 * and stays if that image cannot be loaded.
 */
export function ProductPhoto({ url, resizeMode }: ProductPhotoProps): ReactNode {
  return (
    <>
      <RemoteImage url={url} resizeMode={resizeMode} style={styles.layer} />
      <RemoteImage
        url={url}
        rendition="detail"
        resizeMode={resizeMode}
        fallback={false}
        style={styles.layer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', backgroundColor: 'transparent' },
});
