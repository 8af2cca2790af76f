import { Button, Stack } from '@mui/material';
import { Plus } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { getListPath } from '../lists/getListPath';
import { Section } from './Section';

interface Props {
  title: string;
  description: string;
  resource: string;
  /** Filters the resource's list, and presets its create form. */
  filter: Record<string, string>;
  createLabel: string;
  /** Further buttons. */
  children?: ReactNode;
}

/** A card that leads to the records of `resource` that belong to the current record. */
export function RelatedRecords({
  title,
  description,
  resource,
  filter,
  createLabel,
  children,
}: Props): ReactElement {
  return (
    <Section title={title} description={description}>
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap', '& > *': { flexGrow: 1 } }}>
        <Button variant="outlined" component={RouterLink} to={getListPath(resource, filter)}>
          View all
        </Button>
        <Button
          variant="outlined"
          startIcon={<Plus />}
          component={RouterLink}
          to={`/${resource}/create?${new URLSearchParams(filter)}`}
        >
          {createLabel}
        </Button>
        {children}
      </Stack>
    </Section>
  );
}
