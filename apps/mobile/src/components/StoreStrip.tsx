import type { StoreSummary } from '@pasyal/core/contracts/catalog';
import type { ReactNode } from 'react';
import { HorizontalScroll } from '../design-system/components/HorizontalScroll';
import { SectionHeader } from '../design-system/components/SectionHeader';
import { Skeleton, SkeletonBlock } from '../design-system/components/Skeleton';
import { STORE_TILE_WIDTH, StoreCard } from './StoreCard';

interface StoreStripProps {
  title: string;
  stores: StoreSummary[] | undefined;
  isFetching?: boolean;
  onSeeAll?: () => void;
}

/** A titled line of stores. It renders nothing when there are none. */
export function StoreStrip({ title, stores, isFetching, onSeeAll }: StoreStripProps): ReactNode {
  if (!stores && isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock width={140} height={28} />
        <HorizontalScroll>
          <SkeletonBlock width={STORE_TILE_WIDTH} height={204} count={2} />
        </HorizontalScroll>
      </Skeleton>
    );
  }
  if (!stores?.[0]) return null;
  return (
    <>
      <SectionHeader title={title} action={onSeeAll && { label: 'See all', onPress: onSeeAll }} />
      {stores.length === 1 ? (
        <StoreCard store={stores[0]} />
      ) : (
        <HorizontalScroll>
          {stores.map(store => (
            <StoreCard key={store.id} store={store} layout="tile" />
          ))}
        </HorizontalScroll>
      )}
    </>
  );
}
