import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function RefundList(): ReactElement {
  return <Page title="Refunds" />;
}
