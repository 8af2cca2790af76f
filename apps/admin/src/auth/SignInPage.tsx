import { Box, Card, Stack, Typography } from '@mui/material';
import { Bike, Megaphone, Store } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Wordmark } from '../layout/Wordmark';
import { BRAND_GRADIENT, colors } from '../theme';
import { CodeForm } from './CodeForm';
import { RecipientForm } from './RecipientForm';

const FEATURES = [
  { Icon: Bike, text: 'Follow every order from checkout to the door' },
  { Icon: Store, text: 'Keep malls, stores and products up to date' },
  { Icon: Megaphone, text: 'Run coupons, events and communities' },
];

function BrandPanel(): ReactElement {
  return (
    <Stack
      component="header"
      sx={{ p: { xs: 3, md: 6 }, color: colors.white, background: BRAND_GRADIENT }}
    >
      <Wordmark />
      <Stack spacing={2} sx={{ display: { xs: 'none', md: 'flex' }, my: 'auto', pb: 5 }}>
        <Typography
          sx={{ mb: 2, fontSize: 52, fontWeight: 800, lineHeight: 1.08, letterSpacing: -1.5 }}
        >
          The whole mall,
          <Box component="span" sx={{ display: 'block', color: colors.gold }}>
            in one console.
          </Box>
        </Typography>
        {FEATURES.map(({ Icon, text }) => (
          <Stack key={text} direction="row" spacing={2} sx={{ alignItems: 'center' }}>
            <Box
              sx={{ display: 'flex', p: 1.5, borderRadius: '14px', bgcolor: colors.overlayOnNavy }}
            >
              <Icon size={20} color={colors.gold} />
            </Box>
            <Typography sx={{ fontSize: 17 }}>{text}</Typography>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

export function SignInPage(): ReactElement {
  const [recipient, setRecipient] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(codeRecipient: string): void {
    setRecipient(codeRecipient);
    setIsCodeSent(true);
  }

  return (
    <Box
      sx={{
        display: 'grid',
        minHeight: '100vh',
        gridTemplate: { xs: 'auto 1fr / 1fr', md: '1fr / 5fr 6fr' },
      }}
    >
      <BrandPanel />
      <Box component="main" sx={{ display: 'grid', placeItems: 'center', p: 2 }}>
        <Card sx={{ width: '100%', maxWidth: 440, p: { xs: 3, sm: 5 } }}>
          {isCodeSent ? (
            <CodeForm recipient={recipient} onBack={() => setIsCodeSent(false)} />
          ) : (
            <RecipientForm defaultRecipient={recipient} onCodeSent={showCodeForm} />
          )}
        </Card>
      </Box>
    </Box>
  );
}
