import { LinearProgress, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { tones } from '../theme';

/** Without `valuePct`, the bar shows only that work is in progress. */
export function ProgressBar({
  label,
  valuePct,
}: {
  label: string;
  valuePct?: number;
}): ReactElement {
  const isDeterminate = valuePct !== undefined;
  return (
    <Stack spacing={1} sx={{ width: '100%', maxWidth: 360 }}>
      <LinearProgress
        aria-label={label}
        variant={isDeterminate ? 'determinate' : 'indeterminate'}
        value={valuePct}
        sx={{ height: 8, borderRadius: '4px', bgcolor: tones.info.backgroundColor }}
      />
      {isDeterminate && (
        <Typography variant="h3" component="p">
          {valuePct}%
        </Typography>
      )}
    </Stack>
  );
}
