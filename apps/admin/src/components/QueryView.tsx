import { Card } from '@mui/material';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** Replaces the default skeleton. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, then its data. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return (
      <Card>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Card>
    );
  return (
    skeleton ?? (
      <Card>
        <LoadingState />
      </Card>
    )
  );
}
