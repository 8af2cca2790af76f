import { Button, Stack } from '@mui/material';
import { adminStoreEndpoints, type AdminStore } from '@pasyal/core/contracts/admin/stores';
import { formatCount } from '@pasyal/core/rules/text';
import type { ReactElement } from 'react';
import { useEndpointMutation } from '../api/endpointHooks';
import { Badge } from '../components/Badge';
import { ErrorNotice } from '../components/ErrorNotice';
import { RelatedRecords } from '../components/RelatedRecords';
import { Section } from '../components/Section';
import { FormSection } from '../forms/FormSection';
import { SelectInput, SwitchInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { ReferenceInput } from '../forms/referenceInputs';
import { OpeningHoursInputs } from '../forms/timeInputs';
import { CopyCatalogButton } from '../imports/CopyCatalogButton';
import { CATEGORY_LABELS, getStoreBadge } from './storeLabels';

function StoreFields({ store }: { store?: AdminStore }): ReactElement {
  return (
    <>
      <FormSection title="Details">
        <ReferenceInput source="mallId" resource="malls" label="Mall" fixedName={store?.mallName} />
        <ReferenceInput
          source="brandId"
          resource="brands"
          label="Brand"
          fixedName={store?.brand.name}
        />
        <SelectInput
          source="category"
          label="Category"
          options={CATEGORY_LABELS}
          helperText="Gadgets allow installments. Services are pickup only"
        />
        <TextInput
          source="location"
          label="Location in the mall (optional)"
          helperText="For example, Level 2, North Wing"
        />
      </FormSection>
      <FormSection title="Availability">
        <OpeningHoursInputs />
        <SwitchInput
          source="active"
          label="Visible to shoppers"
          helperText="When off, the store and its products are hidden"
        />
      </FormSection>
    </>
  );
}

function PauseSection({ store: { id, paused } }: { store: AdminStore }): ReactElement {
  const setPaused = useEndpointMutation(adminStoreEndpoints.setPaused);
  return (
    <Section
      title="New orders"
      description={
        paused
          ? 'Paused. Shoppers can browse but not order.'
          : 'Pause when the store is too busy. Its staff can do this too.'
      }
    >
      <Stack spacing={1.5}>
        <ErrorNotice error={setPaused.error} />
        <Button
          variant="outlined"
          loading={setPaused.isPending}
          onClick={() => setPaused.mutate({ id, paused: !paused })}
        >
          {paused ? 'Resume orders' : 'Pause orders'}
        </Button>
      </Stack>
    </Section>
  );
}

export function StorePage(): ReactElement {
  return (
    <RecordPage<AdminStore>
      noun="store"
      defaultValues={{ openTime: '10:00', closeTime: '21:00', active: true }}
      deleteText="All its products are deleted with it. Past orders are kept. This can’t be undone: to close the store for a while, turn off “Visible to shoppers” instead."
      renderFields={store => <StoreFields store={store} />}
      renderBadge={store => <Badge {...getStoreBadge(store)} />}
      renderAside={store => (
        <>
          <RelatedRecords
            title="Products"
            description={`${formatCount(store.productCount, 'product')} in this store`}
            resource="products"
            filter={{ storeId: store.id }}
            createLabel="New product"
          >
            <CopyCatalogButton store={store} />
          </RelatedRecords>
          <RelatedRecords
            title="Staff"
            description="They accept and prepare its orders"
            resource="staff"
            filter={{ storeId: store.id }}
            createLabel="Add staff"
          />
          <PauseSection store={store} />
        </>
      )}
    />
  );
}
