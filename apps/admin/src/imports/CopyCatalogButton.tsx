import { Alert, Skeleton } from '@mui/material';
import { importEndpoints, MAX_COPY_TARGET_COUNT } from '@pasyal/core/contracts/admin/imports';
import { adminStoreEndpoints, type AdminStore } from '@pasyal/core/contracts/admin/stores';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router-dom';
import { useEndpointMutation, useEndpointQuery } from '../api/endpointHooks';
import { QueryView } from '../components/QueryView';
import { FormDialogButton } from '../forms/FormDialog';
import { SwitchInput } from '../forms/inputs';
import { TargetStoresInput } from './TargetStoresInput';

function CopyFields({ store }: { store: AdminStore }): ReactElement {
  const query = useEndpointQuery(adminStoreEndpoints.list, {
    brandId: store.brandId,
    sort: 'mallName',
    perPage: MAX_COPY_TARGET_COUNT,
  });
  return (
    <QueryView query={query} skeleton={<Skeleton variant="rounded" height={160} />}>
      {({ items }) =>
        items.length > 1 ? (
          <>
            <TargetStoresInput stores={items.filter(({ id }) => id !== store.id)} />
            <SwitchInput
              source="copiesStock"
              label="Copy stock too"
              helperText="For new products only. Otherwise they start at 0"
            />
          </>
        ) : (
          <Alert severity="info">
            {store.brand.name} has no store at another mall. Add one first.
          </Alert>
        )
      }
    </QueryView>
  );
}

export function CopyCatalogButton({ store }: { store: AdminStore }): ReactElement {
  const navigate = useNavigate();
  const copy = useEndpointMutation(importEndpoints.copyCatalog);
  return (
    <FormDialogButton
      label="Copy to other malls"
      title="Copy to other malls"
      text={`Adds this store’s products to other ${store.brand.name} stores, and updates those with the same SKU. Nothing is removed.`}
      submitLabel="Preview copy"
      schema={importEndpoints.copyCatalog.request}
      defaultValues={{ storeId: store.id, targetStoreIds: [], copiesStock: false }}
      onSubmit={async request => {
        const { id } = await copy.mutateAsync(request);
        await navigate(`/imports/${id}`);
      }}
    >
      <CopyFields store={store} />
    </FormDialogButton>
  );
}
