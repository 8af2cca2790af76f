import type { Deal } from '@pasyal/core/contracts/promotions';
import { isFullyClaimed } from '@pasyal/core/rules/coupons';
import { formatPrice } from '@pasyal/core/rules/money';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HorizontalScroll } from '../design-system/components/HorizontalScroll';
import { Icon } from '../design-system/components/Icon';
import { CouponCard } from './CouponCard';
import { DealSheet } from './DealSheet';

interface DealButtonProps {
  deal: Deal;
  showsBrand: boolean;
  isFullWidth: boolean;
}

function DealButton({ deal, showsBrand, isFullWidth }: DealButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = `Up to ${formatPrice(deal.maxDiscountCentavos)} off`;

  return (
    <>
      <CouponCard
        isCompact
        amount={`${deal.discountPct}%`}
        color={deal.brand.color}
        title={showsBrand ? deal.brand.name : `On ${deal.subject}`}
        subtitle={isFullyClaimed(deal) ? 'Fully claimed' : description}
        isInactive={isFullyClaimed(deal)}
        trailing={isFullWidth && <Icon icon={ChevronRight} color="tertiary" />}
        onPress={() => setIsSheetOpen(true)}
        style={!isFullWidth && styles.scrollingCard}
      />
      <DealSheet deal={deal} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

interface DealStripProps {
  deals: Deal[];
  /** False on the brand's own page, where each coupon names its subject instead. */
  showsBrand?: boolean;
}

/** A scrolling line of coupons, or one at full width. Each opens its terms and the Claim button. */
export function DealStrip({ deals, showsBrand = true }: DealStripProps): ReactNode {
  const buttons = deals.map(deal => (
    <DealButton
      key={deal.id}
      deal={deal}
      showsBrand={showsBrand}
      isFullWidth={deals.length === 1}
    />
  ));
  return deals.length > 1 ? <HorizontalScroll>{buttons}</HorizontalScroll> : buttons;
}

const styles = StyleSheet.create({ scrollingCard: { minWidth: 180, maxWidth: 288 } });
