import { DEAL_CATEGORIES, type DealCategory } from '@pasyal/core/contracts/enums';
import type { Mall } from '@pasyal/core/contracts/malls';
import { formatCount } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import Tickets from 'lucide-react-native/icons/tickets';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Header } from '../../components/Header';
import { MallFilterChip } from '../../components/MallFilterChip';
import { QueryFallback } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Button } from '../../design-system/components/Button';
import { Chip } from '../../design-system/components/Chip';
import { EmptyState } from '../../design-system/components/EmptyState';
import { HorizontalScroll } from '../../design-system/components/HorizontalScroll';
import { IconButton } from '../../design-system/components/IconButton';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Column } from '../../design-system/components/Stack';
import { radius, sizes, spacing } from '../../design-system/tokens/layout';
import { useMall } from '../../store/hooks';
import { DEAL_CATEGORY_APPEARANCE } from './dealCategories';
import { DealStack } from './DealStack';
import { useDealSheet } from './useDealSheet';
import { useDealStack, type DealStackState } from './useDealStack';

/** The height below the header, tab bar included, that the full-size card needs. */
const MIN_FULL_SIZE_HEIGHT = 600;
/** The window width, divided by the font scale, that the title and a labeled button need. */
const MIN_LABELED_BUTTON_WIDTH = 340;

function MyCouponsButton(): ReactNode {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const props = {
    icon: Tickets,
    label: 'My coupons',
    onPress: () => navigation.navigate('MyCoupons'),
  };
  if (width / fontScale < MIN_LABELED_BUTTON_WIDTH) return <IconButton color="accent" {...props} />;
  return <Button variant="secondary" size="small" {...props} />;
}

function EndOfStack({ stack }: { stack: DealStackState }): ReactNode {
  const navigation = useNavigation();
  if (stack.skippedCount > 0) {
    return (
      <EmptyState
        illustration="confetti"
        tint="purple"
        title="You’ve seen them all"
        message={`You skipped ${formatCount(stack.skippedCount, 'deal')}. Want another look?`}
        action={{ label: 'See skipped deals', onPress: stack.restoreSkippedDeals }}
      />
    );
  }
  return (
    <EmptyState
      illustration="gift"
      tint="amber"
      title="No new deals right now"
      message="Check back soon. The ones you claimed are in My coupons."
      action={{ label: 'View my coupons', onPress: () => navigation.navigate('MyCoupons') }}
    />
  );
}

function MallDeals({ initialMall }: { initialMall: Mall }): ReactNode {
  const [mall, setMall] = useState(initialMall);
  const [category, setCategory] = useState<DealCategory>();
  const [isCompact, setIsCompact] = useState(false);
  const { openDealSheet, dealSheet } = useDealSheet();
  const stack = useDealStack({ mallId: mall.id, category });
  const { query, claimableCount } = stack;

  function renderBody(): ReactNode {
    if (stack.deals.length > 0) {
      return <DealStack stack={stack} isCompact={isCompact} onOpenTerms={openDealSheet} />;
    }
    if (query.currentData && !query.hasNextPage) return <EndOfStack stack={stack} />;
    const skeleton = (
      <>
        <SkeletonBlock height={isCompact ? 270 : 478} borderRadius={radius.banner} />
        <SkeletonBlock height={sizes.button} borderRadius={radius.pill} />
      </>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  return (
    <Screen>
      <Header
        kind="root"
        title="Deals"
        subtitle={
          claimableCount > 0
            ? `${claimableCount}${query.hasNextPage ? '+' : ''} new at ${mall.name}`
            : mall.name
        }
        actions={<MyCouponsButton />}
      >
        <Column style={styles.filters}>
          <HorizontalScroll>
            <MallFilterChip mall={mall} onChange={setMall} />
            <Chip
              label="All"
              isSelected={category === undefined}
              onPress={() => setCategory(undefined)}
            />
            {DEAL_CATEGORIES.map(option => (
              <Chip
                key={option}
                label={DEAL_CATEGORY_APPEARANCE[option].label}
                isSelected={option === category}
                onPress={() => setCategory(option)}
              />
            ))}
          </HorizontalScroll>
        </Column>
      </Header>
      <Column
        fill
        onLayout={event => setIsCompact(event.nativeEvent.layout.height < MIN_FULL_SIZE_HEIGHT)}
      >
        <ScreenScrollView onRefresh={query.refetch}>{renderBody()}</ScreenScrollView>
      </Column>
      {dealSheet}
    </Screen>
  );
}

export function DealsScreen(): ReactNode {
  const mall = useMall();
  // The key resets the filters when the shopper switches mall.
  return <MallDeals key={mall.id} initialMall={mall} />;
}

const styles = StyleSheet.create({
  filters: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
