import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../design-system/components/Card';
import { SkeletonBlock } from '../design-system/components/Skeleton';
import { Column, Row } from '../design-system/components/Stack';
import { radius } from '../design-system/tokens/layout';

interface CardSkeletonProps {
  /** The height of the loaded card. */
  height: number;
  imageSize?: number;
  /** The number of images in one card, each beside its lines of text. */
  rowCount?: number;
  hasFooter?: boolean;
  count?: number;
}

/** The loading shape of cards that have an image beside their text. */
export function CardSkeleton({
  height,
  imageSize = 42,
  rowCount = 1,
  hasFooter = false,
  count = 1,
}: CardSkeletonProps): ReactNode {
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} gap="md">
      <SkeletonBlock width={imageSize} height={imageSize} borderRadius={radius.tile} />
      <Column fill gap="sm">
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="85%" height={10} />
      </Column>
    </Row>
  ));

  return Array.from({ length: count }, (_, index) => (
    <Card key={index} style={[styles.card, { height }]}>
      {rows}
      {hasFooter && (
        <Row justify="space-between">
          <SkeletonBlock width="28%" height={16} />
          <SkeletonBlock width="32%" height={32} />
        </Row>
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-evenly', gap: 0, paddingVertical: 0 },
});
