import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function NotificationsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Notifications" />
    </Screen>
  );
}
