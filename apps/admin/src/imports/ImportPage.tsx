import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function ImportPage(): ReactElement {
  return <Page title="Import and export" />;
}
