import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function DispatchPage(): ReactElement {
  return <Page title="Dispatch" />;
}
