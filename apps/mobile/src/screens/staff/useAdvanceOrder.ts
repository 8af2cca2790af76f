import type { StaffOrder } from '@pasyal/core/contracts/staffOrders';
import { useRef } from 'react';
import { useAcceptSubOrderMutation, useMarkReadyMutation } from '../../api/staffOrders';
import { useErrorToast } from '../../hooks/useErrorToast';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns the function that accepts a pending order, or marks an accepted one ready. */
export function useAdvanceOrder(): (order: StaffOrder) => Promise<void> {
  const showError = useErrorToast();
  const [acceptSubOrder] = useAcceptSubOrderMutation();
  const [markReady] = useMarkReadyMutation();
  const lastPressTimeRef = useRef(0);

  return async order => {
    // After a fast response, the second tap of a double tap lands on the next order's button.
    if (Date.now() - lastPressTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeRef.current = Date.now();
    const sendRequest = order.status === 'pending' ? acceptSubOrder : markReady;
    await sendRequest({ subOrderId: order.id }).unwrap().catch(showError);
  };
}
