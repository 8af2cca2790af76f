import type { Mall } from '@pasyal/core/contracts/malls';
import { formatLocalTime } from '@pasyal/core/rules/manilaTime';
import { formatOpeningHours, isOpenAt } from '@pasyal/core/rules/storeHours';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { useListJoinedCommunitiesQuery } from '../../api/communities';
import { useListEventsInfiniteQuery } from '../../api/events';
import { HeaderFrame } from '../../components/Header';
import { LoyaltyCard } from '../../components/LoyaltyCard';
import { MallSwitcher } from '../../components/MallSwitcher';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useMall } from '../../store/hooks';
import { CommunitySection, MallEventSection } from './MallSections';
import { ParkingReminder } from './ParkingReminder';
import { ServiceTiles } from './ServiceTiles';
import { VisitSection } from './VisitSection';

function describeHours(mall: Mall, now: Date): string {
  return isOpenAt(mall, now)
    ? `Open today, ${formatOpeningHours(mall)}`
    : `Closed now. Opens at ${formatLocalTime(mall.openTime)}`;
}

export function MallScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const mall = useMall();
  const now = useNow();
  const eventsQuery = useListEventsInfiniteQuery({ mallId: mall.id });
  const communitiesQuery = useListJoinedCommunitiesQuery({});

  function refetchQueries(): Promise<unknown> {
    dispatch(api.util.invalidateTags(['Events', 'Loyalty', 'Parking']));
    return Promise.all([eventsQuery.refetch(), communitiesQuery.refetch()]);
  }

  return (
    <Screen>
      <HeaderFrame>
        <Column>
          <MallSwitcher variant="title" />
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
            {describeHours(mall, now)}
          </Text>
        </Column>
      </HeaderFrame>
      <ScreenScrollView onRefresh={refetchQueries}>
        <ParkingReminder />
        <LoyaltyCard />
        <ServiceTiles hasCommunities={Boolean(communitiesQuery.currentData?.length)} />
        <MallEventSection query={eventsQuery} />
        <CommunitySection query={communitiesQuery} />
        <VisitSection mall={mall} />
      </ScreenScrollView>
    </Screen>
  );
}
