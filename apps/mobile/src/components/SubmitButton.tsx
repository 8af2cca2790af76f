import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../design-system/components/Button';
import { Column } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { useIsOffline } from '../store/hooks';

interface SubmitButtonProps extends ButtonProps {
  /** Disables the button, and is shown above it. */
  disabledReason?: string;
}

/** A button that writes to the server. Offline, it is disabled and says why. */
export function SubmitButton({
  disabledReason,
  disabled = false,
  style,
  ...props
}: SubmitButtonProps): ReactNode {
  const reason = useIsOffline() ? 'You’re offline. Reconnect to continue.' : disabledReason;
  return (
    <Column gap="sm" style={style}>
      {reason !== undefined && (
        <Text variant="caption" color="secondary" align="center">
          {reason}
        </Text>
      )}
      <Button {...props} disabled={disabled || reason !== undefined} />
    </Column>
  );
}
