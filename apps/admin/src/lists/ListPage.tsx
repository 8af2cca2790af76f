import { Button, Card } from '@mui/material';
import { Plus } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useResourceDefinition } from 'react-admin';
import { Link } from 'react-router-dom';
import { Page } from '../components/Page';
import { ListView, type ListViewProps } from './ListView';

interface Props<Row> extends Omit<ListViewProps<Row>, 'label' | 'resource'> {
  title: string;
  subtitle: string;
  /** The text of the button that opens the resource's create page. */
  createLabel?: string;
  actions?: ReactNode;
  /** Shown between the header and the list. */
  children?: ReactNode;
}

/** The list page of the route's resource. A row opens its edit page unless `getRowPath` is set. */
export function ListPage<Row extends { id: string }>({
  title,
  subtitle,
  createLabel,
  actions,
  children,
  empty,
  ...viewProps
}: Props<Row>): ReactElement {
  const { name, hasEdit } = useResourceDefinition();
  const createButton = createLabel && (
    <Button variant="contained" startIcon={<Plus />} component={Link} to={`/${name}/create`}>
      {createLabel}
    </Button>
  );
  return (
    <Page
      title={title}
      subtitle={subtitle}
      actions={
        <>
          {actions}
          {createButton}
        </>
      }
    >
      {children}
      <Card>
        <ListView
          label={title}
          empty={{ children: createButton, ...empty }}
          getRowPath={hasEdit ? row => `/${name}/${row.id}` : undefined}
          {...viewProps}
        />
      </Card>
    </Page>
  );
}
