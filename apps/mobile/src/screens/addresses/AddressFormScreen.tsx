import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AddressFormScreen(): ReactNode {
  return (
    <Screen>
      <Header title="AddressForm" />
    </Screen>
  );
}
