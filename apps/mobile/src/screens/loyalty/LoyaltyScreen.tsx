import type { ReactNode } from 'react';
import { useGetLoyaltyCardQuery } from '../../api/loyalty';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { radius } from '../../design-system/tokens/layout';
import { LinkCardForm } from './LinkCardForm';
import { LinkedCardView } from './LinkedCardView';

export function LoyaltyScreen(): ReactNode {
  const query = useGetLoyaltyCardQuery({});
  const skeleton = (
    <>
      <SkeletonBlock height={146} borderRadius={radius.banner} />
      <SkeletonBlock height={288} />
      <SkeletonBlock height={136} />
    </>
  );
  return (
    <Screen>
      <Header title="Loyalty card" />
      <QueryView query={query} skeleton={skeleton}>
        {({ card, offerCount }) =>
          card ? (
            <LinkedCardView card={card} onRefresh={query.refetch} />
          ) : (
            <LinkCardForm offerCount={offerCount} />
          )
        }
      </QueryView>
    </Screen>
  );
}
