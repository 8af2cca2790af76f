import { Alert } from '@mui/material';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

/** Warns that a page which updates by itself has stopped doing so. */
export function StaleDataNotice({ query }: { query: UseQueryResult }): ReactElement | null {
  if (!query.isRefetchError) return null;
  return (
    <Alert severity="warning">
      This page last updated at {formatTime(query.dataUpdatedAt)}. We’ll keep trying to reach the
      server.
    </Alert>
  );
}
