import { Button } from '@mui/material';
import { CloudOff, RotateCw, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../api/getErrorMessage';
import { hasErrorCode } from '../api/RequestError';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: Props): ReactElement {
  if (hasErrorCode(error, 'NOT_FOUND'))
    return (
      <EmptyState Icon={SearchX} tone="neutral" title="Not found" text={getErrorMessage(error)} />
    );
  return (
    <div role="alert">
      <EmptyState
        Icon={CloudOff}
        tone="error"
        title="We couldn’t load this"
        text={getErrorMessage(error)}
      >
        <Button variant="outlined" startIcon={<RotateCw />} onClick={() => onRetry()}>
          Try again
        </Button>
      </EmptyState>
    </div>
  );
}
