import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { tones, type Tone } from '../theme';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <Box
      component="span"
      sx={{
        ...tones[tone],
        display: 'inline-block',
        px: 1,
        borderRadius: '8px',
        fontSize: 12,
        fontWeight: 700,
        lineHeight: '23px',
        whiteSpace: 'nowrap',
      }}
    >
      {label}
    </Box>
  );
}
