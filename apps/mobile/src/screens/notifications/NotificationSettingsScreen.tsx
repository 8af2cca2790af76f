import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen>
      <Header title="NotificationSettings" />
    </Screen>
  );
}
