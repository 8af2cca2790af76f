import type { ReactNode } from 'react';
import { RemoteImage } from './RemoteImage';

/** The square thumbnail of a cart line or an order line. */
export function LineImage({ url, size }: { url: string | null; size: number }): ReactNode {
  return <RemoteImage url={url} style={{ width: size, height: size, borderRadius: size / 4 }} />;
}
