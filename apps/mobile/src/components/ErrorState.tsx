import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/getErrorMessage';
import { getRequestError } from '../api/RequestError';
import { EmptyState } from '../design-system/components/EmptyState';

/** What a screen shows when its query has failed and nothing is cached. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const navigation = useNavigation();
  const code = getRequestError(error)?.code;
  const retryAction = { label: 'Try again', onPress: onRetry };

  if (code === 'OFFLINE' || code === 'TIMEOUT') {
    return (
      <EmptyState
        illustration="antenna"
        title="This page needs a connection"
        message="It will load as soon as you’re back online."
        action={retryAction}
      />
    );
  }
  if (code === 'NOT_FOUND' && navigation.canGoBack()) {
    return (
      <EmptyState
        illustration="magnifier"
        tint="amber"
        title="We couldn’t find that"
        message={getErrorMessage(error)}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <EmptyState
      illustration="barrier"
      tint="amber"
      title="We couldn’t load this"
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}
