import type { ReactNode } from 'react';
import { getRequestError } from '../api/RequestError';
import { Skeleton } from '../design-system/components/Skeleton';
import { ErrorState } from './ErrorState';
import { ScreenScrollView } from './ScreenScrollView';

export interface QueryResult<Data> {
  /** The response for the current arguments. `data` can be that of the previous ones. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  /** SkeletonBlocks in the shape of the content. */
  skeleton: ReactNode;
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton>{skeleton}</Skeleton>;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** The body of a screen that shows one query. Cached data stays on screen if a refetch fails. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const isNotFound = getRequestError(query.error)?.code === 'NOT_FOUND';
  if (query.currentData !== undefined && !isNotFound) return children(query.currentData);
  return (
    <ScreenScrollView>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScreenScrollView>
  );
}
