import { Button } from '@mui/material';
import type { AdminStore } from '@pasyal/core/contracts/admin/stores';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';

export function CopyCatalogButton({ store }: { store: AdminStore }): ReactElement {
  return (
    <Button variant="outlined" component={RouterLink} to={`/imports?storeId=${store.id}`}>
      Copy to other malls
    </Button>
  );
}
