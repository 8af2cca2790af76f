import type { ReactNode } from 'react';
import { useCancelDeletionMutation } from '../../api/account';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { EmptyState } from '../../design-system/components/EmptyState';
import { useSignOut } from '../../hooks/useSignOut';

export function KeepAccountScreen(): ReactNode {
  const [cancelDeletion, { error }] = useCancelDeletionMutation();
  const signOut = useSignOut();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          illustration="hourglass"
          tint="amber"
          title="Keep your account?"
          message="You asked us to delete it, and nothing has been removed yet. Keep it, and everything is as you left it."
        />
      </ScreenScrollView>
      <BottomBar>
        <ErrorNotice error={error} />
        <SubmitButton label="Keep my account" onPress={() => cancelDeletion({})} />
        <Button variant="secondary" size="small" label="Continue deleting" onPress={signOut} />
      </BottomBar>
    </Screen>
  );
}
