import { Box, LinearProgress, Typography } from '@mui/material';
import { formatInteger } from '@pasyal/core/rules/text';
import type { ReactElement } from 'react';
import { colors } from '../theme';

interface Props {
  /** The bar's accessible name: "Claimed". */
  label: string;
  usedCount: number;
  totalCount: number;
}

export function UsageBar({ label, usedCount, totalCount }: Props): ReactElement {
  return (
    <Box sx={{ minWidth: 110 }}>
      <Typography variant="body2" noWrap>
        <strong>{formatInteger(usedCount)}</strong> of {formatInteger(totalCount)}
      </Typography>
      <LinearProgress
        aria-label={label}
        variant="determinate"
        value={(usedCount / totalCount) * 100}
        sx={{ height: 6, mt: 0.5, borderRadius: 3, bgcolor: colors.border }}
      />
    </Box>
  );
}
