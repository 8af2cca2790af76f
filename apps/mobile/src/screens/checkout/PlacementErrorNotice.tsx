import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/getErrorMessage';
import { getRequestError } from '../../api/RequestError';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../design-system/components/Notice';
import { Text } from '../../design-system/components/Text';
import { useAppSelector } from '../../store/hooks';

/** The notice shares the bottom bar with the button, and the cart marks every changed line. */
const MAX_CHANGE_COUNT = 3;

interface PlacementErrorNoticeProps {
  error: unknown;
  cartChanges: string[];
}

export function PlacementErrorNotice({ error, cartChanges }: PlacementErrorNoticeProps): ReactNode {
  const isUnconfirmed = useAppSelector(state => state.cart.unconfirmedOrder !== null);
  if (isUnconfirmed) {
    return (
      <Notice
        tone="warning"
        title="We couldn’t confirm your order"
        message="Place it again. You won’t order or pay twice."
      />
    );
  }
  if (getRequestError(error)?.code !== 'CART_CHANGED') return <ErrorNotice error={error} />;

  const hiddenCount = cartChanges.length - MAX_CHANGE_COUNT;
  const messages = cartChanges.slice(0, MAX_CHANGE_COUNT);
  if (hiddenCount > 0) messages.push(`and ${hiddenCount} more`);
  return (
    <Notice tone="warning" title={getErrorMessage(error)}>
      {messages.map((message, index) => (
        <Text key={index} variant="caption" color="warning">
          {message}
        </Text>
      ))}
    </Notice>
  );
}
