import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import logoUrl from '../assets/logo.svg';
import { colors } from '../theme';

export function Wordmark(): ReactElement {
  return (
    <Stack direction="row" spacing={1.25} sx={{ alignItems: 'center' }}>
      <img src={logoUrl} alt="" width={36} height={36} />
      <Typography sx={{ color: colors.white, fontSize: 18, fontWeight: 800 }}>
        Pasyal Admin
      </Typography>
    </Stack>
  );
}
