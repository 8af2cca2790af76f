import { Box, Card, Stack, Typography } from '@mui/material';
import { useId, type ReactElement, type ReactNode } from 'react';

interface Props {
  title: string;
  description?: ReactNode;
  /** Shown before the title. */
  image?: ReactNode;
  action?: ReactNode;
  /** Lets a table reach the card's edges. */
  disablePadding?: boolean;
  children?: ReactNode;
}

/** A card with an h2. */
export function Section({
  title,
  description,
  image,
  action,
  disablePadding,
  children,
}: Props): ReactElement {
  const titleId = useId();
  return (
    <Card component="section" aria-labelledby={titleId} sx={{ minWidth: 0 }}>
      <Stack
        direction="row"
        spacing={1.5}
        sx={{ alignItems: 'center', flexWrap: 'wrap', p: 2.5, pb: 2 }}
      >
        {image}
        <Box sx={{ flex: '1 1 140px', minWidth: 0, overflowWrap: 'anywhere' }}>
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
