import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DataExportScreen(): ReactNode {
  return (
    <Screen>
      <Header title="DataExport" />
    </Screen>
  );
}
