import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Button } from '../design-system/components/Button';
import { ConfirmSheet } from '../design-system/components/ConfirmSheet';
import { useSignOut } from '../hooks/useSignOut';

/** `message` names what signing out removes from this phone. */
export function SignOutButton({ message }: { message: string }): ReactNode {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label="Sign out"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        message={message}
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
