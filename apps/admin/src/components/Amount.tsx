import { Box } from '@mui/material';
import { formatPesos } from '@pasyal/core/rules/money';
import type { ReactElement } from 'react';
import { AMOUNT_FONT } from '../theme';

/** Inherits its size and color. */
export function Amount({ centavos }: { centavos: number }): ReactElement {
  return (
    <Box
      component="span"
      sx={{
        fontFamily: AMOUNT_FONT,
        fontWeight: 700,
        fontVariantNumeric: 'tabular-nums',
        whiteSpace: 'nowrap',
      }}
    >
      {formatPesos(centavos)}
    </Box>
  );
}
