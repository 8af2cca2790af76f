import { Tab, Tabs } from '@mui/material';
import type { ReactElement } from 'react';
import { useResourceDefinition } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';

/** Switches between the lists that share a menu entry. `tabs` maps each path to its label. */
export function ListTabs({ tabs }: { tabs: Record<string, string> }): ReactElement {
  const { name } = useResourceDefinition();
  return (
    <Tabs value={`/${name}`} sx={{ mt: -1, borderBottom: 1, borderColor: 'divider' }}>
      {Object.entries(tabs).map(([path, label]) => (
        <Tab key={path} component={RouterLink} to={path} value={path} label={label} />
      ))}
    </Tabs>
  );
}
