import type { PromoDetail } from '@pasyal/core/contracts/promos';
import type { ReactNode } from 'react';
import { useListProductsInfiniteQuery, useListStoresInfiniteQuery } from '../../api/catalog';
import { CartBar } from '../../components/CartBar';
import type { ScrollHandler } from '../../components/CoverScreen';
import { ProductList } from '../../components/ProductList';
import { StoreStrip } from '../../components/StoreStrip';
import { Notice } from '../../design-system/components/Notice';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { PromoArticle } from './PromoArticle';

interface PromoCatalogProps {
  promo: PromoDetail;
  mallId: string;
  onScroll: ScrollHandler;
  /** Refetches `promo` on pull to refresh. */
  onRefresh: () => unknown;
}

/** A promo above its stores and products. A promo without brands lists the mall's sale products. */
export function PromoCatalog({ promo, mallId, onScroll, onRefresh }: PromoCatalogProps): ReactNode {
  const brandRequest = { mallId, promoId: promo.id };
  const storesQuery = useListStoresInfiniteQuery(brandRequest, { skip: !promo.hasBrands });
  const productsQuery = useListProductsInfiniteQuery(
    promo.hasBrands ? brandRequest : { mallId, onSale: true },
  );

  return (
    <>
      <ProductList
        query={productsQuery}
        header={
          <>
            <PromoArticle promo={promo} />
            <StoreStrip
              title="Participating stores"
              stores={storesQuery.currentData?.pages[0]?.items}
              isFetching={storesQuery.isFetching}
            />
            <SectionHeader title={promo.hasBrands ? 'From these stores' : 'On sale now'} />
          </>
        }
        emptyState={
          <Notice
            tone="neutral"
            title="Nothing listed in the app yet"
            message="Look for this promo in the stores."
          />
        }
        onScroll={onScroll}
        onRefresh={() =>
          Promise.all([
            onRefresh(),
            productsQuery.refetch(),
            promo.hasBrands && storesQuery.refetch(),
          ])
        }
      />
      <CartBar />
    </>
  );
}
