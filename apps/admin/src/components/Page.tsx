import { Box, Button, Stack, Typography } from '@mui/material';
import { ArrowLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router-dom';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Shown beside the title. */
  badge?: ReactNode;
  /** The destination of the back button. */
  backPath?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

/** A page's header with its h1, and its content as a column of cards. */
export function Page({ title, subtitle, badge, backPath, actions, children }: Props): ReactElement {
  return (
    <Stack spacing={2}>
      <title>{`${title} · Pasyal Admin`}</title>
      <Stack
        direction="row"
        spacing={1.5}
        sx={{ alignItems: 'center', flexWrap: 'wrap', minHeight: 52 }}
      >
        {backPath && (
          <Button
            variant="outlined"
            component={Link}
            to={backPath}
            aria-label="Back"
            sx={{ minWidth: 44, px: 0 }}
          >
            <ArrowLeft />
          </Button>
        )}
        <Box sx={{ flex: '1 1 220px', minWidth: 0, overflowWrap: 'anywhere' }}>
          <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
            <Typography variant="h1">{title}</Typography>
            {badge}
          </Stack>
          {subtitle && (
            <Typography variant="body2" color="textSecondary">
              {subtitle}
            </Typography>
          )}
        </Box>
        {actions && (
          <Stack direction="row" spacing={1.25} sx={{ alignItems: 'center', flexWrap: 'wrap' }}>
            {actions}
          </Stack>
        )}
      </Stack>
      {children}
    </Stack>
  );
}
