import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function OverviewPage(): ReactElement {
  return <Page title="Overview" />;
}
