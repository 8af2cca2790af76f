import type { DealCategory } from '@pasyal/core/contracts/enums';
import type { Deal } from '@pasyal/core/contracts/promotions';
import { isFullyClaimed } from '@pasyal/core/rules/coupons';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import {
  useClaimCouponMutation,
  useListDealsInfiniteQuery,
  useListMyCouponsQuery,
} from '../../api/promotions';
import { getRequestError } from '../../api/RequestError';
import type { PagedQueryResult } from '../../components/PagedList';
import { useToast } from '../../design-system/components/Toast';
import { dealSkipped, dealsRestored } from '../../store/dealsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const PAGE_SIZE = 50;
/** The next page loads when fewer claimable cards than this remain. */
const MIN_LOADED_COUNT = 5;

/** The card that was restored after an undo, or after its claim failed with `error`. */
interface RestoredCard {
  dealId: string;
  /** A new React key, which remounts the card even if its removal was never rendered. */
  key: string;
  error?: unknown;
}

export interface DealStackState {
  query: PagedQueryResult<Deal>;
  /** The top card first. */
  deals: Deal[];
  claimableCount: number;
  skippedCount: number;
  restoredCard?: RestoredCard;
  claimDeal: (deal: Deal) => Promise<void>;
  skipDeal: (deal: Deal) => void;
  undoSkip: () => void;
  restoreSkippedDeals: () => void;
}

/** Returns the deals that the shopper has neither claimed nor skipped, and the actions on them. */
export function useDealStack(filter: { mallId: string; category?: DealCategory }): DealStackState {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const query = useListDealsInfiniteQuery({ ...filter, limit: PAGE_SIZE });
  const myCoupons = useListMyCouponsQuery({}).data?.coupons ?? [];
  const [claimCoupon] = useClaimCouponMutation();
  const allSkippedIds = useAppSelector(state => state.deals.skippedDealIds);
  // A swiped card leaves the stack before the server has confirmed its claim.
  const [submittedIds, setSubmittedIds] = useState<string[]>([]);
  const [restoredCard, setRestoredCard] = useState<RestoredCard>();

  const claimedIds = new Set([...submittedIds, ...myCoupons.map(coupon => coupon.deal.id)]);
  const unclaimedDeals = (query.currentData?.pages ?? [])
    .flatMap(page => page.items)
    .filter(deal => !claimedIds.has(deal.id));
  const unclaimedIds = new Set(unclaimedDeals.map(deal => deal.id));
  const skippedIds = allSkippedIds.filter(dealId => unclaimedIds.has(dealId));

  function getSortKey(deal: Deal): number {
    if (deal.id === restoredCard?.dealId) return 0;
    return isFullyClaimed(deal) ? 2 : 1;
  }

  const deals = unclaimedDeals
    .filter(deal => !skippedIds.includes(deal.id))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
  const claimableCount = deals.filter(deal => !isFullyClaimed(deal)).length;

  const { fetchNextPage } = query;
  const needsNextPage =
    claimableCount < MIN_LOADED_COUNT && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [fetchNextPage, needsNextPage]);

  async function claimDeal(deal: Deal): Promise<void> {
    setSubmittedIds(dealIds => [...dealIds, deal.id]);
    const { error } = await claimCoupon({ couponId: deal.id });
    if (error) {
      setSubmittedIds(dealIds => dealIds.filter(dealId => dealId !== deal.id));
      setRestoredCard({ dealId: deal.id, key: nanoid(), error });
      if (getRequestError(error)?.code === 'COUPON_FULLY_CLAIMED') await query.refetch();
    } else {
      showToast(`${deal.discountPct}% off at ${deal.brand.name} is yours`);
    }
  }

  function restoreSkippedDeals(): void {
    setRestoredCard(undefined);
    dispatch(dealsRestored(skippedIds));
  }

  function undoSkip(): void {
    const dealId = skippedIds.at(-1);
    if (dealId === undefined) return;
    setRestoredCard({ dealId, key: nanoid() });
    dispatch(dealsRestored([dealId]));
  }

  return {
    query,
    deals,
    claimableCount,
    skippedCount: skippedIds.length,
    restoredCard,
    claimDeal,
    skipDeal: deal => dispatch(dealSkipped(deal.id)),
    undoSkip,
    restoreSkippedDeals,
  };
}
