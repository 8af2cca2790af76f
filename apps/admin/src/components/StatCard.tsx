import { Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { AMOUNT_FONT } from '../theme';

interface Props {
  label: string;
  value: string;
  /** Shown beside the value. */
  badge?: ReactNode;
}

export function StatCard({ label, value, badge }: Props): ReactElement {
  return (
    <Card
      role="group"
      aria-label={label}
      sx={{ flex: '1 1 160px', minWidth: 'min-content', px: 2.5, py: 2 }}
    >
      <Typography variant="body2" color="textSecondary">
        {label}
      </Typography>
      <Stack
        direction="row"
        sx={{ alignItems: 'center', justifyContent: 'space-between', flexWrap: 'wrap' }}
      >
        <Typography sx={{ fontFamily: AMOUNT_FONT, fontSize: 27, fontWeight: 800 }}>
          {value}
        </Typography>
        {badge}
      </Stack>
    </Card>
  );
}
