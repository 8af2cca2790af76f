import { Box, Stack } from '@mui/material';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useDataProvider, useGetRecordRepresentation, useResourceDefinition } from 'react-admin';
import { useParams, useSearchParams } from 'react-router-dom';
import { getResourceEndpoint } from '../api/resourceEndpoints';
import { RecordHistory } from '../audit/RecordHistory';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import { DeleteButton, type DeleteOptions } from './DeleteButton';
import { SaveBar } from './SaveBar';
import { SchemaForm } from './SchemaForm';
import { UnsavedChangesGuard, useCloseForm } from './UnsavedChangesGuard';

interface Props<Item> extends DeleteOptions {
  /** The resource's singular name in lower case: "installment plan". */
  noun: string;
  /** The values of a new record. The URL's query string adds to them. */
  defaultValues?: object;
  /** `record` is undefined on the create page. */
  renderFields: (record?: Item) => ReactNode;
  renderBadge?: (record: Item) => ReactNode;
  renderActions?: (record: Item) => ReactNode;
  /** Cards above the form. */
  renderSummary?: (record: Item) => ReactNode;
  /** Cards beside the form, above the record's history. */
  renderAside?: (record: Item) => ReactNode;
}

function CreatePage<Item>({ noun, defaultValues, renderFields }: Props<Item>): ReactElement {
  const { name: resource } = useResourceDefinition();
  const [searchParams] = useSearchParams();
  const dataProvider = useDataProvider();
  const closeForm = useCloseForm();

  async function createRecord(data: object): Promise<void> {
    await dataProvider.create(resource, { data });
    closeForm(`New ${noun} added`);
  }

  return (
    <Box sx={{ maxWidth: 860, mx: 'auto' }}>
      <Page title={`New ${noun}`} backPath={`/${resource}`}>
        <SchemaForm
          schema={getResourceEndpoint(resource, 'create').request}
          defaultValues={{ ...defaultValues, ...Object.fromEntries(searchParams) }}
          onSubmit={createRecord}
        >
          <Stack spacing={2}>
            {renderFields()}
            <SaveBar submitLabel={`Add ${noun}`} />
          </Stack>
          <UnsavedChangesGuard />
        </SchemaForm>
      </Page>
    </Box>
  );
}

function EditPage<Item extends RecordId>({
  id,
  noun,
  renderFields,
  renderBadge,
  renderActions,
  renderSummary,
  renderAside,
  deleteText,
  deleteVerb,
}: Props<Item> & RecordId): ReactElement {
  const { name: resource } = useResourceDefinition();
  const getRepresentation = useGetRecordRepresentation(resource);
  const dataProvider = useDataProvider();
  const closeForm = useCloseForm();
  // The form starts from the first response, which must not be a cached one.
  const query = useQuery({
    queryKey: [resource, 'form', id],
    queryFn: async () => (await dataProvider.getOne<Item>(resource, { id })).data,
    gcTime: 0,
  });
  const title = query.data ? (getRepresentation(query.data) as string) : `Edit ${noun}`;

  async function updateRecord(data: object): Promise<void> {
    await dataProvider.update(resource, { id, data, previousData: query.data });
    closeForm('Changes saved');
  }

  const actions = query.data && (
    <>
      {renderActions?.(query.data)}
      <DeleteButton id={id} recordName={title} deleteText={deleteText} deleteVerb={deleteVerb} />
    </>
  );
  return (
    <Page
      title={title}
      backPath={`/${resource}`}
      badge={query.data && renderBadge?.(query.data)}
      actions={actions}
    >
      <QueryView query={query}>
        {record => (
          <Box
            sx={{
              display: 'grid',
              gap: 2,
              gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 310px' },
            }}
          >
            <Stack spacing={2}>
              {renderSummary?.(record)}
              <SchemaForm
                schema={getResourceEndpoint(resource, 'update').request}
                defaultValues={record}
                onSubmit={updateRecord}
              >
                <Stack spacing={2}>
                  {renderFields(record)}
                  <SaveBar submitLabel="Save changes" />
                </Stack>
                <UnsavedChangesGuard />
              </SchemaForm>
            </Stack>
            <Stack spacing={2}>
              {renderAside?.(record)}
              <RecordHistory recordId={id} />
            </Stack>
          </Box>
        )}
      </QueryView>
    </Page>
  );
}

/** The create page of the route's resource, or its edit page if the route has an `id`. */
export function RecordPage<Item extends RecordId>(props: Props<Item>): ReactElement {
  const { id } = useParams();
  return id === undefined ? <CreatePage {...props} /> : <EditPage key={id} id={id} {...props} />;
}
