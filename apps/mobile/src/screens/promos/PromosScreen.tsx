import type { PromoKind } from '@pasyal/core/contracts/enums';
import type { PromoSummary } from '@pasyal/core/contracts/promos';
import { useCallback, useState, type ReactNode } from 'react';
import { useListPromosInfiniteQuery } from '../../api/promos';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { MallFilterChip } from '../../components/MallFilterChip';
import { PagedList } from '../../components/PagedList';
import { PromoCard } from '../../components/PromoCard';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SegmentedControl } from '../../design-system/components/SegmentedControl';
import { Column, Row } from '../../design-system/components/Stack';
import { useMall } from '../../store/hooks';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'sale', label: 'Sales' },
  { value: 'banner', label: 'Promos' },
  { value: 'news', label: 'News' },
] as const;

type KindFilter = PromoKind | 'all';

const EMPTY_TITLES: Record<KindFilter, string> = {
  all: 'No promos at this mall yet',
  sale: 'No sale events at this mall yet',
  banner: 'No promos at this mall yet',
  news: 'No news from this mall yet',
};

export function PromosScreen(): ReactNode {
  const [mall, setMall] = useState(useMall());
  const [kind, setKind] = useState<KindFilter>('all');
  const query = useListPromosInfiniteQuery({
    mallId: mall.id,
    kind: kind === 'all' ? undefined : kind,
  });
  const renderPromo = useCallback(
    (promo: PromoSummary) => <PromoCard promo={promo} mallId={mall.id} />,
    [mall.id],
  );

  return (
    <Screen>
      <Header title="Promos and news">
        <Column gap="xs">
          <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
          <Row>
            <MallFilterChip mall={mall} onChange={setMall} />
          </Row>
        </Column>
      </Header>
      <PagedList
        query={query}
        resetKey={`${mall.id}:${kind}`}
        renderItem={renderPromo}
        skeleton={<CardSkeleton height={110} imageSize={88} count={6} />}
        emptyState={
          <EmptyState
            illustration="megaphone"
            tint="amber"
            title={EMPTY_TITLES[kind]}
            message="Pick another mall above, or check back soon."
            action={{ label: 'Check again', onPress: () => query.refetch() }}
          />
        }
      />
    </Screen>
  );
}
