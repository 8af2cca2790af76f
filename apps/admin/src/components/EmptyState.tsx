import { Box, Stack, Typography } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { colors, tones, type Tone } from '../theme';

export interface EmptyStateProps {
  Icon: LucideIcon;
  title: string;
  text: string;
  tone?: Tone;
  /** The action that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  Icon,
  title,
  text,
  tone = 'info',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack sx={{ alignItems: 'center', px: 3, py: 8, textAlign: 'center', textWrap: 'balance' }}>
      <Box
        sx={{
          ...tones[tone],
          display: 'flex',
          mb: 3,
          p: 2.5,
          borderRadius: '24px',
          boxShadow: `0 0 0 10px ${colors.background}`,
        }}
      >
        <Icon size={32} />
      </Box>
      <Typography variant="h2" component="p">
        {title}
      </Typography>
      <Typography color="textSecondary" sx={{ maxWidth: 420, mt: 0.5, mb: children ? 2.5 : 0 }}>
        {text}
      </Typography>
      {children}
    </Stack>
  );
}
