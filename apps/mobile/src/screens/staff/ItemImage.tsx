import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RemoteImage } from '../../components/RemoteImage';
import { radius } from '../../design-system/tokens/layout';

export function ItemImage({ url }: { url: string | null }): ReactNode {
  return <RemoteImage url={url} style={styles.image} />;
}

const styles = StyleSheet.create({ image: { width: 48, height: 48, borderRadius: radius.tile } });
