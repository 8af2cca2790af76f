import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function OrderList(): ReactElement {
  return <Page title="Orders" />;
}
