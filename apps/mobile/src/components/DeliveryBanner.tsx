import type { Cart, SameDayResult } from '@pasyal/core/contracts/carts';
import { formatDuration } from '@pasyal/core/rules/countdown';
import { formatDistance } from '@pasyal/core/rules/distance';
import { formatTime } from '@pasyal/core/rules/manilaTime';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { api } from '../api/api';
import { useUpdateCartMutation } from '../api/carts';
import { LinkButton } from '../design-system/components/LinkButton';
import { Notice } from '../design-system/components/Notice';
import { Text } from '../design-system/components/Text';
import { spacing } from '../design-system/tokens/layout';
import { useErrorToast } from '../hooks/useErrorToast';
import { useNow } from '../hooks/useNow';
import { useAppDispatch, useIsOffline } from '../store/hooks';

function describeFailedConditions(sameDay: SameDayResult, distanceKm: number): string[] {
  const messages = {
    cutoff: `It’s past the ${formatTime(sameDay.cutoffAt)} cutoff for same-day delivery.`,
    distance: `Your address is ${formatDistance(distanceKm)} away. Same-day covers up to ${sameDay.maxDistanceKm} km.`,
    items: `Not eligible for same-day: ${sameDay.ineligibleItemNames.join(', ')}.`,
  };
  return sameDay.failedConditions.map(condition => messages[condition]);
}

function PickupLink(): ReactNode {
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const [updateCart, { isLoading }] = useUpdateCartMutation();
  return (
    <LinkButton
      label="Pick up today instead"
      trailingIcon={ChevronRight}
      disabled={isOffline || isLoading}
      onPress={() => updateCart({ mode: 'pickup' }).unwrap().catch(showError)}
      style={styles.link}
    />
  );
}

function SameDayNotice({ cutoffAt }: { cutoffAt: string }): ReactNode {
  const dispatch = useAppDispatch();
  const remainingMs = Date.parse(cutoffAt) - useNow(10_000).getTime();
  const isPastCutoff = remainingMs <= 0;
  useEffect(() => {
    if (isPastCutoff) dispatch(api.util.invalidateTags(['Cart']));
  }, [dispatch, isPastCutoff]);
  if (isPastCutoff) return null;
  const remainingTime = formatDuration(Math.max(1, Math.round(remainingMs / 60_000)));

  return (
    <Notice
      tone="success"
      icon={Zap}
      title="Arrives today"
      message={`For same-day delivery, order in the next ${remainingTime}, before ${formatTime(cutoffAt)}.`}
    />
  );
}

/** Says when a delivery cart arrives, with every reason that it is not today. */
export function DeliveryBanner({ cart }: { cart: Cart }): ReactNode {
  const { mall, sameDay, distanceKm } = cart;
  if (mall && cart.blockers.includes('addressOutOfRange')) {
    return (
      <Notice
        tone="error"
        title="Too far to deliver"
        message={`${mall.name} delivers up to ${mall.maxDeliveryKm} km.`}
      >
        <PickupLink />
      </Notice>
    );
  }
  if (!sameDay || distanceKm === null) return null;
  if (sameDay.isSameDay) return <SameDayNotice cutoffAt={sameDay.cutoffAt} />;

  return (
    <Notice tone="warning" icon={CalendarClock} title="Arrives tomorrow">
      {describeFailedConditions(sameDay, distanceKm).map(message => (
        <Text key={message} variant="caption" color="warning">
          {message}
        </Text>
      ))}
      {sameDay.suggestsPickup && <PickupLink />}
    </Notice>
  );
}

const styles = StyleSheet.create({ link: { marginBottom: -spacing.md } });
