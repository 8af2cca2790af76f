import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getRequestError } from '../../api/RequestError';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { EmptyState } from '../../design-system/components/EmptyState';

/** Replaces `children` with the invitation to link a card when `error` says that none is linked. */
export function MembersOnly({
  error,
  children,
}: {
  error: unknown;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  if (getRequestError(error)?.code !== 'LOYALTY_LINK_REQUIRED') return children;
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="card"
        tint="amber"
        title="For Pasyal Rewards members"
        message="Link your card to see your points and member offers."
        action={{ label: 'Link your card', onPress: () => navigation.navigate('Loyalty') }}
      />
    </ScreenScrollView>
  );
}
