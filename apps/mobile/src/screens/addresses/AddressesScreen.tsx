import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AddressesScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Addresses" />
    </Screen>
  );
}
