import { Skeleton, Stack } from '@mui/material';
import type { ReactElement } from 'react';

const ROW_COUNT = 7;

/** A skeleton in the shape of table rows. */
export function LoadingState(): ReactElement {
  return (
    <Stack role="progressbar" aria-label="Loading" spacing={2.5} sx={{ p: 2.5 }}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Stack key={index} direction="row" spacing={3} sx={{ alignItems: 'center' }}>
          <Skeleton variant="rounded" width={40} height={40} />
          <Skeleton variant="rounded" height={14} sx={{ flex: 4 }} />
          <Skeleton variant="rounded" height={14} sx={{ flex: 2 }} />
          <Skeleton variant="rounded" height={22} sx={{ flex: 1 }} />
        </Stack>
      ))}
    </Stack>
  );
}
