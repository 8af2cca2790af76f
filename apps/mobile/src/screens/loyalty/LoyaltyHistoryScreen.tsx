import type { LoyaltyEntry } from '@pasyal/core/contracts/loyalty';
import type { ReactNode } from 'react';
import { useGetLoyaltyCardQuery, useListLoyaltyEntriesInfiniteQuery } from '../../api/loyalty';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { LoyaltyCardFace } from '../../components/LoyaltyCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Card } from '../../design-system/components/Card';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { radius } from '../../design-system/tokens/layout';
import type { ScreenProps } from '../../navigation/params';
import { LedgerRow } from './LedgerRow';
import { MembersOnly } from './MembersOnly';

function renderEntry(entry: LoyaltyEntry): ReactNode {
  return (
    <Card>
      <LedgerRow entry={entry} />
    </Card>
  );
}

export function LoyaltyHistoryScreen({ navigation }: ScreenProps<'LoyaltyHistory'>): ReactNode {
  const cardQuery = useGetLoyaltyCardQuery({});
  const entriesQuery = useListLoyaltyEntriesInfiniteQuery({});
  const card = cardQuery.data?.card;
  return (
    <Screen>
      <Header title="Points history" />
      <MembersOnly error={entriesQuery.error}>
        <PagedList
          query={entriesQuery}
          onRefresh={() => Promise.all([cardQuery.refetch(), entriesQuery.refetch()])}
          header={card && <LoyaltyCardFace card={card} />}
          renderItem={renderEntry}
          skeleton={
            <>
              {!card && <SkeletonBlock height={121} borderRadius={radius.banner} />}
              <CardSkeleton height={74} count={6} />
            </>
          }
          emptyState={
            <EmptyState
              illustration="coin"
              tint="amber"
              title="No points yet"
              message="Points arrive when an order is delivered or picked up."
              action={{
                label: 'Start shopping',
                onPress: () => navigation.popTo('Main', { screen: 'Home' }),
              }}
            />
          }
        />
      </MembersOnly>
    </Screen>
  );
}
