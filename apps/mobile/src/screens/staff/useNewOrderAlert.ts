import type { StaffQueue } from '@pasyal/core/contracts/staffOrders';
import { formatCount } from '@pasyal/core/rules/text';
import { useEffect, useRef } from 'react';
import { Platform, Vibration } from 'react-native';
import { useToast } from '../../design-system/components/Toast';

/** Three pulses. Android alternates pauses and pulses in ms; iOS takes only the pauses. */
const VIBRATION_PATTERN = Platform.OS === 'ios' ? [0, 700, 700] : [0, 400, 300, 400, 300, 400];

/** Vibrates and shows a toast when `queue` gains a pending order, whichever staff screen is open. */
export function useNewOrderAlert(queue: StaffQueue | undefined): void {
  const showToast = useToast();
  const previousQueueRef = useRef(queue);

  useEffect(() => {
    const previousQueue = previousQueueRef.current;
    previousQueueRef.current = queue;
    if (!queue || !previousQueue) return;

    const knownIds = new Set(previousQueue.subOrders.map(order => order.id));
    const newOrders = queue.subOrders.filter(
      order => order.status === 'pending' && !knownIds.has(order.id),
    );
    if (newOrders.length === 0) return;
    Vibration.vibrate(VIBRATION_PATTERN);
    showToast(formatCount(newOrders.length, 'new order'), 'notification');
  }, [queue, showToast]);
}
