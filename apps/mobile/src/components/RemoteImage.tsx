import { getThumbnailUrl } from '@pasyal/core/contracts/media';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../design-system/components/Icon';
import { createThemedStyles } from '../design-system/theme';
import { useServices } from '../services/Services';
import { useIsOffline } from '../store/hooks';

interface RemoteImageProps {
  url: string | null | undefined;
  /** Lists use the thumbnail, which is 25 kB at most. */
  rendition?: 'thumbnail' | 'detail';
  resizeMode?: 'cover' | 'contain';
  blurRadius?: number;
  /** Shown when there is no image or it fails to load. */
  fallback?: ReactNode;
  style: StyleProp<ViewStyle>;
}

export function RemoteImage({
  url,
  rendition = 'thumbnail',
  resizeMode = 'cover',
  blurRadius,
  fallback,
  style,
}: RemoteImageProps): ReactNode {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const isOffline = useIsOffline();
  // The failure state resets when the URL or the connection changes, so the image loads again.
  const attemptKey = `${url}:${isOffline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url && failedAttemptKey !== attemptKey ? (
        // Without the key, iOS shows the previous image of a recycled list cell until `url` loads.
        <Image
          key={url}
          source={{ uri: apiUrl + (rendition === 'thumbnail' ? getThumbnailUrl(url) : url) }}
          resizeMode={resizeMode}
          blurRadius={blurRadius}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? <Icon icon={ImageIcon} color="tertiary" size={24} />)
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.muted,
  },
}));
