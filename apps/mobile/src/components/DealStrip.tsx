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

function DealButton({ deal, isFullWidth }: { deal: Deal; isFullWidth: boolean }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const cap = `Up to ${formatPrice(deal.maxDiscountCentavos)} off`;
  const description = isFullWidth ? `${cap} ${deal.subject}` : cap;
  return (
    <>
      <CouponCard
        isCompact
        amount={`${deal.discountPct}%`}
        color={deal.brand.color}
        title={deal.brand.name}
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

/** A scrolling line of coupons, or one at full width. Each opens its terms and the Claim button. */
export function DealStrip({ deals }: { deals: Deal[] }): ReactNode {
  const buttons = deals.map(deal => (
    <DealButton key={deal.id} deal={deal} isFullWidth={deals.length === 1} />
  ));
  return deals.length > 1 ? <HorizontalScroll>{buttons}</HorizontalScroll> : buttons;
}

const styles = StyleSheet.create({ scrollingCard: { minWidth: 180, maxWidth: 260 } });
