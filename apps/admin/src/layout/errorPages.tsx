import { Box, Button, Card } from '@mui/material';
import { Compass, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router-dom';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyState
          Icon={Compass}
          title="There’s nothing at this address"
          text="The link may be old or mistyped."
        >
          <Button variant="contained" component={Link} to="/">
            Go to Overview
          </Button>
        </EmptyState>
      </Card>
    </Page>
  );
}

export function CrashPage(): ReactElement {
  return (
    <Box component="main" sx={{ maxWidth: 640, mx: 'auto', px: 2, py: 10 }}>
      <Page title="Pasyal Admin">
        <Card>
          <EmptyState
            Icon={TriangleAlert}
            tone="error"
            title="This page stopped working"
            text="Everything you saved is safe. Reload to continue."
          >
            <Button variant="contained" onClick={() => window.location.reload()}>
              Reload
            </Button>
          </EmptyState>
        </Card>
      </Page>
    </Box>
  );
}
