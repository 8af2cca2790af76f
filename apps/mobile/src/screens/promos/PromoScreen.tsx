import type { PromoDetail } from '@pasyal/core/contracts/promos';
import { hasPeriodEnded } from '@pasyal/core/rules/catalogLabels';
import type { ReactNode } from 'react';
import { useGetPromoQuery } from '../../api/promos';
import { CoverHeaderSkeleton } from '../../components/CoverHeader';
import { CoverScreen, type ScrollHandler } from '../../components/CoverScreen';
import { ProductGridSkeleton } from '../../components/ProductList';
import { QueryView } from '../../components/QueryView';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { useMall } from '../../store/hooks';
import { PromoArticle } from './PromoArticle';
import { PromoCatalog } from './PromoCatalog';

function PromoSkeleton(): ReactNode {
  return (
    <>
      <CoverHeaderSkeleton cardHeight={148} />
      <SkeletonBlock height={14} count={3} />
      <SkeletonBlock height={110} />
      <ProductGridSkeleton />
    </>
  );
}

export function PromoScreen({ navigation, route }: ScreenProps<'Promo'>): ReactNode {
  const chosenMall = useMall();
  const { promoId, mallId = chosenMall.id } = route.params;
  const now = useNow();
  const query = useGetPromoQuery({ promoId });

  function renderPromo(promo: PromoDetail, onScroll: ScrollHandler): ReactNode {
    const hasCatalog = (promo.hasBrands || promo.kind !== 'news') && !hasPeriodEnded(promo, now);
    if (hasCatalog) {
      return (
        <PromoCatalog
          promo={promo}
          mallId={promo.mallId ?? mallId}
          onScroll={onScroll}
          onRefresh={query.refetch}
        />
      );
    }
    return (
      <>
        <ScreenScrollView onScroll={onScroll} onRefresh={query.refetch}>
          <PromoArticle promo={promo} />
        </ScreenScrollView>
        <BottomBar>
          <Button label="More promos and news" onPress={() => navigation.popTo('Promos')} />
        </BottomBar>
      </>
    );
  }

  return (
    <CoverScreen title={query.currentData?.title}>
      {onScroll => (
        <QueryView query={query} skeleton={<PromoSkeleton />}>
          {promo => renderPromo(promo, onScroll)}
        </QueryView>
      )}
    </CoverScreen>
  );
}
