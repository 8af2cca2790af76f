import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function OrderPage(): ReactElement {
  return <Page title="Order" />;
}
