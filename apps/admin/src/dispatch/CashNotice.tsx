import { Box, Typography } from '@mui/material';
import type { Delivery } from '@pasyal/core/contracts/admin/dispatch';
import { Banknote, CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { Amount } from '../components/Amount';
import { colors, tones } from '../theme';

const PREPAID_STYLE = { color: colors.textSecondary, backgroundColor: colors.muted };

interface Props {
  delivery: Pick<Delivery, 'paymentMethod' | 'netTotal'>;
}

export function CashNotice({ delivery }: Props): ReactElement {
  const isCash = delivery.paymentMethod === 'cod';
  const Icon = isCash ? Banknote : CircleCheck;
  return (
    <Typography
      variant="body2"
      sx={{
        ...(isCash ? tones.warning : PREPAID_STYLE),
        display: 'flex',
        alignItems: 'center',
        gap: 1,
        px: 1.5,
        py: 1.25,
        borderRadius: '12px',
        fontWeight: 700,
      }}
    >
      <Icon size={18} />
      <Box component="span" sx={{ flex: 1 }}>
        {isCash ? 'Cash to collect' : 'Paid online, nothing to collect'}
      </Box>{' '}
      {isCash && <Amount centavos={delivery.netTotal} />}
    </Typography>
  );
}
