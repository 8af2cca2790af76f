import type { Deal } from '@pasyal/core/contracts/promotions';
import { isFullyClaimed } from '@pasyal/core/rules/coupons';
import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/getErrorMessage';
import { getRequestError } from '../../api/RequestError';
import { Button } from '../../design-system/components/Button';
import { IconButton } from '../../design-system/components/IconButton';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { radius, spacing } from '../../design-system/tokens/layout';
import { useIsOffline } from '../../store/hooks';
import { DealPoster } from './DealPoster';
import { STACK_OFFSET, SwipeCard, type SwipeAction, type SwipeCardHandle } from './SwipeCard';
import type { DealStackState } from './useDealStack';

const VISIBLE_CARD_COUNT = 3;

interface DealStackProps {
  stack: DealStackState;
  isCompact: boolean;
  onOpenTerms: (deal: Deal) => void;
}

/** The first cards of `stack`, above the buttons that do the same as a swipe. */
export function DealStack({ stack, isCompact, onOpenTerms }: DealStackProps): ReactNode {
  const { deals, restoredCard } = stack;
  const [topDeal] = deals;
  const isOffline = useIsOffline();
  const topCardRef = useRef<SwipeCardHandle>(null);
  const swipeTopCard = (action: SwipeAction): void => topCardRef.current?.startSwipe(action);
  const isTopDealClaimable = topDeal !== undefined && getClaimState(topDeal).isClaimable;
  const canUndo = stack.skippedCount > 0;
  const buttonSize = isCompact ? 'small' : 'large';

  function getClaimState(deal: Deal): { isClaimable: boolean; warning?: string } {
    if (isFullyClaimed(deal)) return { isClaimable: false, warning: 'Fully claimed' };
    if (isOffline) return { isClaimable: false, warning: 'You’re offline. Reconnect to claim.' };
    const error = deal.id === restoredCard?.dealId ? restoredCard.error : undefined;
    if (!error) return { isClaimable: true };
    const code = getRequestError(error)?.code;
    return {
      isClaimable: code !== 'COUPON_FULLY_CLAIMED' && code !== 'COUPON_EXPIRED',
      warning: getErrorMessage(error),
    };
  }

  function renderCard(deal: Deal, index: number): ReactNode {
    const { isClaimable, warning } = getClaimState(deal);
    const restoration = deal.id === restoredCard?.dealId ? restoredCard : undefined;
    return (
      <SwipeCard
        key={restoration?.key ?? deal.id}
        ref={index === 0 ? topCardRef : undefined}
        index={index}
        isClaimable={isClaimable}
        revertedAction={restoration && (restoration.error ? 'claim' : 'skip')}
        onSwiped={action =>
          action === 'claim' ? void stack.claimDeal(deal) : stack.skipDeal(deal)
        }
      >
        <DealPoster
          deal={deal}
          isCompact={isCompact}
          isClaimable={isClaimable}
          warning={index === 0 ? warning : undefined}
          onAction={swipeTopCard}
          onOpenTerms={() => onOpenTerms(deal)}
        />
      </SwipeCard>
    );
  }

  return (
    <>
      <View style={styles.cards}>
        {deals.slice(0, VISIBLE_CARD_COUNT).map(renderCard).reverse()}
      </View>
      <Row wrap>
        <IconButton
          icon={Undo}
          label="Undo skip"
          color="accent"
          disabled={!canUndo}
          onPress={stack.undoSkip}
          style={[styles.undoButton, !canUndo && styles.disabledUndoButton]}
        />
        <Button
          variant="secondary"
          size={buttonSize}
          icon={X}
          label="Skip"
          onPress={() => swipeTopCard('skip')}
          style={styles.skipButton}
        />
        <Button
          size={buttonSize}
          icon={Check}
          label="Claim"
          disabled={!isTopDealClaimable}
          onPress={() => swipeTopCard('claim')}
          style={styles.claimButton}
        />
      </Row>
      {!isCompact && (
        <Text variant="footnote" color="tertiary" align="center" style={styles.hint}>
          {isTopDealClaimable ? 'Swipe right to claim, left to skip' : 'Swipe left to skip'}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, marginTop: STACK_OFFSET * (VISIBLE_CARD_COUNT - 1) },
  undoButton: { borderRadius: radius.pill },
  disabledUndoButton: { backgroundColor: 'transparent' },
  skipButton: { flexGrow: 2 },
  claimButton: { flexGrow: 3 },
  hint: { marginBottom: -spacing.md },
});
