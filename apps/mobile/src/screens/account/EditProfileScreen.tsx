import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EditProfileScreen(): ReactNode {
  return (
    <Screen>
      <Header title="EditProfile" />
    </Screen>
  );
}
