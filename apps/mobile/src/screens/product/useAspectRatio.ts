import { getThumbnailUrl } from '@pasyal/core/contracts/media';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../../services/Services';

/** Returns the width of the image divided by its height: 1 until it has loaded, and if it fails to. */
export function useAspectRatio(url: string): number {
  const { apiUrl } = useServices();
  const [aspectRatio, setAspectRatio] = useState(1);

  useEffect(() => {
    Image.getSize(
      apiUrl + getThumbnailUrl(url),
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(1),
    );
  }, [apiUrl, url]);

  return aspectRatio;
}
