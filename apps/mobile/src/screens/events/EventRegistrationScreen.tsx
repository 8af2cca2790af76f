import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EventRegistrationScreen(): ReactNode {
  return (
    <Screen>
      <Header title="EventRegistration" />
    </Screen>
  );
}
