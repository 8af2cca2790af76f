import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../design-system/components/Card';
import { Illustration } from '../design-system/components/Illustration';
import { SkeletonBlock } from '../design-system/components/Skeleton';
import { palette } from '../design-system/tokens/colors';
import type { IllustrationName } from '../design-system/tokens/illustrations';
import { radius, spacing } from '../design-system/tokens/layout';
import { Halo } from './Halo';
import { RemoteImage } from './RemoteImage';
import { useCoverInset } from './Screen';
import { Scrim } from './Scrim';

/** Plus the height of the status bar, also below the Offline banner. */
const COVER_HEIGHT = 164;
const CARD_OVERLAP = 32;

interface CoverHeaderProps {
  imageUrl: string | null;
  /** Drawn on `color` when there is no image or it fails to load. */
  illustration: IllustrationName;
  color?: string;
  /** A square image that replaces `illustration`. */
  emblemUrl?: string | null;
  /** The content of the card. */
  children: ReactNode;
}

/** A full-width cover image with a card over its bottom edge: the first child of a CoverScreen's list. */
export function CoverHeader({
  imageUrl,
  illustration,
  color = palette.royalBlue,
  emblemUrl,
  children,
}: CoverHeaderProps): ReactNode {
  const coverInset = useCoverInset();
  const topInset = useSafeAreaInsets().top;
  const fallback = (
    <>
      <Halo innerSize={190} />
      <RemoteImage
        url={emblemUrl}
        fallback={<Illustration name={illustration} size={104} />}
        style={[styles.emblem, { marginTop: topInset - CARD_OVERLAP }]}
      />
    </>
  );
  return (
    <View>
      <View style={styles.cover}>
        <RemoteImage
          url={imageUrl}
          rendition="detail"
          fallback={fallback}
          style={{ height: topInset + COVER_HEIGHT, backgroundColor: color }}
        />
        <Scrim height={coverInset * 2} color={palette.ink} opacity={0.45} />
      </View>
      <Card>{children}</Card>
    </View>
  );
}

/** The loading shape of CoverHeader, for the `skeleton` of a query. */
export function CoverHeaderSkeleton({ cardHeight }: { cardHeight: number }): ReactNode {
  return (
    <View>
      <View style={styles.cover}>
        <SkeletonBlock height={useSafeAreaInsets().top + COVER_HEIGHT} borderRadius={0} />
      </View>
      <Card style={{ height: cardHeight }}>
        <SkeletonBlock width="60%" height={20} />
        <SkeletonBlock width="40%" height={14} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { marginHorizontal: -spacing.gutter, marginBottom: -CARD_OVERLAP },
  emblem: { width: 120, height: 120, borderRadius: radius.card, backgroundColor: 'transparent' },
});
