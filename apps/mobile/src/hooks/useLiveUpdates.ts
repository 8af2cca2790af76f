import type { LiveEvent } from '@pasyal/core/contracts/liveEvents';
import { useEffect } from 'react';
import { api, type Tag } from '../api/api';
import { useToast } from '../design-system/components/Toast';
import { useServices } from '../services/Services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useIsForeground } from './useIsForeground';

const STALE_TAGS: Record<LiveEvent['type'], Tag[]> = {
  // Events are not replayed, so anything may have changed while the channel was down.
  connected: ['Orders', 'StaffQueue', 'Coupons', 'Parking', 'Notifications', 'Events'],
  heartbeat: [],
  orderUpdated: ['Home', 'Orders', 'Coupons', 'Loyalty'],
  queueUpdated: ['StaffQueue'],
  couponsUpdated: ['Coupons', 'Cart'],
  parkingUpdated: ['Parking'],
  notificationCreated: ['Home', 'Notifications', 'Events'],
};
/** The first connection omits these, because the app loads them at the same moment. */
const RECONNECTION_TAGS: Tag[] = ['Home', 'Cart', 'Loyalty'];

/** Keeps the push channel open while the app is in use, and refetches what each event outdates. */
export function useLiveUpdates(): void {
  const { pushChannel } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const token = useAppSelector(state => state.session.token);
  const isDeviceConnected = useAppSelector(state => state.connection.isDeviceConnected);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!token || !isDeviceConnected || !isForeground) return undefined;
    let connectionCount = 0;
    const unsubscribe = pushChannel.onMessage(event => {
      if (event.type === 'connected' && ++connectionCount > 1)
        dispatch(api.util.invalidateTags(RECONNECTION_TAGS));
      dispatch(api.util.invalidateTags(STALE_TAGS[event.type]));
      if (event.type === 'notificationCreated') showToast(event.title, 'notification');
    });
    const unregister = pushChannel.register(token);
    return () => {
      unsubscribe();
      unregister();
    };
  }, [dispatch, isDeviceConnected, isForeground, pushChannel, showToast, token]);
}
