import { Card, Skeleton, Stack } from '@mui/material';
import type { ReactElement } from 'react';

/** A skeleton in the shape of a card with a title. */
export function CardSkeleton({ height }: { height: number }): ReactElement {
  return (
    <Card sx={{ width: '100%' }}>
      <Stack spacing={1.5} sx={{ height, p: 2.5 }}>
        <Skeleton variant="rounded" height={14} sx={{ maxWidth: 140 }} />
        <Skeleton variant="rounded" sx={{ flex: 1 }} />
      </Stack>
    </Card>
  );
}
