import { Box, Stack, Typography } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { colors } from '../theme';

interface Props {
  Icon: LucideIcon;
  title: ReactNode;
  detail?: ReactNode;
}

export function DetailRow({ Icon, title, detail }: Props): ReactElement {
  return (
    <Stack direction="row" spacing={1.25}>
      <Icon size={18} color={colors.textTertiary} />
      <Box sx={{ minWidth: 0, overflowWrap: 'anywhere' }}>
        <Typography variant="body2" sx={{ fontWeight: 700 }}>
          {title}
        </Typography>
        {detail && (
          <Typography variant="body2" color="textSecondary">
            {detail}
          </Typography>
        )}
      </Box>
    </Stack>
  );
}
