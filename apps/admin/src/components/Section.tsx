import { Box, Card, Stack, Typography } from '@mui/material';
import { useId, type ReactElement, type ReactNode } from 'react';

interface Props {
  title: string;
  description?: ReactNode;
  action?: ReactNode;
  /** Lets a table reach the card's edges. */
  disablePadding?: boolean;
  children?: ReactNode;
}

/** A card with an h2. */
export function Section({
  title,
  description,
  action,
  disablePadding,
  children,
}: Props): ReactElement {
  const titleId = useId();
  return (
    <Card component="section" aria-labelledby={titleId} sx={{ minWidth: 0 }}>
      <Stack direction="row" spacing={2} sx={{ alignItems: 'center', p: 2.5, pb: 2 }}>
        <Box sx={{ flex: 1, minWidth: 0 }}>
          <Typography id={titleId} variant="h2">
            {title}
          </Typography>
          {description && (
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.25 }}>
              {description}
            </Typography>
          )}
        </Box>
        {action}
      </Stack>
      <Box sx={disablePadding ? undefined : { px: 2.5, pb: 2.5 }}>{children}</Box>
    </Card>
  );
}
